// What can be answered from the lists already loaded, at once or with no signal.
import { exactLabelTest, feeAt, matchesSearch, stayOf, type Assignment, type List } from '@lotkeeper/core';
import { serverNow } from '@/services/serverClock';
import { identify, type Dated, type Pages } from './pages';
import { queryClient } from './queryClient';

export type Filters = Record<string, string | undefined>;
type Fields = Record<string, unknown>;

interface HeldList<Page> {
  filters: Filters;
  pages: Dated<Page>[];
}

/** Newest first. */
function heldLists<Page extends List<object>>(url: string): HeldList<Page>[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [url] })
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .flatMap(({ queryKey: [, filters], state: { data, dataUpdatedAt } }) => {
      const whole = Array.isArray(data) && [{ items: data, nextCursor: null, loadedAt: dataUpdatedAt }];
      const pages = whole || (data as Partial<Pages<Page>> | undefined)?.pages;
      return pages ? [{ filters, pages } as HeldList<Page>] : [];
    });
}

/** The newest copy of an item in any list that was loaded from `url`, and when that was. */
export function findHeld<Item extends object>(url: string, matches: (item: Item) => boolean) {
  return heldLists<List<Item>>(url)
    .flatMap(({ pages }) => pages)
    .flatMap(({ items, loadedAt }) => items.filter(matches).map((data) => ({ data, dataUpdatedAt: loadedAt })))
    .sort((one, other) => other.dataUpdatedAt - one.dataUpdatedAt)[0];
}

/** A stay as the server's filters and sorts see it now. */
function stayFields(stay: Assignment): Fields {
  const { phase, amountCents, next } = feeAt(stayOf(stay), serverNow());
  const status = stay.voidedAt ? 'void' : stay.endedAt ? 'ended' : 'active';
  const order = { fee: -amountCents, longest: Date.parse(stay.startedAt), next: next?.afterMs ?? Number.MAX_VALUE };
  return { ...stay.vehicle, ...stay, phase, status, order };
}

const SEARCHED = 'spaceLabel lotName dealerName displayName name year make model vin stockNumber description'.split(
  ' ',
);

function passes(fields: Fields, { q, sort: _sort, ...wanted }: Filters, passed: Filters): boolean {
  const equal = Object.entries(wanted).every(([name, value]) =>
    [undefined, passed[name], fields[name]].includes(value),
  );
  return (
    equal &&
    (!q ||
      matchesSearch(
        q,
        SEARCHED.map((name) => fields[name] as string | undefined),
      ))
  );
}

/** In a search, parked cars first and then an exact label. After that, the chosen order. */
function rank({ endedAt, spaceLabel, order }: Fields, { q, sort = '' }: Filters): number[] {
  const chosen = (order as Record<string, number> | undefined)?.[sort] ?? 0;
  return q ? [endedAt ? 1 : 0, exactLabelTest(q)(spaceLabel as string | null) ? 0 : 1, chosen] : [chosen];
}

/** The items of `url` that are held and pass the filters, dated by the oldest list that was read. */
export function searchHeld<Item extends object>(url: string, wanted: Filters) {
  const seen = new Set<unknown>();
  const found: { item: Item; rank: number[] }[] = [];
  let loadedAt: number | undefined;

  for (const { filters, pages } of heldLists<List<Item>>(url)) {
    const narrower = Object.keys(filters).filter(
      (name) => name !== 'sort' && filters[name] && filters[name] !== wanted[name],
    );
    // A list of another lot, dealer or status has nothing to add.
    if (narrower.some((name) => wanted[name])) continue;
    for (const page of pages) {
      loadedAt ??= page.loadedAt;
      for (const item of page.items.filter((held) => !seen.has(identify(held)))) {
        seen.add(identify(item));
        const fields = url === '/assignments' ? stayFields(item as Assignment) : (item as Fields);
        if (!passes(fields, wanted, { ...filters, phase: undefined })) continue;
        found.push({ item, rank: rank(fields, wanted) });
        loadedAt = Math.min(loadedAt, page.loadedAt);
      }
    }
    // This list had them all, so what only an older one has is gone.
    if (narrower.length === 0 && pages.at(-1)?.nextCursor === null) break;
  }

  found.sort((one, other) => one.rank.map((value, place) => value - (other.rank[place] ?? 0)).find(Boolean) ?? 0);
  return loadedAt === undefined ? undefined : { items: found.map(({ item }) => item), loadedAt };
}
