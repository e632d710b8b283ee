// How refusals, events and letters name things.
import { isolate, toDecimal } from '@lotkeeper/core';
import { hasVehicle, type AssignmentRow } from '../../db/assignment-rows';
import type { TermsColumns } from '../../db/tables/columns';

/** "2003 Honda Accord", or else what was said of the car. */
export function carInWords(row: AssignmentRow): string | null {
  const name = hasVehicle(row) ? `${row.year} ${row.make} ${row.model}` : row.description;
  return name && isolate(name);
}

/** "7 days, 24 h grace, 15.00 a day" */
export const termsInWords = ({ includedDays, graceHours, rateCents }: TermsColumns) =>
  `${includedDays} day${includedDays === 1 ? '' : 's'}, ${graceHours} h grace, ${toDecimal(rateCents)} a day`;
