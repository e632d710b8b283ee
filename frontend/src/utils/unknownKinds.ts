// A phone's app can be older than its server, whose replies may then hold kinds that it has never heard of.
import type * as z from 'zod';

function isUnknownKind(issue: z.core.$ZodIssue): boolean {
  if (issue.code === 'invalid_value') return typeof issue.input === 'string';
  if (issue.code !== 'invalid_union') return false;
  return issue.errors.length === 0 || issue.errors.some((issues) => issues.every(isUnknownKind));
}

/** The reply, where unknown fields and kinds are all that sets it apart from the contract. */
export function readLeniently<Schema extends z.ZodType>(schema: Schema, reply: unknown): z.output<Schema> | undefined {
  const parsed = schema.safeParse(reply, { reportInput: true });
  if (parsed.success) return parsed.data;
  return parsed.error.issues.every(isUnknownKind) ? (reply as z.output<Schema>) : undefined;
}

/** A table with a row for each kind, which also answers for a kind that it lacks. */
export function orUnknown<Kind extends string, Row>(otherwise: (kind: string) => Row, table: Record<Kind, Row>) {
  return new Proxy(table, {
    get: (rows, kind) => (typeof kind === 'symbol' || kind in rows ? rows[kind as Kind] : otherwise(kind)),
  });
}

/** "late_charge" as "Late charge". */
export const kindInWords = (kind: string) => kind.charAt(0).toUpperCase() + kind.slice(1).replaceAll('_', ' ');
