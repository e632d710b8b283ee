import * as z from 'zod';
import { assignmentsQuery } from './assignments';
import { idInput, monthInput, optional } from './fields';
import { ledgerQuery } from './ledger';

export const ledgerExportQuery = ledgerQuery
  .omit({ limit: true, cursor: true, sort: true })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'The last day is before the first' });

export const statementsExportQuery = z.object({ month: monthInput, dealerId: optional(idInput()) });

export const assignmentsExportQuery = assignmentsQuery.omit({ limit: true, cursor: true });
