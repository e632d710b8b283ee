import {
  LIMITS,
  shorten,
  toDecimal,
  toInstant,
  type Import,
  type ImportPlan,
  type ImportRow,
  type PlannedRow,
} from '@lotkeeper/core';
import type { FileTable } from './read-table';

const names = new Intl.Collator('en', { numeric: true });

const instantOrNull = (ms: number | null | undefined) => (typeof ms === 'number' ? toInstant(ms) : null);
const asWritten = (cell: string | null) => (cell ? shorten(cell, LIMITS.nameLength) : null);

function placeOf(row: PlannedRow): Pick<ImportRow, 'lotName' | 'spaceLabel'> {
  if (row.status === 'new') return { lotName: row.stay.lot.name, spaceLabel: row.stay.space.label };
  const { lotName, spaceLabel } = row.status === 'known' ? row.known : row.car;
  return { lotName: asWritten(lotName), spaceLabel: asWritten(spaceLabel) };
}

function toRow(row: PlannedRow): ImportRow {
  const { line, arrival, departure, vin, vehicle, stockNumber, description, dealerName } = row.car;
  const stay = row.status === 'new' ? row.stay : null;
  return {
    line,
    status: row.status,
    problem: row.status === 'bad' ? row.problem : null,
    dealerName: row.dealer?.name ?? asWritten(dealerName),
    startedAt: instantOrNull(stay?.startedAtMs ?? arrival?.atMs),
    endedAt: instantOrNull(stay?.endedAtMs ?? departure?.atMs),
    vin,
    vehicleName: vehicle && `${vehicle.year} ${vehicle.make} ${vehicle.model}`,
    stockNumber: asWritten(stockNumber),
    description,
    due: stay && toDecimal(stay.dueCents),
    stillParked: row.status === 'known' && row.known.running && departure !== null,
    ...placeOf(row),
  };
}

export function toImport({ sheets, sheet, headings, columns }: FileTable, plan: ImportPlan): Import {
  const counts = { new: 0, known: 0, left: 0, bad: 0 };
  let billedBeforeCents = 0;
  for (const row of plan.rows) {
    counts[row.status] += 1;
    if (row.status === 'new') billedBeforeCents += row.stay.billedBeforeCents;
  }
  const dealers = plan.totals.map(({ dealer, cars, dueCents, openingCents }) => ({
    dealerId: dealer.id,
    name: dealer.name,
    cars,
    due: toDecimal(dueCents),
    opening: toDecimal(openingCents),
    earlierOpening: dealer.openingCents === null ? null : toDecimal(dealer.openingCents),
  }));
  return {
    id: null,
    sheets,
    sheet,
    headings,
    columns,
    counts,
    newDealers: plan.newDealers.map(({ name }) => name),
    dealers: dealers.sort((a, b) => names.compare(a.name, b.name)),
    due: toDecimal(plan.totals.reduce((sum, { dueCents }) => sum + dueCents, 0)),
    billedBefore: toDecimal(billedBeforeCents),
    rows: plan.rows.map(toRow),
    badRowsCsv: null,
  };
}
