import * as z from 'zod';
import { assignmentsQuery } from './assignments';
import { dateInput, idInput, monthInput, optional } from './fields';

export const ledgerExportQuery = z
  .object({
    from: optional(dateInput),
    to: optional(dateInput),
    dealerId: optional(idInput()),
    spaceId: optional(idInput()),
  })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'The last day is before the first' });

export const statementsExportQuery = z.object({ month: monthInput, dealerId: optional(idInput()) });

export const assignmentsExportQuery = assignmentsQuery.omit({ limit: true, cursor: true });
