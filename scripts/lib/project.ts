import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

export const inProject = (...parts: string[]) => path.join(import.meta.dirname, '../..', ...parts);

/** Runs Expo's command in the app's folder, without asking Expo's servers for anything. Rejects if it fails. */
export async function runExpo(options: string[], { env, ...rest }: SpawnOptions = {}): Promise<void> {
  const expo = createRequire(inProject('frontend/package.json')).resolve('expo/bin/cli');
  const child = spawn(process.execPath, [expo, ...options], {
    cwd: inProject('frontend'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
    ...rest,
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`expo ${options[0]} failed.`);
}
