import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { bundleServer } from '../../../scripts/lib/bundle-server';
import { inProject } from '../../../scripts/lib/project';
import { createDatabaseFolder } from '../../src/db/engine/new-database';

/** Makes what many files need and takes seconds: the command as it is shipped, and a database folder with no tables. */
export default async function makeOnce(project) {
  mkdirSync(inProject('.cache'), { recursive: true });
  const folder = mkdtempSync(inProject('.cache', 'tests-'));
  bundleServer(folder);
  await createDatabaseFolder(path.join(folder, 'database'));
  project.provide('madeOnce', folder);
  return () => rmSync(folder, { recursive: true });
}
