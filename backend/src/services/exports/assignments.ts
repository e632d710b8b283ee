import { MINUTE_MS, toInstant, type Assignment, type assignmentsExportQuery } from '@lotkeeper/core';
import type * as z from 'zod';
import { listAssignments } from '../assignments/list';
import { wallTimeAt } from '../calendar';
import type { Call } from '../context';
import { csvStream, type CsvColumns } from './csv';

/** "2026-12-28T09:18:00-06:00". Milliseconds are kept where there are any, so that a fee reads back the same. */
function withOffset(instant: string | null, zone: string): string | null {
  if (instant === null) return null;
  const wall = wallTimeAt(Date.parse(instant), zone);
  const minutes = (Date.parse(`${wall}Z`) - Date.parse(instant)) / MINUTE_MS;
  const offset = toInstant(Math.abs(minutes) * MINUTE_MS).slice(11, 16);
  return `${wall.replace(/\.000$/, '')}${minutes < 0 ? '-' : '+'}${offset}`;
}

const columnsIn = (zone: string): CsvColumns<Assignment> => ({
  Dealer: (stay) => stay.dealerName,
  Lot: (stay) => stay.lotName,
  Space: (stay) => stay.spaceLabel,
  Arrival: (stay) => withOffset(stay.startedAt, zone),
  Departure: (stay) => withOffset(stay.endedAt, zone),
  VIN: (stay) => stay.vehicle?.vin,
  Year: (stay) => stay.vehicle?.year,
  Make: (stay) => stay.vehicle?.make,
  Model: (stay) => stay.vehicle?.model,
  'Stock number': (stay) => stay.stockNumber,
  Description: (stay) => stay.description,
  Status: ({ voidedAt, endedAt, fee }) => (voidedAt ? 'void' : endedAt ? 'ended' : fee.phase),
  'Included days': (stay) => stay.terms.includedDays,
  'Grace hours': (stay) => stay.terms.graceHours,
  'Days charged': (stay) => stay.fee.chargedDays,
  Rate: (stay) => ({ amount: stay.terms.rate }),
  Fee: (stay) => ({ amount: stay.fee.amount }),
  'Billed before': (stay) => ({ amount: stay.billedBefore }),
  Waived: (stay) => ({ amount: stay.waived }),
  Paid: (stay) => ({ amount: stay.paid }),
  Due: (stay) => ({ amount: stay.due }),
});

export const exportAssignments = (call: Call, filters: z.output<typeof assignmentsExportQuery>) =>
  csvStream(columnsIn(call.actor.timeZone), (page) => listAssignments(call, { ...filters, ...page }));
