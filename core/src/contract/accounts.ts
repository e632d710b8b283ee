import * as z from 'zod';
import { LIMITS } from '../limits';
import { emailInput, knownEmailInput } from './email';
import { expectedInput, flagInput, id, idInput, instant, nameInput, optional, textInput } from './fields';
import { organisationSchema } from './organisation';

export * from './organisation';

export const ROLES = ['admin', 'manager', 'dealer'] as const;
export type Role = (typeof ROLES)[number];

export const isStaff = (role: Role) => role !== 'dealer';

export const memberSchema = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  active: z.boolean(),
  accepted: z.boolean(),
  /** Null for staff. */
  dealerId: id.nullable(),
  mailOn: z.boolean(),
  /** Null once the invitation is accepted or ended. */
  inviteExpiresAt: instant.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const meSchema = z.object({ member: memberSchema.nullable(), organisation: organisationSchema.nullable() });
export type Me = z.infer<typeof meSchema>;

export const setupSchema = z.object({ open: z.boolean(), needsCode: z.boolean() });
export const tokenSchema = z.object({ token: z.string() });
export const linkOwnerSchema = z.object({ email: z.string() });
export const resetReplySchema = z.object({ message: z.string() });

// A reply that comes again, for the same Idempotency-Key, has neither the link nor its mail.
export const passwordLinkSchema = z.object({ url: z.string().optional(), mailId: id.optional() });
export type PasswordLink = z.infer<typeof passwordLinkSchema>;

export const invitationSchema = z.object({
  member: memberSchema,
  inviteUrl: z.string().optional(),
  mailId: id.optional(),
});
export type Invitation = z.infer<typeof invitationSchema>;

const password = z.string('Enter a password').max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters`);
const newPassword = password.min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters`);
const displayName = nameInput('Enter a name');
const role = z.enum(ROLES, 'Choose admin, manager or dealer');

export const signUpInput = z.object({
  email: emailInput,
  password: newPassword,
  displayName,
  setupCode: optional(textInput(LIMITS.nameLength)),
});
export const signInInput = z.object({ email: knownEmailInput, password: password.min(1, 'Enter a password') });
export const resetInput = z.object({ email: knownEmailInput });
export const linkInput = z.object({
  token: textInput(LIMITS.tokenLength, 'This link is incomplete').min(1, 'This link is incomplete'),
});
export const setPasswordInput = linkInput.extend({ password: newPassword });

export const profileInput = z.object({
  displayName: displayName.optional(),
  pushToken: textInput(LIMITS.tokenLength).nullable().optional(),
  mailOn: flagInput.optional(),
  expected: expectedInput,
});

const dealerId = optional(idInput('Choose a dealer'));

export const inviteInput = z.object({ email: emailInput, role, displayName: optional(displayName), dealerId });
export const memberChangeInput = z.object({
  email: emailInput.optional(),
  displayName: displayName.optional(),
  role: role.optional(),
  dealerId,
  active: flagInput.optional(),
  expected: expectedInput,
});
