import { moneyOfStay, type Cents, type EntryKind, type Stay } from '@lotkeeper/core';
import { selectStays, type StayRow } from '../../db/assignment-rows';
import { wholeEntries, type EntryRow } from '../../db/entry-rows';
import { isAnyOf } from '../../db/many-rows';
import type { Transaction } from '../context';
import { appendEntries, reversalOf, type NewEntry } from './append';
import { datingFor, type Dating } from './dating';
import { rebalance } from './rebalance';

export interface Correction {
  /** It becomes the reference of what is written, so the dealer reads it. */
  reason?: string;
  /** The stays as they were. */
  before: readonly (Stay & { id: string })[];
}

interface Occasion {
  dating: Dating;
  nowMs: number;
  reason?: string;
  before?: Stay;
}

/** The waivers that staff gave and have not taken back, each with the entry that now stands for it, if any does. */
function waiversAmong(entries: EntryRow[]) {
  const withdrawn = new Set(entries.filter(({ automatic }) => !automatic).map(({ reversesId }) => reversesId));
  const waivers = entries.filter(({ kind }) => kind === 'waiver');
  return waivers
    .filter(({ originId }) => originId === null)
    .map((given) => ({ given, latest: waivers.findLast(({ originId }) => originId === given.id) ?? given }))
    .filter(({ latest }) => !withdrawn.has(latest.id))
    .map(({ given, latest }) => ({
      given,
      standing: latest.reversed ? undefined : latest,
      givenCents: given.amountCents,
      standingCents: latest.reversed ? 0 : latest.amountCents,
    }));
}

/** What to write so that a stay's entries, given oldest first, come to what must stand. */
function entriesToAgree(stay: StayRow, entries: EntryRow[], { dating, nowMs, reason, before }: Occasion): NewEntry[] {
  const waivers = waiversAmong(entries);
  const wanted = moneyOfStay(stay, waivers, nowMs, before);
  const place = { dealerId: stay.dealerId, assignmentId: stay.id, spaceId: stay.spaceId };
  const written: NewEntry[] = [];

  type Successor = Pick<NewEntry, 'kind' | 'datedAt' | 'reference' | 'originId'>;
  function replace(standing: EntryRow | undefined, amountCents: Cents | null, successor: Successor) {
    if (amountCents === (standing?.amountCents ?? null)) return;
    if (standing) {
      const datedAt = dating.at(standing.datedAt.getTime());
      written.push({ ...reversalOf(standing, datedAt, reason), ...place, automatic: true });
    }
    const automatic = entries.some(({ kind }) => kind === successor.kind);
    if (amountCents !== null) written.push({ ...place, amountCents, automatic, ...successor });
  }

  function keepOne(kind: EntryKind, amountCents: Cents | null, datedMs: number) {
    const standing = entries.find((entry) => entry.kind === kind && !entry.reversed);
    replace(standing, amountCents, { kind, datedAt: dating.at(datedMs), reference: standing && reason });
  }

  keepOne('overtime_charge', wanted.chargeCents, stay.endedAtMs ?? nowMs);
  waivers.forEach(({ given: { id, reference, datedAt }, standing }, index) => {
    const successor = { kind: 'waiver', originId: id, reference, datedAt: dating.at(datedAt.getTime()) } as const;
    replace(standing, wanted.waiverCents[index] || null, successor);
  });
  // The billed-through instant is the first of the next day.
  keepOne('billed_before', wanted.billedBeforeCents || null, (stay.billedThroughMs ?? nowMs) - 1);
  return written;
}

/** Makes the ledger agree with assignments that were just added or changed, in a few statements however many. */
export async function reconcileStays(
  work: Transaction,
  assignmentIds: readonly string[],
  correction?: Correction,
): Promise<void> {
  const { db, nowMs } = work;
  const stays = await selectStays(db).where(isAnyOf('a.id', assignmentIds)).orderBy('a.seq').execute();
  const entries = await wholeEntries(db).where(isAnyOf('e.assignmentId', assignmentIds)).orderBy('e.seq').execute();
  const dating = await datingFor(work);

  const entriesByStay = new Map<string | null, EntryRow[]>(stays.map(({ id }) => [id, []]));
  for (const entry of entries) entriesByStay.get(entry.assignmentId)?.push(entry);
  const before = new Map(correction?.before.map((stay) => [stay.id, stay]));

  await appendEntries(
    work,
    stays.flatMap((stay) => {
      const occasion = { dating, nowMs, reason: correction?.reason, before: before.get(stay.id) };
      return entriesToAgree(stay, entriesByStay.get(stay.id) ?? [], occasion);
    }),
  );
  await rebalance(
    work,
    stays.map(({ dealerId }) => dealerId),
  );
}
