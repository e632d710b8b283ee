import * as z from 'zod';
import { LIMITS } from '../limits';
import { id, nameInput, optional, textInput } from './fields';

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
});
export type Member = z.infer<typeof memberSchema>;

export const organisationSchema = z.object({ id, name: z.string(), currency: z.string() });
export type Organisation = z.infer<typeof organisationSchema>;

export const meSchema = z.object({ member: memberSchema.nullable(), organisation: organisationSchema.nullable() });
export type Me = z.infer<typeof meSchema>;

export const setupSchema = z.object({ open: z.boolean(), needsCode: z.boolean() });
export const tokenSchema = z.object({ token: z.string() });
export const resetReplySchema = z.object({ message: z.string() });

/** A reply that is repeated for its Idempotency-Key has no link. */
export const invitationSchema = z.object({ member: memberSchema, inviteUrl: z.string().optional() });
export type Invitation = z.infer<typeof invitationSchema>;

const email = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .min(1, 'Enter an e-mail address')
  .max(LIMITS.emailLength, `Use at most ${LIMITS.emailLength} characters`)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'Enter an e-mail address like name@example.com' }));

const password = z.string('Enter a password').max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters`);
const newPassword = password.min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters`);
const displayName = nameInput('Enter a name');
const role = z.enum(ROLES, 'Choose admin, manager or dealer');

export const signUpInput = z.object({
  email,
  password: newPassword,
  displayName,
  setupCode: optional(textInput(LIMITS.nameLength)),
});
export const signInInput = z.object({ email, password: password.min(1, 'Enter a password') });
export const resetInput = z.object({ email });
export const setPasswordInput = z.object({
  token: textInput(LIMITS.tokenLength, 'This link is incomplete').min(1, 'This link is incomplete'),
  password: newPassword,
});

export const profileInput = z.object({
  displayName: displayName.optional(),
  pushToken: textInput(LIMITS.tokenLength).nullable().optional(),
});

const CURRENCY_HINT = 'Enter a three-letter currency code, like USD';
export const organisationInput = z.object({
  name: nameInput('Enter the name of the organisation'),
  currency: z
    .string(CURRENCY_HINT)
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, CURRENCY_HINT),
});

export const inviteInput = z.object({ email, role, displayName: optional(displayName) });
export const memberChangeInput = z.object({
  role: role.optional(),
  active: z.boolean('Send true or false').optional(),
});
