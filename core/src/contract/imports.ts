import * as z from 'zod';
import { DATE_ORDERS } from '../imports/dates';
import { IMPORT_COLUMNS } from '../imports/headings';
import { IMPORT_LIMITS } from '../imports/limits';
import { LIMITS } from '../limits';
import { toCents, toDecimal } from '../money';
import {
  amountInput,
  calendarDate,
  dateInput,
  decimal,
  flagInput,
  id,
  idInput,
  instant,
  optional,
  reasonInput,
  signedDecimal,
  textInput,
  wholeNumberInput,
} from './fields';

export * from './exports';

export const ROW_STATUSES = ['new', 'known', 'left', 'bad'] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];

const countsSchema = z.record(z.enum(ROW_STATUSES), z.number());
export type RowCounts = z.infer<typeof countsSchema>;

const importRowSchema = z.object({
  line: z.number(),
  status: z.enum(ROW_STATUSES),
  problem: z.string().nullable(),
  dealerName: z.string().nullable(),
  lotName: z.string().nullable(),
  spaceLabel: z.string().nullable(),
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
  vin: z.string().nullable(),
  /** "2003 Honda Accord", where the row makes a vehicle. */
  vehicleName: z.string().nullable(),
  stockNumber: z.string().nullable(),
  description: z.string().nullable(),
  /** Null unless the row is new. */
  due: decimal.nullable(),
  /** A known row that has a departure, while its stay is still running. */
  stillParked: z.boolean(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const dealerTotalSchema = z.object({
  /** Null in a preview for a name that the lot does not know. */
  dealerId: id.nullable(),
  name: z.string(),
  cars: z.number(),
  due: decimal,
  opening: signedDecimal,
  /** The opening balance that it has already, so it gets no second. */
  earlierOpening: signedDecimal.nullable(),
});
export type ImportDealerTotal = z.infer<typeof dealerTotalSchema>;

export const importSchema = z.object({
  /** Null for a preview, and where there was nothing to write. */
  id: id.nullable(),
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  headings: z.array(z.string()),
  columns: z.partialRecord(z.enum(IMPORT_COLUMNS), z.number()),
  counts: countsSchema,
  newDealers: z.array(z.string()),
  dealers: z.array(dealerTotalSchema),
  /** The new rows' fees, less what was billed before. Opening balances are not in it. */
  due: decimal,
  billedBefore: decimal,
  /** In the file's order. */
  rows: z.array(importRowSchema),
  /** Only in a preview: the bad rows with all of their cells, as a CSV file to mend. */
  badRowsCsv: z.string().nullable(),
});
export type Import = z.infer<typeof importSchema>;

export const pastImportSchema = z.object({
  id,
  fileName: z.string(),
  counts: countsSchema,
  newDealers: z.array(z.string()),
  due: decimal,
  billedThrough: calendarDate.nullable(),
  /** How many of its stays are still running, and how many of its opening balances stand. */
  running: z.number(),
  openingBalances: z.number(),
  createdByName: z.string(),
  createdAt: instant,
  undoneAt: instant.nullable(),
});
export type PastImport = z.infer<typeof pastImportSchema>;

export const undoSchema = z.object({
  voided: z.array(id),
  kept: z.array(id),
  keptStays: z.array(
    z.object({ id, lotName: z.string(), spaceLabel: z.string(), dealerName: z.string(), endedAt: instant }),
  ),
  balances: z.array(z.object({ dealerId: id, name: z.string(), before: signedDecimal, after: signedDecimal })),
});
export type Undo = z.infer<typeof undoSchema>;

const MINUS = /^(\D{0,3}?)[-−]|^\((.*)\)$/;

/** What a dealer still owed. Credit has a minus, or brackets as a bookkeeper writes it. */
export const openingAmountInput = z.string('Enter an amount as text, like "45.00"').transform((typed, context) => {
  const unsigned = typed.trim().replace(MINUS, '$1$2');
  const { data, error } = amountInput(0).safeParse(unsigned);
  if (!error) return toDecimal(unsigned === typed.trim() ? toCents(data) : -toCents(data));
  context.addIssue({ code: 'custom', message: error.issues[0]?.message });
  return z.NEVER;
});

const FILE_NAME_LENGTH = 255;
const NO_FILE = 'Choose a file';
const BASE64 = 'Send the file as base64';
const byName = <Value extends z.ZodType>(value: Value) =>
  z
    .record(z.string().max(2 * LIMITS.nameLength), value, "Send an object, by the dealers' names")
    .refine((values) => Object.keys(values).length <= IMPORT_LIMITS.rows, 'Send at most 10,000 names');

export const importInput = z.object({
  lotId: idInput('Choose a lot'),
  fileName: textInput(FILE_NAME_LENGTH, NO_FILE).min(1, NO_FILE),
  content: z.string(BASE64).refine((content) => !/[^\w+/=\s-]/.test(content), BASE64),
  sheet: optional(z.string("Give the sheet's name").max(LIMITS.nameLength)),
  columns: optional(z.partialRecord(z.enum(IMPORT_COLUMNS), wholeNumberInput(0, IMPORT_LIMITS.columns - 1))),
  dateOrder: optional(z.enum(DATE_ORDERS, 'Send dmy or mdy')),
  dealerId: optional(idInput()),
  dealers: optional(byName(idInput())),
  billedThrough: optional(dateInput),
  openingBalances: optional(byName(openingAmountInput)),
  skipBad: flagInput.optional(),
  /** As the preview gave them, so that no row is skipped that the user did not see as bad. */
  expectedCounts: optional(countsSchema),
  dryRun: flagInput.optional(),
});
export type ImportInput = z.output<typeof importInput>;

export const undoInput = z.object({
  reason: reasonInput,
  openingBalances: flagInput.optional(),
  dryRun: flagInput.optional(),
});
