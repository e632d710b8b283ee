import * as z from 'zod';
import { LIMITS } from '../limits';
import { readTypedAmount, toDecimal, type Cents, type Decimal } from '../money';
import { isBlank } from '../text';

// Fields of replies. The server wrote them, so they are checked for shape and never changed.

export const id = z.string();
export const instant = z.string().meta({ format: 'date-time' });
export const decimal = z.string().regex(/^\d+\.\d\d$/) as z.ZodType<Decimal, Decimal>;

export const signedDecimal = z.string().regex(/^-?\d+\.\d\d$/) as z.ZodType<Decimal, Decimal>;
/** In the organisation's zone. */
export const calendarDate = z.string().meta({ format: 'date' });

export function listOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const emptySchema = z.object({});

// Fields of input. Forms and the server share them, so both accept the same and say the same.

export const idInput = (message = 'This is not a valid id') => z.guid(message).toLowerCase();

export const instantInput = z.iso.datetime({
  offset: true,
  error: 'Give a date and time with a zone, like 2027-01-06T10:00:00Z',
});

const DATE_HINT = 'Give a date like 2026-11-30';
export const dateInput = z.iso.date(DATE_HINT).regex(/^(19|2\d)/, DATE_HINT);

const MONTH_HINT = 'Give a month like 2026-11';
export const monthInput = z.string(MONTH_HINT).regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, MONTH_HINT);

export const flagInput = z.boolean('Send true or false');

/** The values of fields as the user saw them. */
export const expectedInput = z.record(z.string(), z.unknown(), 'Send the fields as you saw them').optional();
export type Expected = Record<string, unknown>;

// PostgreSQL cannot store NUL or half of a surrogate pair, and no name needs a control character.
const UNPRINTABLE = /(?![\t\n\r])\p{Cc}|\p{Cs}/u;

export function textInput(maxLength: number, missing = 'Enter some text') {
  return z
    .string(missing)
    .overwrite((text) => (isBlank(text) ? '' : text.trim()))
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNPRINTABLE.test(text), 'Remove the characters that cannot be shown');
}

export function nameInput(missing: string) {
  return textInput(LIMITS.nameLength, missing)
    .min(1, missing)
    .overwrite((name) => name.replace(/\s+/g, ' '));
}

export const reasonInput = textInput(LIMITS.noteLength, 'Give a reason').min(1, 'Give a reason');

/** Blank counts as not given, since that is what an untouched form field sends. */
export function optional<Field extends z.ZodType>(field: Field) {
  const blankAsMissing = (value: unknown) =>
    value === null || (typeof value === 'string' && isBlank(value)) ? undefined : value;
  return z.preprocess(blankAsMissing, field.optional()).optional() as unknown as z.ZodOptional<Field>;
}

export const noteInput = optional(textInput(LIMITS.noteLength));

/** Takes a JSON number, or digits as a form or a query string sends them. */
export function wholeNumberInput(min: number, max: number) {
  const message = `Enter a whole number from ${min} to ${max}`;
  const digits = z.string().trim().regex(/^\d+$/, message).transform(Number);
  return z.union([z.number(message), digits], message).pipe(z.int(message).min(min, message).max(max, message));
}

const LONGEST_TYPED_AMOUNT = 40;

export function amountInput(minCents: Cents, maxCents: Cents = LIMITS.amountCents) {
  return z
    .string('Enter an amount as text, like "45.00"')
    .max(LONGEST_TYPED_AMOUNT, `Enter at most ${toDecimal(maxCents)}`)
    .transform((typed, context) => {
      const refuse = (message: string) => {
        context.addIssue({ code: 'custom', message });
        return z.NEVER;
      };
      const amount = readTypedAmount(typed);
      if ('problem' in amount) return refuse(amount.problem);
      if (amount.cents < minCents) return refuse(`Enter at least ${toDecimal(minCents)}`);
      if (amount.cents > maxCents) return refuse(`Enter at most ${toDecimal(maxCents)}`);
      return toDecimal(amount.cents);
    });
}

export const idParams = z.object({ id: idInput() });

export const pageQuery = z.object({
  limit: wholeNumberInput(1, LIMITS.pageMax).default(LIMITS.pageDefault),
  cursor: optional(z.string().max(LIMITS.tokenLength)),
});
