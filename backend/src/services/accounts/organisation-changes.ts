import type { Organisation, organisationChangeInput } from '@lotkeeper/core';
import type * as z from 'zod';
import type { Reader, Transaction } from '../context';
import { requireExpected } from '../expected';
import { organisationOf } from '../organisation';
import { ruleRefuses } from '../refusals';

const hasStatements = async ({ db }: Reader) =>
  !!(await db.selectFrom('statements').select('id').limit(1).executeTakeFirst());

export async function changeOrganisation(
  work: Transaction,
  { expected, ...change }: z.output<typeof organisationChangeInput>,
): Promise<Organisation> {
  const before = await organisationOf(work);
  requireExpected(expected, before);
  const { currency = before.currency } = change;
  if (currency !== before.currency && (await hasStatements(work))) {
    const message = `Statements were issued in ${before.currency}, so the currency can no longer be changed`;
    throw ruleRefuses('already_closed', message, 'currency');
  }
  await work.db
    .updateTable('organisations')
    .set({ ...change, currency })
    .where('id', '=', before.id)
    .execute();
  return organisationOf(work);
}
