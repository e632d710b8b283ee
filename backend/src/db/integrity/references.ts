import { attempt, type Run } from '../session';
import { UNREADABLE } from './books';

export interface Reference {
  child: string;
  parent: string;
  /** The column that holds the parent's id. */
  pointer: string;
  /** The condition on `child` for a row that points at a row which is gone. */
  dangles: string;
  /** The assignments that make it point nowhere, if its columns allow that. */
  unset: string | null;
}

const REFERENCES = `
  select conrelid::regclass::text as child, confrelid::regclass::text as parent,
    min(quote_ident(here.attname)) filter (where there.attname = 'id') as pointer,
    format('%s and not exists (select from %s parent where %s)',
      string_agg(format('child.%I is not null', here.attname), ' and '), confrelid::regclass,
      string_agg(format('parent.%I = child.%I', there.attname, here.attname), ' and ')) as dangles,
    string_agg(format('%I = null', here.attname), ', ') filter (where not here.attnotnull) as unset
  from pg_constraint, unnest(conkey, confkey) as pair (own, other), pg_attribute here, pg_attribute there
  where contype = 'f' and convalidated and connamespace = 'public'::regnamespace
    and (here.attrelid, here.attnum) = (conrelid, own) and (there.attrelid, there.attnum) = (confrelid, other)
  group by pg_constraint.oid, conrelid, confrelid order by 1, 2`;

export const listReferences = (run: Run) => run<Reference>(REFERENCES);

export async function danglingRows(run: Run): Promise<string[]> {
  const findings = [];
  for (const { child, parent, dangles } of await listReferences(run)) {
    const rows = await attempt(run, `select from ${child} child where ${dangles}`, UNREADABLE);
    if (rows?.length) findings.push(`rows of ${parent} are missing, which ${rows.length} of ${child} point at`);
  }
  return findings;
}

const CHECK_VIOLATION = /^23514$/;

/** Unlinks each row that points at a lost one, or removes it where it cannot stand alone. Says what it did. */
export async function cutDanglingRows(run: Run, references: Reference[]): Promise<string[]> {
  const done = [];
  for (const { child, parent, dangles, unset } of references) {
    const unlink = `update ${child} child set ${unset} where ${dangles} returning 1`;
    const unlinked = unset ? await attempt(run, unlink, CHECK_VIOLATION) : undefined;
    const { length } = unlinked ?? (await run(`delete from ${child} child where ${dangles} returning 1`));
    if (length > 0)
      done.push(`${child}: ${length} ${unlinked ? 'unlinked from' : 'removed with'} lost rows of ${parent}`);
  }
  // Others may point at those that were just removed.
  return done.length > 0 ? [...done, ...(await cutDanglingRows(run, references))] : [];
}
