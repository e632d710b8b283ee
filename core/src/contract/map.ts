import * as z from 'zod';
import { id, instant } from './fields';
import { termsSchema } from './lots';

const stayOnMapSchema = z.object({ spaceId: id, dealerId: id, startedAt: instant, terms: termsSchema });
export type StayOnMap = z.infer<typeof stayOnMapSchema>;

export const staysOnMapSchema = z.object({ items: z.array(stayOnMapSchema) });
