import type { List } from '@lotkeeper/core';

/** A page as the cache holds it, with when it was loaded by the device's clock. */
export type Dated<Page> = Page & { loadedAt: number };

export interface Pages<Page> {
  pages: Dated<Page>[];
  /** When the latest poll began. A page from before that was out of view. */
  polledAt: number;
}

/** The first and last page on show. */
export type PagesInView = [first: number, last: number];

export const identify = (item: object) => ('id' in item ? item.id : 'dealerId' in item ? item.dealerId : item);

/** Whether what followed one page follows the other too. */
export function endAlike(one: List<object> | undefined, other: List<object> | undefined): boolean {
  const [last, otherLast] = [one?.items.at(-1), other?.items.at(-1)];
  return !!last && !!otherLast && identify(last) === identify(otherLast) && !!one?.nextCursor && !!other?.nextCursor;
}

/** An item that moved between two pages' loads shows once, as the newer of them has it. */
export function itemsOf<Item extends object>(pages: Dated<List<Item>>[]): Item[] {
  const oldestFirst = [...pages].sort((one, other) => one.loadedAt - other.loadedAt);
  const newest = new Map(oldestFirst.flatMap(({ items }) => items).map((item) => [identify(item), item]));
  return [...new Set(pages.flatMap(({ items }) => items))].filter((item) => newest.get(identify(item)) === item);
}

/**
 * Loads again the pages on show, and no others, so a poll costs the same however far a list was scrolled. Later pages are
 * kept where they still join on, and the rest are loaded again when they come into view.
 */
export async function reloadInView<Page extends List<object>>(
  held: () => Dated<Page>[],
  [firstInView, last]: PagesInView,
  load: (cursor?: string) => Promise<Dated<Page>>,
  keepLater: boolean,
): Promise<Pages<Page>> {
  const polledAt = Date.now();
  const pages = held().slice(0, Math.max(0, Math.min(firstInView, held().length - 1)));
  const end = Math.min(last + 1, held().length);
  do pages.push(await load(pages.at(-1)?.nextCursor ?? undefined));
  while (pages.length < end && pages.at(-1)?.nextCursor);

  const joinsOn = keepLater && endAlike(pages.at(-1), held()[pages.length - 1]);
  return { pages: joinsOn ? [...pages, ...held().slice(pages.length)] : pages, polledAt };
}
