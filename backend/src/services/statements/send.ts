import { isolate } from '@lotkeeper/core';
import type { Transaction } from '../context';
import { mailDealer } from '../mail/queue';
import { ruleRefuses } from '../refusals';
import { statementLetter } from './letters';
import { findStatement } from './list';
import { changedMeanwhile } from './refusals';

export async function sendStatement(work: Transaction, id: string): Promise<{ copies: number }> {
  const statement = await findStatement(work, id);
  if (statement.withdrawnAt)
    throw changedMeanwhile(`Statement ${statement.number} was withdrawn, so it cannot be sent`);
  const copies = await mailDealer(work, statement.dealerId, statementLetter(statement));
  if (copies > 0) return { copies };
  const name = isolate(statement.dealerName);
  throw ruleRefuses('no_address', `${name} has no e-mail address. Add one on the dealer's page, or hand over the PDF`);
}
