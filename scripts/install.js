// Installs the packages of package-lock.json unless they are all there. It runs before any of them exists, so it is
// the one script in plain JavaScript.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const root = new URL('..', import.meta.url);
const packagesOf = (lockFile) => JSON.parse(readFileSync(lockFile, 'utf8')).packages;

// npm writes this last, so an interrupted install has none.
const installRecord = new URL('node_modules/.package-lock.json', root);

function isInstalled() {
  const installed = packagesOf(installRecord);
  return Object.entries(packagesOf(new URL('package-lock.json', root))).every(([place, wanted]) => {
    if (!place.includes('node_modules/')) return true;
    // Optional packages include those for other platforms.
    const found = installed[place];
    return found ? found.version === wanted.version && found.integrity === wanted.integrity : wanted.optional;
  });
}

function npm(action) {
  console.error('Installing packages…');
  // A global install from git passes its own settings down to this one. No package needs its install script.
  const command = `npm ${action} --global=false --prefix . --include=dev --ignore-scripts --dry-run=false`;
  process.exitCode = spawnSync(command, { cwd: root, shell: true, stdio: ['ignore', 2, 2] }).status ?? 1;
}

if (!existsSync(installRecord)) npm('ci');
else if (!isInstalled()) npm('install --no-save');
