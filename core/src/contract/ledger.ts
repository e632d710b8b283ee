import * as z from 'zod';
import {
  amountInput,
  decimal,
  id,
  idInput,
  instant,
  listOf,
  noteInput,
  optional,
  pageQuery,
  reasonInput,
} from './fields';

const ENTRY_KINDS = ['overtime_charge', 'settlement', 'waiver', 'reversal'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const entrySchema = z.object({
  id,
  kind: z.enum(ENTRY_KINDS),
  amount: decimal,
  dealerId: id,
  dealerName: z.string(),
  spaceId: id,
  spaceLabel: z.string(),
  assignmentId: id,
  /** Shared by the parts of one payment, and by the reversals of those parts. */
  paymentId: id.nullable(),
  /** The whole payment, where this entry has a paymentId: a page can end between its parts. */
  paymentAmount: decimal.nullable(),
  reversesId: id.nullable(),
  /** Whether a later entry took this one back. */
  reversed: z.boolean(),
  reference: z.string().nullable(),
  createdBy: id,
  createdByName: z.string(),
  createdAt: instant,
});
export type Entry = z.infer<typeof entrySchema>;

const balanceSchema = z.object({
  dealerId: id,
  displayName: z.string(),
  accruing: decimal,
  outstanding: decimal,
});
export type Balance = z.infer<typeof balanceSchema>;

export const balancesSchema = listOf(balanceSchema).extend({
  asOf: instant,
  total: decimal,
  nextStepAt: instant.nullable(),
});
export type Balances = z.infer<typeof balancesSchema>;

export const paymentSchema = z.object({ paymentId: id, entries: z.array(entrySchema), outstanding: decimal });
export type Payment = z.infer<typeof paymentSchema>;

export const reversalSchema = z.object({ entries: z.array(entrySchema) });

export const settlementInput = z.object({
  id: idInput(),
  dealerId: idInput('Choose a dealer'),
  amount: amountInput(1),
  reference: noteInput,
  spaceId: optional(idInput()),
});
export const waiverInput = z.object({ id: idInput(), amount: amountInput(1), reason: reasonInput });
export const reversalInput = z.object({ reason: reasonInput });

export const balancesQuery = pageQuery.extend({ dealerId: optional(idInput()) });
export const ledgerQuery = balancesQuery.extend({ spaceId: optional(idInput()) });
