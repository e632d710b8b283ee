import * as z from 'zod';
import {
  calendarDate,
  decimal,
  flagInput,
  id,
  idInput,
  instant,
  monthInput,
  optional,
  pageQuery,
  reasonInput,
  signedDecimal,
  textInput,
} from './fields';

const month = z.string();

/** The ledger's kinds that are lines of their own. The others are told through their stay's lines. */
export const MOVEMENT_KINDS = ['settlement', 'refund', 'other_charge', 'other_credit'] as const;

const statementLineSchema = z.object({
  kind: z.enum(['overtime', 'adjustment', 'waiver', ...MOVEMENT_KINDS, 'reversal', 'charge_reversal']),
  assignmentId: id.nullable(),
  date: calendarDate,
  /** The title and the notes, as one text. */
  description: z.string(),
  title: z.string(),
  notes: z.array(z.string()),
  days: z.number().nullable(),
  rate: decimal.nullable(),
  amount: signedDecimal,
  /** On a payment, its excess and their reversals. */
  paymentId: id.nullable(),
  reversedKind: z.enum(MOVEMENT_KINDS).nullable(),
  opening: z.boolean(),
});
export type StatementLine = z.infer<typeof statementLineSchema>;

const statementHeadSchema = z.object({
  id,
  number: z.number(),
  month,
  /** The first month that it covers. Null where it covers everything before. */
  from: month.nullable(),
  dealerId: id,
  dealerName: z.string(),
  dealerEmail: z.string().nullable(),
  organisationName: z.string(),
  /** The lot's address, and how to pay. */
  details: z.string(),
  currency: z.string(),
  issuedOn: calendarDate,
  dueOn: calendarDate,
  opening: signedDecimal,
  closing: signedDecimal,
  /** The numbers of withdrawn statements. */
  replaces: z.array(z.number()),
  withdrawnAt: instant.nullable(),
  withdrawnReason: z.string().nullable(),
});
export type StatementHead = z.infer<typeof statementHeadSchema>;

export const statementSchema = statementHeadSchema.extend({ lines: z.array(statementLineSchema) });
export type Statement = z.infer<typeof statementSchema>;

/** A statement without its lines, and with what has become of it since. */
export const statementSummarySchema = statementHeadSchema.extend({
  status: z.enum(['due', 'overdue', 'paid', 'nothing_due', 'withdrawn']),
  unpaid: decimal,
  /** Null if it was never sent, and for a Dealer. */
  mail: z.enum(['waiting', 'sent', 'failed', 'filed']).nullable(),
});
export type StatementSummary = z.infer<typeof statementSummarySchema>;

export const closeSchema = z.object({
  items: z.array(statementSchema),
  total: signedDecimal,
  /** Changes with any line of any statement, even where the total does not. */
  fingerprint: z.string(),
  /** The dealers among them that mail cannot reach. */
  withoutAddress: z.array(id),
});
export type Close = z.infer<typeof closeSchema>;

export const monthsSchema = z.object({
  lastClosed: month.nullable(),
  /** The months that have ended since, oldest first. Before the first close, since the first arrival or entry. */
  open: z.array(month),
  /** Newest first. */
  withStatements: z.array(month),
});
export type Months = z.infer<typeof monthsSchema>;

export const reopenedMonthSchema = z.object({ items: z.array(statementHeadSchema) });
export const statementSentSchema = z.object({ copies: z.number() });

const ageingRowSchema = z.object({
  dealerId: id,
  dealerName: z.string(),
  outstanding: decimal,
  notBilled: decimal,
  notDue: decimal,
  overdue1to30: decimal,
  overdue31to60: decimal,
  overdueOver60: decimal,
  /** The last four parts together, and the last three. */
  billed: decimal,
  overdue: decimal,
  lastStatement: z.object({ id, number: z.number(), unpaid: decimal }).nullable(),
});
export type Ageing = z.infer<typeof ageingRowSchema>;
export const ageingSchema = z.object({ items: z.array(ageingRowSchema) });

const TOTAL_HINT = 'Give the total as the drafts did, like "155.00"';
const FINGERPRINT_LENGTH = 100;

export const closeInput = z
  .object({
    month: monthInput,
    from: optional(monthInput),
    send: optional(flagInput),
    expectedTotal: optional(z.string(TOTAL_HINT).regex(/^-?\d{1,13}(\.\d\d?)?$/, TOTAL_HINT)),
    expectedFingerprint: optional(textInput(FINGERPRINT_LENGTH)),
    dryRun: optional(flagInput),
  })
  .refine((input) => !input.from || input.from <= input.month, {
    path: ['from'],
    error: 'Start from the month that you close, or an earlier one',
  });

export const reopenMonthInput = z.object({ month: monthInput, reason: reasonInput });

export const statementsQuery = pageQuery.extend({ dealerId: optional(idInput()), month: optional(monthInput) });
export const statementSummariesQuery = statementsQuery.extend({ id: optional(idInput()) });
export const ageingQuery = z.object({ dealerId: optional(idInput()) });
