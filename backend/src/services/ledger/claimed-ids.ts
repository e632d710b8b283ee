import { digest } from '../secrets';
import type { Transaction } from '../context';
import { ruleRefuses } from '../refusals';

/** Claims a client's id for one body. False means that this very body was recorded before, and must not be again. */
export async function claimId({ db, actor }: Transaction, id: string, body: (string | undefined)[]): Promise<boolean> {
  const bodyHash = digest(JSON.stringify(body));
  const earlier = await db.selectFrom('claimedIds').select('bodyHash').where('id', '=', id).executeTakeFirst();
  if (earlier?.bodyHash === bodyHash) return false;

  const anEntryHasIt = await db.selectFrom('ledgerEntries').select('id').where('id', '=', id).executeTakeFirst();
  const claimed =
    !anEntryHasIt &&
    (await db
      .insertInto('claimedIds')
      .values({ id, orgId: actor.orgId, bodyHash })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst());
  if (claimed) return true;
  throw ruleRefuses('id_reused', 'This was already recorded with other details. Check the history, then start again');
}
