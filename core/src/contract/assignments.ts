import * as z from 'zod';
import { PHASES } from '../fee';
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
  instantInput,
  listOf,
  nameInput,
  noteInput,
  optional,
  pageQuery,
  textInput,
} from './fields';
import { entrySchema } from './ledger';
import { lotSchema, spaceSchema, termsSchema } from './lots';
import { noticeSchema } from './mail';
import { spaceRequestSchema } from './requests';
import { newVehicleInput, vehicleSchema } from './vehicles';

export const feeSchema = z.object({
  asOf: instant,
  phase: z.enum(PHASES),
  elapsedMs: z.number(),
  includedEndsAt: instant,
  graceEndsAt: instant,
  chargedDays: z.number(),
  amount: decimal,
  next: z.object({ after: instant, amount: decimal }).nullable(),
});
export type Fee = z.infer<typeof feeSchema>;

export const assignmentSchema = z.object({
  id,
  lotId: id,
  lotName: z.string(),
  spaceId: id,
  spaceLabel: z.string(),
  dealerId: id,
  dealerName: z.string(),
  vehicle: vehicleSchema.nullable(),
  stockNumber: z.string().nullable(),
  /** What is known of a car that has no good VIN. */
  description: z.string().nullable(),
  startedAt: instant,
  endedAt: instant.nullable(),
  voidedAt: instant.nullable(),
  /** The last day that the lot had billed before it moved in, and the part of the fee that this covers. */
  billedThrough: calendarDate.nullable(),
  billedBefore: decimal,
  terms: termsSchema,
  fee: feeSchema,
  paid: decimal,
  waived: decimal,
  due: decimal,
});
export type Assignment = z.infer<typeof assignmentSchema>;

/**
 * What `from` and `to` hold:
 * - assigned, approved, imported: `to` is the arrival
 * - moved: the two space labels
 * - vehicle_linked: the VIN that was replaced, if any, and the new one
 * - released, sold: `to` is the departure
 * - reopened, voided: `from` is the departure that was taken back, if any
 * - the rest: the old and the new value. Only staff get a dealer_corrected
 */
const EVENT_KINDS = [
  'assigned',
  'approved',
  'imported',
  'moved',
  'vehicle_linked',
  'released',
  'sold',
  'reopened',
  'voided',
  'arrival_corrected',
  'departure_corrected',
  'terms_corrected',
  'space_corrected',
  'dealer_corrected',
  'billed_through_corrected',
  'stock_number_changed',
  'description_changed',
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

const assignmentEventSchema = z.object({
  kind: z.enum(EVENT_KINDS),
  at: instant,
  /** The display name of who did it. */
  by: z.string(),
  from: z.string().nullable(),
  to: z.string().nullable(),
  reason: z.string().nullable(),
});
export type AssignmentEvent = z.infer<typeof assignmentEventSchema>;

/** Events and entries are oldest first. */
export const assignmentDetailSchema = assignmentSchema.extend({
  events: z.array(assignmentEventSchema),
  entries: z.array(entrySchema),
  /** The fee notices that were sent for it. */
  notices: z.array(noticeSchema),
  /** For staff: the stay that took over from this one, which was entered for the wrong dealer. */
  replacedById: id.nullable(),
});
export type AssignmentDetail = z.infer<typeof assignmentDetailSchema>;

export const summarySchema = z.object({
  asOf: instant,
  included: z.number(),
  grace: z.number(),
  overtime: z.number(),
  accruing: decimal,
  accruingIn24h: decimal,
  accruingIn7d: decimal,
  nextStepAt: instant.nullable(),
});
export type Summary = z.infer<typeof summarySchema>;

export const spaceDetailSchema = z.object({
  space: spaceSchema,
  /** It is no longer on the map, and only its history is left. */
  removed: z.boolean(),
  lot: lotSchema,
  assignment: assignmentDetailSchema.nullable(),
  request: spaceRequestSchema.nullable(),
  /** The latest moves out of this space, newest first. Their money went with the car. */
  moves: z.array(z.object({ assignmentId: id, dealerName: z.string(), at: instant, to: z.string() })),
});
export type SpaceDetail = z.infer<typeof spaceDetailSchema>;

/** Only the first page has the running fees. */
export const ledgerPageSchema = listOf(entrySchema).extend({
  accruing: z.array(assignmentSchema).optional(),
  /** How many running fees above 0.00 match in all: more than `accruing` holds, where that is cut short. */
  accruingCount: z.number().optional(),
});
export type LedgerPage = z.infer<typeof ledgerPageSchema>;

export const stockNumberInput = nameInput('Enter the stock number as text');
export const descriptionInput = textInput(LIMITS.noteLength).overwrite((text) => text.replace(/\s+/g, ' '));

export const assignmentInput = z.object({
  spaceId: idInput('Choose a space'),
  dealerId: idInput('Choose a dealer'),
  startedAt: instantInput.optional(),
  vehicle: optional(newVehicleInput),
  stockNumber: optional(stockNumberInput),
  description: optional(descriptionInput),
  billedThrough: optional(dateInput),
  dryRun: flagInput.optional(),
});
export const moveInput = z.object({ spaceId: idInput('Choose a space') });
export const rechargingInput = z.object({ recharging: flagInput });
export const releaseInput = z
  .object({
    expectedFee: amountInput(0).optional(),
    endedAt: instantInput.optional(),
    reason: noteInput,
    dryRun: flagInput.optional(),
  })
  .refine((release) => release.endedAt === undefined || release.reason !== undefined, {
    path: ['reason'],
    error: 'Give a reason for the earlier departure',
  });

const ASSIGNMENT_SORTS = ['next', 'fee', 'longest'] as const;
export type AssignmentSort = (typeof ASSIGNMENT_SORTS)[number];

export const summaryQuery = z.object({ lotId: optional(idInput()) });
export const assignmentQuery = z.object({ at: optional(instantInput) });
export const assignmentsQuery = pageQuery.extend({
  status: optional(z.enum(['active', 'ended', 'void'])),
  lotId: optional(idInput()),
  spaceId: optional(idInput()),
  dealerId: optional(idInput()),
  phase: optional(z.enum(PHASES)),
  q: optional(textInput(LIMITS.nameLength)),
  sort: optional(z.enum(ASSIGNMENT_SORTS)),
});
