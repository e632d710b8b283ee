import { randomUUID } from 'node:crypto';
import { closeSync, fsyncSync, mkdirSync, openSync, renameSync } from 'node:fs';
import { open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const PRIVATE_FILE = 0o600;
export const PRIVATE_FOLDER = 0o700;
export const UNFINISHED = '.unfinished';

export function makePrivateFolder(folder: string): void {
  mkdirSync(folder, { recursive: true, mode: PRIVATE_FOLDER });
}

/** Puts a folder's list of names on the disk, which syncing its files does not. */
export function syncFolder(folder: string): void {
  // Windows cannot open a folder, and journals its names by itself.
  if (process.platform === 'win32') return;
  const descriptor = openSync(folder, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

export function renameDurably(from: string, to: string): void {
  renameSync(from, to);
  syncFolder(path.dirname(to));
}

/** The file appears under its name complete and on the disk, or not at all. */
export async function writeWholeFile(file: string, content: Parameters<typeof writeFile>[1]): Promise<void> {
  makePrivateFolder(path.dirname(file));
  const draft = path.join(path.dirname(file), `.${randomUUID()}${UNFINISHED}`);
  try {
    const handle = await open(draft, 'wx', PRIVATE_FILE);
    try {
      await writeFile(handle, content);
      await handle.sync();
    } finally {
      await handle.close();
    }
    renameDurably(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

/** An instant as part of a file name that sorts by time and is allowed on Windows. */
export const fileStamp = (epochMs: number) => new Date(epochMs).toISOString().replace(/[:.]/g, '-');
