import * as z from 'zod';
import { feeSchema } from './assignments';

export const errorSchema = z.object({
  code: z.string(),
  /** Fit to show. */
  message: z.string(),
  /** A message for each field at fault, by its path: `rows`, `terms.rate`. */
  fields: z.record(z.string(), z.string()).optional(),
  /** With `fee_changed`: the fee as it now stands. */
  fee: feeSchema.optional(),
});
export type ErrorReply = z.infer<typeof errorSchema>;
