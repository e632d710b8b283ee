import * as z from 'zod';
import { feeSchema } from './assignments';
import { id } from './fields';
import { termsSchema } from './lots';
import { partlyDecodedVinSchema } from './vehicles';

export const ERROR_CODES = [
  'already_closed',
  'already_member',
  'already_reversed',
  'bad_file',
  'bad_link',
  'bad_rows',
  'bad_time',
  'date_order',
  'deactivated',
  'dealer_inactive',
  'duplicate_vin',
  'email_taken',
  'exceeds_balance',
  'exceeds_credit',
  'exceeds_fee',
  'fee_changed',
  'forbidden',
  'has_vehicle',
  'id_reused',
  'invalid',
  'last_admin',
  'month_not_over',
  'name_taken',
  'no_address',
  'no_charger',
  'no_organisation',
  'not_a_dealer',
  'not_found',
  'not_reversible',
  'other_lot',
  'own_account',
  'server_error',
  'setup_code',
  'signed_out',
  'signup_closed',
  'space_in_use',
  'space_unavailable',
  'state_changed',
  'terms_changed',
  'too_large',
  'too_many_attempts',
  'too_many_requests',
  'unavailable',
  'vin_unknown',
  'wrong_password',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

export const errorSchema = z.object({
  code: z.enum(ERROR_CODES),
  /** Fit to show. */
  message: z.string(),
  /** A message for each field at fault, by its path: `rows`, `terms.rate`. */
  fields: z.record(z.string(), z.string()).optional(),
  /** With `fee_changed`: the fee as it now stands. */
  fee: feeSchema.optional(),
  /** With `terms_changed`: the terms that now apply. */
  terms: termsSchema.optional(),
  /** The stay that is in the way, where the caller may see it. */
  assignmentId: id.optional(),
  /** With `vin_unknown`: what the VIN does tell. */
  known: partlyDecodedVinSchema.optional(),
  /** With `bad_file` and `date_order`: what was found in the file. */
  headings: z.array(z.string()).optional(),
  columns: z.record(z.string(), z.number()).optional(),
  sheets: z.array(z.string()).optional(),
  sheet: z.string().nullable().optional(),
});
export type ErrorReply = z.infer<typeof errorSchema>;
