import * as z from 'zod';
import { LIMITS } from '../limits';
import { expectedInput, id, nameInput, optional, textInput, wholeNumberInput } from './fields';
import { removable } from './removable';

const MOST_PAYMENT_DAYS = 365;
const LONGEST_DETAILS = 1000;

export const organisationSchema = z.object({
  id,
  name: z.string(),
  currency: z.string(),
  /** UTC until one is chosen. */
  timeZone: z.string(),
  timeZoneChosen: z.boolean(),
  paymentDays: z.number(),
  /** Its address, and how to pay it. */
  details: z.string().nullable(),
});
export type Organisation = z.infer<typeof organisationSchema>;

export const timeZonesSchema = z.object({ items: z.array(z.string()) });

const CURRENCY_HINT = 'Enter a three-letter currency code, like USD';
const currency = z
  .string(CURRENCY_HINT)
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, CURRENCY_HINT)
  .pipe(z.currencyCode('No currency has this code. Enter one like USD, EUR or GBP'));

function spelledZone(typed: string): string | null {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions();
    // Intl answers Asia/Kolkata with its old name, so its answer only mends the case.
    return timeZone.toLowerCase() === typed.toLowerCase() ? timeZone : typed;
  } catch {
    return null;
  }
}

const ZONE_HINT = 'Choose a time zone, like America/Chicago';
const timeZone = z
  .string(ZONE_HINT)
  .trim()
  .max(LIMITS.nameLength, { error: ZONE_HINT, abort: true })
  .refine((typed) => /^[a-z]/i.test(typed) && spelledZone(typed) !== null, ZONE_HINT)
  .overwrite((typed) => spelledZone(typed) ?? typed);

const name = nameInput('Enter the name of the organisation');

export const organisationInput = z.object({ name, currency, timeZone: optional(timeZone) });

export const organisationChangeInput = z.object({
  name: name.optional(),
  currency: currency.optional(),
  timeZone: timeZone.optional(),
  paymentDays: wholeNumberInput(0, MOST_PAYMENT_DAYS).optional(),
  details: removable(textInput(LONGEST_DETAILS)),
  expected: expectedInput,
});
