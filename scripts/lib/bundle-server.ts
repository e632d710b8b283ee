import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { VIN_TABLE_FILE } from '../../backend/src/services/vehicles/vin-table';
import { dependencies } from '../../package.json';
import { inProject } from './project';

/**
 * Writes the `lotkeeper` command as cli.js and its PDF thread beside it, with the core inlined. They find their
 * packages from inside the project.
 */
export function bundleServer(outdir: string): void {
  buildSync({
    entryPoints: {
      cli: inProject('backend/src/cli.ts'),
      'pdf-worker': inProject('backend/src/services/statements/pdf/thread.ts'),
    },
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  copyFileSync(VIN_TABLE_FILE, path.join(outdir, 'vin-table.json'));
}
