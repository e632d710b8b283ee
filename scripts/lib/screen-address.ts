const OF_AN_ENDED_STAY = ['Assignment', 'Reopen'];

/** Fills a screen's path. `ids` go by the word before the parameter, and `ended` is a stay that has ended. */
export function screenAddress(name: string, path: string, ids: Record<string, string>): string {
  const idOf = (resource: string) => ids[OF_AN_ENDED_STAY.includes(name) ? 'ended' : resource];
  return path.replace(/([\w-]+)\/:\w+/, (_, resource: string) => `${resource}/${idOf(resource)}`);
}
