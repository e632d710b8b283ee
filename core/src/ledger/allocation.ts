import type { Cents } from '../money';

/** Money (a payment or a credit), or something that money pays (a stay, an other charge or a refund). */
export interface OpenItem {
  id: string;
  dealerId: string;
  /** What is unused of money, or unpaid of a debt. Below zero, that much too much is allocated. */
  leftCents: Cents;
  opening: boolean;
  sinceMs: number;
  seq: number;
}

export interface Allocation {
  moneyId: string;
  debtId: string;
  /** Below zero where it frees money. */
  cents: Cents;
}

export interface Accounts {
  money: readonly OpenItem[];
  debts: readonly OpenItem[];
  /** What now pays what, oldest first, for the items that have too much. Both sides of each are among the items. */
  standing: readonly Allocation[];
  /** A payment that was made for certain stays, which it pays first and in this order. */
  named?: { moneyId: string; debtIds: readonly string[] };
}

const oldestFirst = (a: OpenItem, b: OpenItem) =>
  Number(b.opening) - Number(a.opening) || a.sinceMs - b.sinceMs || a.seq - b.seq;

const leftById = (items: readonly OpenItem[]) => new Map(items.map(({ id, leftCents }) => [id, leftCents]));

/** Each dealer's debts as a stack, with the oldest on top. */
function stacksByDealer(debts: readonly OpenItem[]): Map<string, string[]> {
  const stacks = new Map<string, string[]>(debts.map(({ dealerId }) => [dealerId, []]));
  for (const { id, dealerId } of [...debts].sort(oldestFirst).reverse()) stacks.get(dealerId)?.push(id);
  return stacks;
}

/** The step that ends each write to an account: frees what is allocated in excess, then pays the oldest debts. */
export function allocate({ money, debts, standing, named }: Accounts): Allocation[] {
  const unused = leftById(money);
  const unpaid = leftById(debts);
  const unusedOf = (moneyId: string) => unused.get(moneyId) ?? 0;
  const unpaidOf = (debtId: string) => unpaid.get(debtId) ?? 0;
  const changes: Allocation[] = [];

  function move(moneyId: string, debtId: string, cents: Cents) {
    if (cents === 0) return;
    unused.set(moneyId, unusedOf(moneyId) - cents);
    unpaid.set(debtId, unpaidOf(debtId) - cents);
    changes.push({ moneyId, debtId, cents });
  }
  const pay = (moneyId: string, debtId: string) => move(moneyId, debtId, Math.min(unusedOf(moneyId), unpaidOf(debtId)));

  function free(allocations: Allocation[], leftOf: (allocation: Allocation) => Cents): Allocation[] {
    return allocations.map((allocation) => {
      const cents = Math.min(allocation.cents, Math.max(0, -leftOf(allocation)));
      move(allocation.moneyId, allocation.debtId, -cents);
      return { ...allocation, cents: allocation.cents - cents };
    });
  }

  // Money that was taken back goes first, since a debt may have no excess without it.
  const kept = free([...standing].reverse(), ({ moneyId }) => unusedOf(moneyId));
  free(kept, ({ debtId }) => unpaidOf(debtId));

  named?.debtIds.forEach((debtId) => pay(named.moneyId, debtId));

  const stacks = stacksByDealer(debts);
  for (const { id: moneyId, dealerId } of [...money].sort(oldestFirst)) {
    const waiting = stacks.get(dealerId) ?? [];
    for (let debtId = waiting.at(-1); debtId && unusedOf(moneyId) > 0; debtId = waiting.at(-1)) {
      pay(moneyId, debtId);
      if (unpaidOf(debtId) === 0) waiting.pop();
    }
  }
  return changes;
}
