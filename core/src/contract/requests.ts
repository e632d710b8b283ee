import * as z from 'zod';
import { id, idInput, instant, instantInput, noteInput, optional, pageQuery } from './fields';

const REQUEST_STATUSES = ['pending', 'approved', 'rejected', 'cancelled'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const spaceRequestSchema = z.object({
  id,
  spaceId: id,
  spaceLabel: z.string(),
  lotName: z.string(),
  dealerId: id,
  dealerName: z.string(),
  note: z.string().nullable(),
  status: z.enum(REQUEST_STATUSES),
  reason: z.string().nullable(),
  createdAt: instant,
  assignmentId: id.nullable(),
});
export type SpaceRequest = z.infer<typeof spaceRequestSchema>;

export const spaceRequestInput = z.object({ spaceId: idInput('Choose a space'), note: noteInput });
export const decisionInput = z.object({ reason: noteInput });
export const requestsQuery = pageQuery.extend({
  status: optional(z.enum(REQUEST_STATUSES)),
  /** Only those approved, rejected or cancelled at this instant or later. */
  decidedSince: optional(instantInput),
});
