import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  amountInput,
  decimal,
  expectedInput,
  flagInput,
  id,
  idParams,
  nameInput,
  optional,
  pageQuery,
  wholeNumberInput,
} from './fields';

export const termsSchema = z.object({ includedDays: z.number(), graceHours: z.number(), rate: decimal });
export type Terms = z.infer<typeof termsSchema>;

export const DEFAULT_TERMS: Terms = { includedDays: 7, graceHours: 24, rate: '15.00' };

export const sameTerms = (one: Terms, other: Terms) =>
  one.includedDays === other.includedDays && one.graceHours === other.graceHours && one.rate === other.rate;

export const lotSchema = z.object({
  id,
  name: z.string(),
  rows: z.number(),
  cols: z.number(),
  terms: termsSchema,
  archived: z.boolean(),
});
export type Lot = z.infer<typeof lotSchema>;

export const SPACE_STATES = ['available', 'requested', 'occupied', 'recharging'] as const;
export type SpaceState = (typeof SPACE_STATES)[number];

export const spaceSchema = z.object({
  id,
  label: z.string(),
  row: z.number(),
  col: z.number(),
  hasCharger: z.boolean(),
  state: z.enum(SPACE_STATES),
});
export type Space = z.infer<typeof spaceSchema>;

export const lotMapSchema = z.object({ lot: lotSchema, spaces: z.array(spaceSchema) });
export type LotMap = z.infer<typeof lotMapSchema>;

export const termsInput = z.object(
  {
    includedDays: wholeNumberInput(0, LIMITS.includedDays),
    graceHours: wholeNumberInput(0, LIMITS.graceHours),
    rate: amountInput(0, LIMITS.rateCents),
  },
  'Send includedDays, graceHours and rate together',
);

const side = wholeNumberInput(1, LIMITS.lotSide);

export const lotInput = z.object({
  name: nameInput('Enter the name of the lot'),
  rows: side,
  cols: side,
  terms: termsInput.optional(),
});
export const lotChangeInput = lotInput.partial().extend({ archived: flagInput.optional(), expected: expectedInput });
export const lotsQuery = pageQuery.extend({ archived: optional(z.stringbool('Send true or false')) });

export const cellParams = idParams.extend({ row: side, col: side });
export const cellInput = z.object({ isSpace: flagInput, hasCharger: flagInput });
