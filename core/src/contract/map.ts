import * as z from 'zod';
import { id, instant } from './fields';
import { termsSchema } from './lots';

const stayOnMapSchema = z.object({
  id,
  spaceId: id,
  dealerId: id,
  startedAt: instant,
  terms: termsSchema,
  /** A vehicle, a description or a stock number has been entered. */
  hasCar: z.boolean(),
});
export type StayOnMap = z.infer<typeof stayOnMapSchema>;

export const staysOnMapSchema = z.object({ items: z.array(stayOnMapSchema) });
