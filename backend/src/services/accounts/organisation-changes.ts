import type { Organisation, organisationChangeInput } from '@lotkeeper/core';
import type * as z from 'zod';
import type { Transaction } from '../context';
import { requireExpected } from '../expected';
import { organisationOf } from '../organisation';

export async function changeOrganisation(
  work: Transaction,
  { expected, ...change }: z.output<typeof organisationChangeInput>,
): Promise<Organisation> {
  const before = await organisationOf(work);
  requireExpected(expected, before);
  const { currency = before.currency } = change;
  await work.db
    .updateTable('organisations')
    .set({ ...change, currency })
    .where('id', '=', before.id)
    .execute();
  return organisationOf(work);
}
