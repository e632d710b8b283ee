import { randomUUID } from 'node:crypto';
import {
  holdsWords,
  isolate,
  searchedText,
  searchKey,
  searchWords,
  unusedName,
  type Dealer,
  type dealerChangeInput,
  type dealerInput,
  type dealersQuery,
  type List,
  type Terms,
} from '@lotkeeper/core';
import { sql, type Selectable } from 'kysely';
import type * as z from 'zod';
import { byId } from '../../db/by-id';
import type { Tables, TermsColumns } from '../../db/tables';
import { reading, type Call, type Reader, type Transaction } from '../context';
import { spelledEmail } from '../email';
import { requireExpected } from '../expected';
import { namesake, nameTaken } from '../names';
import { pageByName } from '../paging';
import { forbidden, found, ruleRefuses } from '../refusals';
import { toTerms, toTermsColumns } from '../terms';

type DealerRow = Selectable<Tables['dealers']>;

const hasTerms = (row: DealerRow): row is DealerRow & TermsColumns => row.rateCents !== null;

const toDealer = (row: DealerRow): Dealer => ({
  id: row.id,
  name: row.name,
  email: row.email,
  terms: hasTerms(row) ? toTerms(row) : null,
  active: row.active,
});

const dealerWithId = byId((db, id) => db.selectFrom('dealers').selectAll().where('id', '=', id));
const dealersIn = byId((db, orgId) => db.selectFrom('dealers').selectAll().where('orgId', '=', orgId));

export async function findDealer({ db }: Reader, id: string): Promise<Dealer> {
  return toDealer(found((await dealerWithId(db, id))[0], 'The dealer'));
}

export async function requireActiveDealer({ db }: Reader, id: string): Promise<Dealer> {
  const [row] = await dealerWithId(db, id);
  if (row?.active) return toDealer(row);
  if (row) {
    const message = `${isolate(row.name)} is inactive, and gets no new space until staff make it active again`;
    throw ruleRefuses('dealer_inactive', message, 'dealerId');
  }
  const person = await db.selectFrom('members').select('displayName').where('id', '=', id).executeTakeFirst();
  const { displayName } = found(person, 'The dealer');
  throw ruleRefuses('not_a_dealer', `${isolate(displayName)} is not a dealer. Choose one`, 'dealerId');
}

export const allDealers = async ({ db, actor }: Reader) => (await dealersIn(db, actor.orgId)).map(toDealer);

export async function listDealers(call: Call, query: z.output<typeof dealersQuery>): Promise<List<Dealer>> {
  const words = searchWords(query.q ?? '');
  const matching = (await reading(call, allDealers))
    .filter(({ name, email }) => words.length === 0 || holdsWords(searchedText([name, email]), words))
    .map((dealer) => ({ displayName: dealer.name, dealer }));
  const { items, nextCursor } = pageByName(query, matching, ({ dealer }) => dealer.id);
  return { items: items.map(({ dealer }) => dealer), nextCursor };
}

async function requireUnusedName(work: Reader, name: string, ownId?: string): Promise<void> {
  const other = namesake(await allDealers(work), name, ownId);
  if (other) throw nameTaken(other.active ? 'a dealer' : 'an inactive dealer', other.name);
}

function ownTermsColumns({ actor }: Reader, before: Terms | null, terms: Terms | null | undefined) {
  if (terms === undefined || (terms === null && before === null)) return {};
  if (actor.role !== 'admin') throw forbidden('forbidden', "Only an Admin sets a dealer's terms");
  return terms ? toTermsColumns(terms) : { includedDays: null, graceHours: null, rateCents: null };
}

export async function createDealer(work: Transaction, input: z.output<typeof dealerInput>): Promise<Dealer> {
  const { name, email, active } = input;
  const terms = ownTermsColumns(work, null, input.terms);
  await requireUnusedName(work, name);
  const values = { orgId: work.actor.orgId, name, email: email && spelledEmail(email), active, ...terms };
  return toDealer(await work.db.insertInto('dealers').values(values).returningAll().executeTakeFirstOrThrow());
}

/** Dealers with a name alone, in the order given. */
export async function createDealers(work: Transaction, names: string[]): Promise<Dealer[]> {
  if (names.length === 0) return [];
  const taken = new Set((await allDealers(work)).map(({ name }) => searchKey(name)));
  for (const name of names) {
    if (taken.has(searchKey(name))) throw nameTaken('a dealer', name);
    taken.add(searchKey(name));
  }
  const dealers = names.map((name) => ({ id: randomUUID(), name, email: null, terms: null, active: true }));
  await sql`insert into dealers (org_id, id, name)
    select ${work.actor.orgId}, * from unnest(${dealers.map(({ id }) => id)}::uuid[], ${names}::text[])`.execute(
    work.db,
  );
  return dealers;
}

/** The dealer of a person for whom none was chosen: one with their id and name, or the one that they had before. */
export async function ensureOwnDealer(work: Transaction, id: string, name: string): Promise<string> {
  const dealers = await allDealers(work);
  if (dealers.some((dealer) => dealer.id === id)) return id;
  const taken = new Set(dealers.map((dealer) => searchKey(dealer.name)));
  await work.db
    .insertInto('dealers')
    .values({ id, orgId: work.actor.orgId, name: unusedName(name, taken) })
    .execute();
  return id;
}

export async function changeDealer(work: Transaction, id: string, change: z.output<typeof dealerChangeInput>) {
  const before = await findDealer(work, id);
  const terms = ownTermsColumns(work, before.terms, change.terms);
  requireExpected(change.expected, before);
  const { name = before.name, email, active } = change;
  if (name !== before.name) await requireUnusedName(work, name, id);
  const row = await work.db
    .updateTable('dealers')
    .set({ name, email: email && spelledEmail(email), active, ...terms })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toDealer(row);
}
