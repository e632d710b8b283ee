import { DAY_MS, staysInPeriod, type Period } from '@lotkeeper/core';
import type { InferResult } from 'kysely';
import { epochMs } from '../assignment-rows';
import type { ReadingDb } from '../database';
import { revisedBetween } from '../snapshot-copy';

const selectReported = (db: ReadingDb, orgId: string) =>
  db
    .selectFrom('assignments as a')
    .select(['seq', 'lotId', 'includedDays', 'graceHours', 'rateCents', 'billedBeforeCents'])
    .select([epochMs<number>('startedAt').as('startedAtMs'), epochMs<number | null>('endedAt').as('endedAtMs')])
    .select((is) => is('voidedAt', 'is not', null).as('voided'))
    .where('orgId', '=', orgId);

type Stay = InferResult<ReturnType<typeof selectReported>>[number];
export type MonthOfStays = ReturnType<typeof staysInPeriod>;

/** By lot, and then by month. */
export type StaySums = Map<string, MonthOfStays[]>;

const FIGURES = ['earnedCents', 'arrivals', 'departures', 'parkedMs'] as const;

/** What stays came to in each month. Those that are over are summed once, and taken out again if they change. */
export class StayTally {
  private readonly moving = new Map<number, Stay>();
  private readonly over = new Map<number, Stay>();
  private readonly sumsOfOver: StaySums = new Map();
  private seenRevision: number | undefined;
  /** A clock that is put back before this would find the sums too high. */
  holdsFromMs = -Infinity;

  constructor(private readonly months: readonly Period[]) {}

  async catchUp(snapshot: ReadingDb, orgId: string, latestRevision: number): Promise<void> {
    const { seenRevision, months } = this;
    if (seenRevision !== undefined && seenRevision >= latestRevision) return;
    const since = new Date(Math.min(...months.map(({ startMs }) => startMs)));
    const changed = await selectReported(snapshot, orgId)
      .where((is) =>
        seenRevision === undefined
          ? is('endedAt', 'is', null).or('endedAt', '>=', since)
          : revisedBetween(seenRevision, latestRevision),
      )
      .execute();

    const replaced = changed.flatMap(({ seq }) => this.over.get(seq) ?? []);
    this.add(this.sumsOfOver, replaced, Infinity, -1);
    for (const stay of changed) {
      this.over.delete(stay.seq);
      if (stay.voided) this.moving.delete(stay.seq);
      else this.moving.set(stay.seq, stay);
    }
    this.seenRevision = latestRevision;
  }

  sumsAt(nowMs: number): StaySums {
    // With a day to spare, a request that began a moment before this one still finds that the sums hold.
    const overByMs = nowMs - DAY_MS;
    const ended = [...this.moving.values()].filter(({ endedAtMs }) => endedAtMs !== null && endedAtMs <= overByMs);
    this.holdsFromMs = Math.max(this.holdsFromMs, overByMs);
    this.add(this.sumsOfOver, ended, Infinity);
    for (const stay of ended) {
      this.moving.delete(stay.seq);
      this.over.set(stay.seq, stay);
    }
    return this.add(structuredClone(this.sumsOfOver), [...this.moving.values()], nowMs);
  }

  private add(sums: StaySums, stays: Stay[], nowMs: number, sign = 1): StaySums {
    for (const lotId of new Set(stays.map((stay) => stay.lotId))) {
      const inLot = stays.filter((stay) => stay.lotId === lotId);
      const months = this.months.map(({ startMs, endMs }, index) => {
        const month = staysInPeriod(inLot, startMs, endMs, nowMs);
        for (const figure of FIGURES) month[figure] = (sums.get(lotId)?.[index]?.[figure] ?? 0) + sign * month[figure];
        return month;
      });
      sums.set(lotId, months);
    }
    return sums;
  }
}
