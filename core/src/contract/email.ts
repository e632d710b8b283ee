import * as z from 'zod';
import { LIMITS } from '../limits';

const HINT = 'Enter an e-mail address like name@example.com';

// HTML's rule, with the letters of any alphabet in the domain.
const LABEL = String.raw`[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}-]{0,61}[\p{L}\p{M}\p{N}])?`;
const ADDRESS = new RegExp(`^[\\w.!#$%&'*+/=?^\`{|}~-]+@${LABEL}(?:\\.${LABEL})*$`, 'u');

/** For finding an account. One from an early release may have a domain with no dot. */
export const knownEmailInput = z
  .string('Enter an e-mail address')
  // An address that is copied from a contact card often brings a direction mark along.
  .overwrite((typed) => typed.replace(/\p{Cf}/gu, '').normalize('NFKC'))
  .trim()
  .toLowerCase()
  .min(1, { error: 'Enter an e-mail address', abort: true })
  .max(LIMITS.emailLength, { error: `Use at most ${LIMITS.emailLength} characters`, abort: true })
  .refine((address) => ADDRESS.test(address), { error: HINT, abort: true });

export const emailInput = knownEmailInput.regex(/@.+\./, 'The part after the @ needs a dot, as in name@example.com');
