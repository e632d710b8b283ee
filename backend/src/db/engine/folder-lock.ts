import { closeSync, openSync } from 'node:fs';
import path from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { PRIVATE_FILE } from '../../files';
import { StartError } from '../../settings';

export class FolderHeldError extends StartError {
  constructor(dataDir: string) {
    super(`Another Lotkeeper is already using the data folder ${dataDir}. Stop it, or set another DATA_DIR.`);
  }
}

/**
 * Two processes on one embedded database silently lose rows. The lock is the operating system's, so it ends with
 * its process, however that ends. Returns the function that releases it.
 */
export function lockFolder(dataDir: string): () => void {
  const descriptor = openSync(path.join(dataDir, 'lock'), 'a', PRIVATE_FILE);
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new FolderHeldError(dataDir);
}

export function isFolderHeld(dataDir: string): boolean {
  try {
    lockFolder(dataDir)();
    return false;
  } catch (error) {
    if (error instanceof FolderHeldError) return true;
    throw error;
  }
}
