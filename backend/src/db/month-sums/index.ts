import type { Period } from '@lotkeeper/core';
import { Mutex } from 'async-mutex';
import type { ReadingDb } from '../database';
import { latestRevision } from '../snapshot-copy';
import { MoneyTally } from './money';
import { StayTally } from './stays';

interface Asked {
  orgId: string;
  lotId: string | undefined;
  /** In order, each beginning where the one before ends. */
  months: readonly Period[];
  nowMs: number;
}

/** The report's sums. A year of stays and entries is read once a month, and after that only what has changed. */
export class MonthSumsCopy {
  private readonly turns = new Mutex();
  private kept?: { name: string; stays: StayTally; moneyByLot: Map<string | undefined, MoneyTally> };

  /** Call it only as staff, and only in a read. The sums are at least as new as the snapshot. */
  async sumsIn(snapshot: ReadingDb, { orgId, lotId, months, nowMs }: Asked) {
    const latest = await latestRevision(snapshot, orgId);
    const name = `${latest?.lineage} ${JSON.stringify(months)}`;
    return this.turns.runExclusive(async () => {
      if (!latest || this.kept?.name !== name || nowMs < this.kept.stays.holdsFromMs) {
        this.kept = { name, stays: new StayTally(months), moneyByLot: new Map() };
      }
      const { stays, moneyByLot } = this.kept;
      const money = moneyByLot.get(lotId) ?? new MoneyTally(months, lotId);
      moneyByLot.set(lotId, money);
      if (latest) await stays.catchUp(snapshot, orgId, latest.revision);
      await money.catchUp(snapshot, orgId);
      return { stays: stays.sumsAt(nowMs), money: new Map(money.sums) };
    });
  }
}
