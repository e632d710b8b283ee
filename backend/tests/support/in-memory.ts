import { PGlite } from '@electric-sql/pglite';
import { pgliteEngine } from '../../src/db/engine/pglite-engine';
import type { Engine } from '../../src/db/engine/pool';

/** The embedded engine with nothing on the disk. */
export const openInMemory = (): Promise<Engine> => pgliteEngine(() => PGlite.create());
