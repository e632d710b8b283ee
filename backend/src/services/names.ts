import { isolate, searchKey } from '@lotkeeper/core';
import { ruleRefuses } from './refusals';

export const nameTaken = (kind: string, name: string) =>
  ruleRefuses('name_taken', `There is already ${kind} named ${isolate(name)}. Choose another name`, 'name');

/** The other record, if any, that search could not tell from one with this name. */
export function namesake<Named extends { id: string; name: string }>(records: Named[], name: string, ownId?: string) {
  const key = searchKey(name);
  return records.find((other) => other.id !== ownId && searchKey(other.name) === key);
}
