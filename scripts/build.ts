// Builds dist/server and dist/web, each only when what it is made from has changed.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { bundleServer } from './lib/bundle-server';
import { finishWeb } from './lib/finish-web';
import { inProject, runExpo } from './lib/project';

const SHARED_SOURCES = [
  'core/src',
  'package.json',
  'package-lock.json',
  'tsconfig.base.json',
  'scripts/build.ts',
  'scripts/lib',
];
const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|coverage|tests|__tests__)$/;
const COMPRESSIBLE = /\.(js|css|wasm|ttf|svg|ico)$/;

function filesIn(place: string, skip?: RegExp): string[] {
  if (!statSync(place).isDirectory()) return [place];
  const names = readdirSync(place).filter((name) => !skip?.test(name));
  return names.sort().flatMap((name) => filesIn(path.join(place, name), skip));
}

function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((source) => filesIn(inProject(source), NOT_SOURCE))) {
    hash.update(`${path.relative(inProject(), file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function refresh(part: string, source: string, make: (folder: string) => void | Promise<void>): Promise<void> {
  const folder = inProject('dist', part);
  const stamp = path.join(folder, '.sources');
  const current = fingerprint([source, ...SHARED_SOURCES]);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  // Progress goes to stderr, since `npm pack` prints its result on stdout.
  console.error(`Building dist/${part}…`);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  await make(folder);
  writeFileSync(stamp, current);
}

await refresh('server', 'backend/src', bundleServer);

await refresh('web', 'frontend', async (folder) => {
  await runExpo(['export', '--platform', 'web', '--output-dir', folder], {
    env: { LOTKEEPER_WEB: '1' },
    stdio: ['ignore', 2, 2],
  });
  await finishWeb(folder);
  for (const file of filesIn(folder).filter((name) => COMPRESSIBLE.test(name))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(content));
  }
});
