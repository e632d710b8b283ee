import type { Organisation } from '@lotkeeper/core';
import type { Selectable } from 'kysely';
import type { Tables } from '../db/tables';
import type { Reader } from './context';

export function toOrganisation(row: Selectable<Tables['organisations']>): Organisation {
  const { id, name, currency, timeZone, paymentDays, details } = row;
  return { id, name, currency, timeZone: timeZone ?? 'UTC', timeZoneChosen: timeZone !== null, paymentDays, details };
}

export async function organisationOf({ db, actor }: Reader): Promise<Organisation> {
  const own = db.selectFrom('organisations').selectAll().where('id', '=', actor.orgId);
  return toOrganisation(await own.executeTakeFirstOrThrow());
}
