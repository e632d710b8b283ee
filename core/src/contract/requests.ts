import * as z from 'zod';
import { id, idInput, instant, instantInput, noteInput, optional, pageQuery } from './fields';
import { termsInput } from './lots';

const REQUEST_STATUSES = ['pending', 'approved', 'rejected', 'cancelled'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const spaceRequestSchema = z.object({
  id,
  spaceId: id,
  spaceLabel: z.string(),
  lotId: id,
  lotName: z.string(),
  dealerId: id,
  dealerName: z.string(),
  note: z.string().nullable(),
  status: z.enum(REQUEST_STATUSES),
  reason: z.string().nullable(),
  createdAt: instant,
  assignmentId: id.nullable(),
  /** The lot rejected or cancelled it, and the dealer has yet to dismiss that. */
  awaitsDismissal: z.boolean(),
});
export type SpaceRequest = z.infer<typeof spaceRequestSchema>;

export const spaceRequestInput = z.object({
  spaceId: idInput('Choose a space'),
  note: noteInput,
  expectedTerms: optional(termsInput),
});
export const decisionInput = z.object({ reason: noteInput });
export const requestsQuery = pageQuery.extend({
  status: optional(z.enum(REQUEST_STATUSES)),
  /** Only those approved, rejected or cancelled at this instant or later. */
  decidedSince: optional(instantInput),
  /** Only those that wait for an answer or for their dismissal. */
  open: optional(z.stringbool('Send true or false')),
});
