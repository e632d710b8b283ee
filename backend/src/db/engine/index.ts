export { openEmbedded } from './embedded';
export { openInMemory } from './in-memory';
export type { Engine } from './pool';
export { openPostgres } from './postgres';
export { isDatabaseUnavailable } from './unavailable';
