import type { LotMap } from '@lotkeeper/core';

/** The next free space in walking order, or '' where the lot is full. */
export function nextFreeSpace({ spaces }: LotMap, afterId?: string): string {
  const later = spaces.slice(spaces.findIndex(({ id }) => id === afterId) + 1);
  return [...later, ...spaces].find(({ id, state }) => state === 'available' && id !== afterId)?.id ?? '';
}
