import * as z from 'zod';
import { assignmentDetailSchema, assignmentSchema, descriptionInput, stockNumberInput } from './assignments';
import {
  amountInput,
  dateInput,
  decimal,
  expectedInput,
  flagInput,
  id,
  idInput,
  instantInput,
  noteInput,
  reasonInput,
  signedDecimal,
} from './fields';
import { spaceSchema, termsInput } from './lots';
import { removable } from './removable';

export const MOST_CORRECTED_AT_ONCE = 1000;

const standingSchema = z.object({ outstanding: decimal, credit: decimal });

/** What a correction does to money. For many stays, the fees are sums. */
const effectSchema = z.object({
  feeBefore: decimal,
  feeAfter: decimal,
  balances: z.array(
    z.object({
      dealerId: id,
      dealerName: z.string(),
      before: standingSchema,
      after: standingSchema,
      /** By how much the bill from before the lot moved in was too low or, below zero, too high. */
      oldBillDifference: signedDecimal,
    }),
  ),
});
export type Effect = z.infer<typeof effectSchema>;

export const correctedSchema = assignmentDetailSchema.extend({ effect: effectSchema });
export type Corrected = z.infer<typeof correctedSchema>;

/** A release with an earlier departure is a correction too. */
export const releasedSchema = correctedSchema.partial({ effect: true });
export type Released = z.infer<typeof releasedSchema>;

export const correctedManySchema = z.object({ items: z.array(assignmentSchema), effect: effectSchema });
export type CorrectedMany = z.infer<typeof correctedManySchema>;

export const freeSpacesSchema = z.object({ items: z.array(spaceSchema) });
export const freeSpacesQuery = z.object({ since: z.enum(['arrival', 'departure']).default('arrival') });

const options = {
  /** Also posts each dealer's `oldBillDifference`, as an opening charge or credit. */
  adjustOldBill: flagInput.optional(),
  dryRun: flagInput.optional(),
};

const mistakes = z.object({
  startedAt: instantInput.optional(),
  endedAt: instantInput.optional(),
  spaceId: idInput('Choose a space').optional(),
  dealerId: idInput('Choose a dealer').optional(),
  billedThrough: removable(dateInput),
  terms: termsInput.optional(),
});

export const correctionInput = mistakes
  .extend({
    reason: noteInput,
    stockNumber: removable(stockNumberInput),
    description: removable(descriptionInput),
    expected: expectedInput,
    /** The fee that the correction should lead to. */
    expectedFee: amountInput(0).optional(),
    ...options,
  })
  .refine((input) => input.reason || mistakes.keyof().options.every((field) => input[field] === undefined), {
    path: ['reason'],
    error: 'Give a reason',
  });
export type Correction = z.output<typeof correctionInput>;

export const voidInput = z.object({ reason: reasonInput, ...options });
export const reopenInput = voidInput.extend({ spaceId: mistakes.shape.spaceId });

export const correctionsInput = voidInput
  .extend({
    ids: z
      .array(idInput(), 'Choose the cars')
      .min(1, 'Choose at least one car')
      .max(MOST_CORRECTED_AT_ONCE, 'Choose at most 1,000 cars at once'),
    terms: mistakes.shape.terms,
    dealerId: mistakes.shape.dealerId,
  })
  .refine(({ terms, dealerId }) => !terms !== !dealerId, { path: ['terms'], error: 'Give either terms or a dealer' });
