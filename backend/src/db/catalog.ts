import type { Run } from './session';

// Tables are found in the catalog, so a backup, a check and a repair cover a new one without being told of it.

/** Leaves out what a hosted PostgreSQL puts in the public schema through its extensions. */
const notFromExtension = (oid: string) => `not exists (select from pg_depend where objid = ${oid} and deptype = 'e')`;

const relations = (kind: string) => `(select oid, reltoastrelid, format('public.%I', relname) as name from pg_class
  where relkind = '${kind}' and relnamespace = 'public'::regnamespace and ${notFromExtension('pg_class.oid')}) as relation`;

export interface Table {
  /** Quoted, with its schema. */
  name: string;
  /** Those that take a value, quoted and with commas between them. */
  columns: string;
  /** It keeps long values, such as a statement's lines, in a second file. */
  spills: boolean;
}

export const listTables = (run: Run) =>
  run<Table>(`select name, (select string_agg(quote_ident(attname), ', ' order by attnum) from pg_attribute
      where attrelid = relation.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns,
      coalesce(pg_relation_size(long_values_index) > current_setting('block_size')::int, false) as spills
    from ${relations('r')}, lateral (select min(indexrelid) from pg_index where indrelid = reltoastrelid) toast (long_values_index)
    order by name`);

export const hasTable = async (run: Run, name: string) =>
  (await run('select where to_regclass($1) is not null', [name])).length > 0;

const texts = async (run: Run, query: string) => (await run<{ text: string }>(query)).map(({ text }) => text);

/** The statements that set each sequence to where it now stands. */
export const sequencePositions = (run: Run) =>
  texts(
    run,
    `select format('SELECT setval(%L, %s);', name, last_value) as text
     from ${relations('S')} join pg_sequences on name = format('%I.%I', schemaname, sequencename)
     where last_value is not null order by name`,
  );

export async function setTriggers(run: Run, state: 'enable' | 'disable'): Promise<void> {
  await run((await listTables(run)).map(({ name }) => `alter table ${name} ${state} trigger user`).join(';'));
}

// In the order of their making. A check that is not validated lets older rows break it.
const RULES = `
  select 1 as step, 'drop index ' || indexrelid::regclass as lift, pg_get_indexdef(indexrelid) as impose
  from ${relations('r')} join pg_index on indrelid = relation.oid
  where not exists (select from pg_constraint where conindid = indexrelid and contype <> 'f')
  union all
  select 2, format('alter table %s drop constraint %I', name, conname),
    format('alter table %s add constraint %I %s', name, conname, pg_get_constraintdef(pg_constraint.oid))
  from ${relations('r')} join pg_constraint on conrelid = relation.oid where contype = 'f' or not convalidated
  order by step`;

/** Lets `load` add rows in any order, with no total counted twice. Keys and indexes then check them all at once. */
export async function withRulesLifted<Result>(run: Run, load: () => Promise<Result>): Promise<Result> {
  const rules = await run<{ lift: string; impose: string }>(RULES);
  for (const { lift } of rules.toReversed()) await run(lift);
  await setTriggers(run, 'disable');
  const result = await load();
  await setTriggers(run, 'enable');
  for (const { impose } of rules) await run(impose);
  return result;
}

const DROPS = `
  select 'table if exists ' || name as text from ${relations('r')}
  union all select 'sequence if exists ' || name from ${relations('S')}
  union all select 'routine if exists ' || oid::regprocedure from pg_proc
    where pronamespace = 'public'::regnamespace and ${notFromExtension('pg_proc.oid')}`;

export async function dropSchemaObjects(run: Run): Promise<void> {
  await run((await texts(run, DROPS)).map((object) => `drop ${object} cascade`).join(';'));
}
