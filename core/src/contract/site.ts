import * as z from 'zod';
import { id, instant } from './fields';

export const backupsSchema = z.object({
  /** Whether the server makes one each day by itself. On PostgreSQL it does not. */
  daily: z.boolean(),
  lastGood: z.object({ at: instant, file: z.string() }).nullable(),
  /** Newest first. `mended` means that a good one has followed. */
  failures: z.array(z.object({ at: instant, error: z.string(), mended: z.boolean() })),
});
export type Backups = z.infer<typeof backupsSchema>;

/** An assignment whose arrival or departure is later than the server's clock. */
export const futureAssignmentSchema = z.object({
  id,
  lotName: z.string(),
  spaceLabel: z.string(),
  dealerName: z.string(),
  startedAt: instant,
  endedAt: instant.nullable(),
});
export type FutureAssignment = z.infer<typeof futureAssignmentSchema>;
