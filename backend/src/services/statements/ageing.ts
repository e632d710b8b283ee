import { ageDebt, toCents, toDecimal, unpaidOf, type Ageing } from '@lotkeeper/core';
import { dateAt } from '../calendar';
import { dealerScope, type Reader } from '../context';
import { debtsOf } from './debts';

const WORST_FIRST = ['overdueOver60', 'overdue31to60', 'overdue1to30', 'notDue', 'notBilled'] as const;

function worstFirst(a: Ageing, b: Ageing): number {
  const age = WORST_FIRST.find((part) => a[part] !== b[part]);
  return age ? toCents(b[age]) - toCents(a[age]) : a.dealerName.localeCompare(b.dealerName, 'en');
}

/** What each dealer owes, by how long it has been due. */
export async function ageingOf(work: Reader, askedDealerId?: string): Promise<Ageing[]> {
  const { db, actor, nowMs } = work;
  const dealerId = dealerScope(work, askedDealerId);
  const everyone = db.selectFrom('dealers').select(['id', 'name']).where('orgId', '=', actor.orgId);
  const dealers = await (dealerId ? everyone.where('id', '=', dealerId) : everyone).execute();
  const debtOf = await debtsOf(
    work,
    dealers.map(({ id }) => id),
  );
  const today = dateAt(nowMs, actor.timeZone);

  return dealers
    .map(({ id, name }): Ageing => {
      const debt = debtOf(id);
      const parts = ageDebt(debt, today);
      const billedCents = debt.outstandingCents - parts.notBilled;
      const [last] = debt.statements;
      return {
        dealerId: id,
        dealerName: name,
        outstanding: toDecimal(debt.outstandingCents),
        notBilled: toDecimal(parts.notBilled),
        notDue: toDecimal(parts.notDue),
        overdue1to30: toDecimal(parts.overdue1to30),
        overdue31to60: toDecimal(parts.overdue31to60),
        overdueOver60: toDecimal(parts.overdueOver60),
        billed: toDecimal(billedCents),
        overdue: toDecimal(billedCents - parts.notDue),
        lastStatement: last ? { id: last.id, number: last.number, unpaid: toDecimal(unpaidOf(last, debt)) } : null,
      };
    })
    .sort(worstFirst);
}
