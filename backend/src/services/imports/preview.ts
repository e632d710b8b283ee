import { planImport, quoteCell, toCents, type Import, type ImportInput, type ImportPlan } from '@lotkeeper/core';
import { billedThroughMs } from '../assignments/billed-through';
import { reading, type Call, type Reader } from '../context';
import { csvLines } from '../exports/csv';
import { invalid, notFound } from '../refusals';
import { toImport } from './present';
import type { ReadFile } from './read-file';
import { loadSite } from './site';

/** The plan as things stand, or the refusal that a preview and a write both give. */
export async function planNow(work: Reader, { cars }: ReadFile, input: ImportInput) {
  const { lotId, dealerId, dealers = {}, billedThrough, openingBalances = {} } = input;
  const throughMs = billedThrough === undefined ? null : billedThroughMs(work, billedThrough);
  const site = await loadSite(work, cars, lotId);
  if (!site.lots.some(({ id }) => id === lotId)) throw notFound('The lot');
  const dealerIds = new Set(site.dealers.map(({ id }) => id));
  if ([dealerId, ...Object.values(dealers)].some((id) => id && !dealerIds.has(id))) throw notFound('The dealer');

  const plan = planImport(cars, site, {
    lotId,
    dealerId,
    dealers,
    billedThroughMs: throughMs,
    openingBalances: Object.entries(openingBalances).map(([name, amount]) => [name, toCents(amount)]),
  });
  const [stranger] = plan.strangers;
  if (stranger !== undefined) {
    throw invalid({ openingBalances: `${quoteCell(stranger)} is neither a dealer nor a name in this file` });
  }
  return { ...plan, billedThroughMs: throughMs };
}

/** The cause goes last, so that the mended file has its columns where they were. */
function badRowsCsv({ headings, rows }: ReadFile, plan: ImportPlan): Promise<string> | null {
  const bad = plan.rows.flatMap((row, index) =>
    row.status === 'bad' ? [[...headings.map((_, column) => rows[index]?.cells[column] ?? ''), row.problem]] : [],
  );
  return bad.length > 0 ? csvLines([[...headings, 'Problem'], ...bad], { first: true }) : null;
}

export async function previewImport(call: Call, file: ReadFile, input: ImportInput): Promise<Import> {
  const plan = await reading(call, (work) => planNow(work, file, input));
  return { ...toImport(file, plan), badRowsCsv: await badRowsCsv(file, plan) };
}
