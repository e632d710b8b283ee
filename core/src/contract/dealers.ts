import * as z from 'zod';
import { LIMITS } from '../limits';
import { searchKey } from '../search';
import { emailInput } from './email';
import { expectedInput, flagInput, id, nameInput, optional, pageQuery, textInput } from './fields';
import { termsInput, termsSchema, type Lot, type Terms } from './lots';
import { removable } from './removable';

export const dealerSchema = z.object({
  id,
  name: z.string(),
  email: z.string().nullable(),
  terms: termsSchema.nullable(),
  active: z.boolean(),
});
export type Dealer = z.infer<typeof dealerSchema>;

export const dealerInput = z.object({
  name: nameInput('Enter the name of the dealer'),
  email: removable(emailInput),
  active: flagInput.optional(),
  terms: termsInput.nullable().optional(),
});
export const dealerChangeInput = dealerInput.partial().extend({ expected: expectedInput });
export const dealersQuery = pageQuery.extend({ q: optional(textInput(LIMITS.nameLength)) });

/** The terms of a later arrival. */
export const termsFor = (dealer: Pick<Dealer, 'terms'>, lot: Pick<Lot, 'terms'>): Terms => dealer.terms ?? lot.terms;

/** The name, or else the first of "Name (2)", "Name (3)"… whose search key is not taken. */
export function unusedName(name: string, takenKeys: ReadonlySet<string>): string {
  let unused = name;
  for (let number = 2; takenKeys.has(searchKey(unused)); number++) {
    const ending = ` (${number})`;
    unused = name.slice(0, LIMITS.nameLength - ending.length).replace(/\p{Cs}$/u, '') + ending;
  }
  return unused;
}
