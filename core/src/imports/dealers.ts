import { LIMITS } from '../limits';
import { searchKey } from '../search';
import type { ImportChoices, ImportDealer, ImportSite } from './site';

/**
 * Says whom a name means: the user's choice, else the dealer of that name, else whom an earlier file meant by it, so
 * that a dealer who was renamed is not made again. Every spelling of a name gives the very same object.
 */
export function dealerDirectory(site: ImportSite, choices: ImportChoices) {
  const byId = new Map(site.dealers.map((dealer) => [dealer.id, dealer]));
  const meanings = [
    ...new Map(site.stays.flatMap(({ imported }) => (imported ? [[imported.dealerName, imported.dealerId]] : []))),
    ...site.dealers.map(({ name, id }) => [name, id] as const),
    ...Object.entries(choices.dealers),
  ];
  const byName = new Map(meanings.map(([name, id]) => [searchKey(name), byId.get(id)]));
  const forWholeFile = choices.dealerId === undefined ? undefined : byId.get(choices.dealerId);

  return {
    named: (name: string) => byName.get(searchKey(name)),

    /** An unknown name gives a new dealer. Null for what cannot be a name. */
    ofRow(name: string): ImportDealer | null {
      if (forWholeFile) return forWholeFile;
      const key = name.length > LIMITS.nameLength ? '' : searchKey(name);
      if (key === '') return null;
      const dealer = byName.get(key) ?? { id: null, name, active: true, terms: null, openingCents: null };
      byName.set(key, dealer);
      return dealer;
    },
  };
}
