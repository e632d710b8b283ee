import * as z from 'zod';
import { ENTRY_KINDS } from '../ledger/kinds';
import { LIMITS } from '../limits';
import {
  amountInput,
  calendarDate,
  dateInput,
  decimal,
  flagInput,
  id,
  idInput,
  instant,
  listOf,
  noteInput,
  optional,
  pageQuery,
  reasonInput,
  textInput,
} from './fields';

const entryKind = z.enum(ENTRY_KINDS);

/** What a payment or a credit pays of one stay. The space is the one that the car is now or was last in. */
const allocationSchema = z.object({
  assignmentId: id,
  amount: decimal,
  spaceId: id,
  spaceLabel: z.string(),
  lotName: z.string(),
  /** "2003 Honda Accord", or the stay's description. */
  car: z.string().nullable(),
  vin: z.string().nullable(),
});
export type StayAllocation = z.infer<typeof allocationSchema>;

export const entrySchema = z.object({
  id,
  kind: entryKind,
  /** Among a space's or a stay's entries, a payment's or a credit's is only its share. */
  amount: decimal,
  date: calendarDate,
  /** It stood when the lot moved in. */
  opening: z.boolean(),
  dealerId: id,
  dealerName: z.string(),
  // These six are null unless the entry concerns exactly one stay.
  assignmentId: id.nullable(),
  spaceId: id.nullable(),
  spaceLabel: z.string().nullable(),
  lotName: z.string().nullable(),
  car: z.string().nullable(),
  vin: z.string().nullable(),
  /** Shared by a payment, its excess and their reversals. */
  paymentId: id.nullable(),
  /** The whole amount of a payment, a credit or the reversal of one. */
  paymentAmount: decimal.nullable(),
  /** On a payment and its reversal: what came above the balance, which is a credit with the same paymentId. */
  excess: decimal.nullable(),
  /** The stays that it pays now. A reversed payment pays none. */
  allocations: z.array(allocationSchema),
  /** The other charges and the refunds that it pays now. */
  otherAllocations: z.array(
    z.object({ entryId: id, kind: entryKind, reference: z.string().nullable(), amount: decimal }),
  ),
  reversesId: id.nullable(),
  reversedKind: entryKind.nullable(),
  /** Whether a later entry took this one back. */
  reversed: z.boolean(),
  /** Written to fit a correction of its stay. */
  automatic: z.boolean(),
  reference: z.string().nullable(),
  createdBy: id,
  createdByName: z.string(),
  createdAt: instant,
});
export type Entry = z.infer<typeof entrySchema>;

const balanceSchema = z.object({
  dealerId: id,
  displayName: z.string(),
  /** How many of its stays are running. */
  parked: z.number(),
  accruing: decimal,
  outstanding: decimal,
  credit: decimal,
  /** How much of what is due on running stays is met by credit, and so is not outstanding. */
  covered: decimal,
});
export type Balance = z.infer<typeof balanceSchema>;

export const balancesSchema = listOf(balanceSchema).extend({
  asOf: instant,
  /** What is outstanding. One dealer's credit does not lessen another's debt. */
  total: decimal,
  totalCredit: decimal,
  /** The dealers whose credit meets all that is due on their running stays. */
  coveredDealerIds: z.array(id),
  nextStepAt: instant.nullable(),
});
export type Balances = z.infer<typeof balancesSchema>;

export const paymentSchema = z.object({
  paymentId: id,
  entries: z.array(entrySchema),
  outstanding: decimal,
  credit: decimal,
});
export type Payment = z.infer<typeof paymentSchema>;

export const reversalSchema = z.object({ entries: z.array(entrySchema) });

export const refundInput = z.object({
  dealerId: idInput('Choose a dealer'),
  amount: amountInput(1),
  reference: noteInput,
  date: optional(dateInput),
});

export const settlementInput = z.object({
  id: idInput(),
  ...refundInput.shape,
  spaceId: optional(idInput()),
  assignmentId: optional(idInput()),
  excess: optional(amountInput(0)),
});

const SAY_WHAT_FOR = 'Say what it is for';

/** An other charge, or an other credit. */
export const otherEntryInput = refundInput.extend({
  reference: textInput(LIMITS.noteLength, SAY_WHAT_FOR).min(1, SAY_WHAT_FOR),
  opening: optional(flagInput),
});

export const waiverInput = z.object({ id: idInput(), amount: amountInput(1), reason: reasonInput });
export const reversalInput = z.object({ reason: reasonInput, date: optional(dateInput) });

const dealerQuery = pageQuery.extend({ dealerId: optional(idInput()) });

export const balancesQuery = dealerQuery.extend({
  q: optional(textInput(LIMITS.nameLength)),
  sort: optional(z.enum(['name', 'outstanding'])),
});

export const ledgerQuery = dealerQuery.extend({
  spaceId: optional(idInput()),
  from: optional(dateInput),
  to: optional(dateInput),
  sort: optional(z.enum(['written', 'date'])),
  /** Charges of 0.00. */
  zeros: optional(z.enum(['show', 'hide'])),
});
