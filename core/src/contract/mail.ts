import * as z from 'zod';
import { decimal, id, instant, optional, pageQuery } from './fields';

/** `filed` means that there is no mail server: it became a file in outbox/, and nobody was told. */
export const MAIL_STATUSES = ['waiting', 'sent', 'failed', 'filed'] as const;
export type MailStatus = (typeof MAIL_STATUSES)[number];

export const mailSchema = z.object({
  id,
  to: z.string(),
  subject: z.string(),
  status: z.enum(MAIL_STATUSES),
  /** Why it has not been sent. A waiting mail has one once an attempt has failed. */
  error: z.string().nullable(),
  createdAt: instant,
  dealerId: id.nullable(),
  dealerName: z.string().nullable(),
  sentAt: instant.nullable(),
  nextTryAt: instant.nullable(),
  /** Nothing went wrong: by its turn it was no longer true, or no longer for this address. */
  outdated: z.boolean(),
  canRetry: z.boolean(),
});
export type Mail = z.infer<typeof mailSchema>;

export const mailsQuery = pageQuery.extend({ status: optional(z.enum(MAIL_STATUSES)) });

/** What keeps mail from reaching people. */
export const mailHealthSchema = z.object({
  hasServer: z.boolean(),
  /** False while PUBLIC_URL is loopback. */
  hasLinks: z.boolean(),
  /** Timed mail waits for it. */
  hasTimeZone: z.boolean(),
  /** Mails that are being tried again, or that failed in the last week with none sent to that address since. */
  failing: z.number(),
  latestError: z.string().nullable(),
  /** Dealers that are active or have a car on the lot. */
  withoutAddress: z.array(z.object({ id, name: z.string() })),
});
export type MailHealth = z.infer<typeof mailHealthSchema>;

/** A notice of a stay's first fee that a mail server took: `amount`, once the car stays past `after`. */
export const noticeSchema = z.object({ at: instant, to: z.array(z.string()), after: instant, amount: decimal });
export type Notice = z.infer<typeof noticeSchema>;
