import * as z from 'zod';
import { decimal, idInput, optional } from './fields';

const monthFiguresSchema = z.object({
  month: z.string(),
  /** How much the stays' billable fees grew in the month, whether or not the cars have left. */
  earned: decimal,
  /** Waivers and payments of the month that still stand. For one lot, `received` is the part that paid its stays. */
  waived: decimal,
  received: decimal,
  arrivals: z.number(),
  departures: z.number(),
  /** The share of the spaces' time that cars took up, from 0 to 1. */
  occupancy: z.number(),
});
export type MonthFigures = z.infer<typeof monthFiguresSchema>;

/** This month so far and the 11 before, oldest first. */
export const monthsReportSchema = z.object({ items: z.array(monthFiguresSchema) });
export type MonthsReport = z.infer<typeof monthsReportSchema>;

export const monthsReportQuery = z.object({ lotId: optional(idInput()) });
