import type { Reader } from '../context';
import { found, ruleRefuses } from '../refusals';

export async function findDealer({ db }: Reader, id: string) {
  const member = db.selectFrom('members').select(['displayName', 'role', 'active']).where('id', '=', id);
  return found(await member.executeTakeFirst(), 'The dealer');
}

/** An invited dealer counts, also before accepting. */
export async function requireActiveDealer(work: Reader, id: string): Promise<void> {
  const { displayName, role, active } = await findDealer(work, id);
  if (role !== 'dealer') throw ruleRefuses('not_a_dealer', `${displayName} is not a Dealer. Choose one`, 'dealerId');
  if (!active) throw ruleRefuses('dealer_inactive', `${displayName} is deactivated. Reactivate them first`, 'dealerId');
}
