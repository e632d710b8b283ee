import { readFileSync } from 'node:fs';

/** Each way that a manufacturer has coded its VINs, with the model years that it was used for. */
export type SchemaUse = [schemaId: number, firstYear: number, lastYear: number | null];

/** In `keys`, `*` is any character and `[A-D]` a class. They match positions 4 to 8, then `|`, then 10 to 17. */
export type ModelPattern = [keys: string, modelId: number];

/** Made by scripts/vin/generate.ts. docs/vin.md has its source. */
export interface VinTable {
  /** By manufacturer code. `light` is a code for cars and light trucks alone. Schemas are newest first. */
  manufacturers: Record<string, { light: boolean; schemas: SchemaUse[] }>;
  /** By schema id, the most specific first. */
  patterns: Record<number, ModelPattern[]>;
  models: Record<number, [make: string, model: string]>;
}

export const VIN_TABLE_FILE = new URL('./vin-table.json', import.meta.url);

let table: VinTable | undefined;

export const vinTable = (): VinTable => (table ??= JSON.parse(readFileSync(VIN_TABLE_FILE, 'utf8')) as VinTable);
