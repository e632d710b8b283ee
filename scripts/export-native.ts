// Bundles the app for iOS and Android, which catches an import that only the web accepts.
import { inProject, runExpo } from './lib/project';

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

await runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  inProject('dist/native'),
  ...bytecode,
]);
