import type { ReadingDb } from '../../db/database';
import { isAnyOf } from '../../db/many-rows';

const peopleWithMail = (db: ReadingDb, orgId: string) =>
  db
    .selectFrom('members')
    .select(['dealerId', 'email'])
    .where('orgId', '=', orgId)
    .where((eb) => eb.and({ active: true, accepted: true, mailOn: true }))
    .orderBy('email');

export async function staffAddresses(db: ReadingDb, orgId: string): Promise<string[]> {
  const staff = await peopleWithMail(db, orgId).where('role', '!=', 'dealer').execute();
  return staff.map(({ email }) => email);
}

/** Where dealers' mail goes: a dealer's own address first, then its people's. A dealer with none is absent. */
export async function dealerAddresses(
  db: ReadingDb,
  orgId: string,
  dealerIds?: readonly string[],
): Promise<Map<string, string[]>> {
  const own = await db
    .selectFrom('dealers')
    .select(['id as dealerId', 'email'])
    .where('orgId', '=', orgId)
    .$if(!!dealerIds, (query) => query.where(isAnyOf('id', dealerIds ?? [])))
    .orderBy('id')
    .execute();
  const people = await peopleWithMail(db, orgId)
    .$if(!!dealerIds, (query) => query.where(isAnyOf('dealerId', dealerIds ?? [])))
    .execute();

  const byDealer = new Map<string, string[]>();
  for (const { dealerId, email } of [...own, ...people]) {
    if (dealerId && email) byDealer.set(dealerId, [...new Set(byDealer.get(dealerId)).add(email)]);
  }
  return byDealer;
}
