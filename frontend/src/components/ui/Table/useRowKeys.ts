import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

const PAGE_ROWS = 10;
const STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowUp: -1,
  PageDown: PAGE_ROWS,
  PageUp: -PAGE_ROWS,
  End: Infinity,
  Home: -Infinity,
};

/** A table is one stop for Tab, and the arrow keys move among its rows. Only a browser sends keys. */
export function useRowKeys(count: number) {
  const [chosen, setActive] = useState(0);
  const active = Math.min(chosen, count - 1);
  const activeRow = useRef<View & HTMLElement>(null);
  const movedByKey = useRef(false);

  useEffect(() => {
    if (!movedByKey.current) return;
    movedByKey.current = false;
    activeRow.current?.focus({ preventScroll: true });
    activeRow.current?.scrollIntoView({ block: 'nearest' });
  }, [active]);

  function onKeyDown(event: KeyboardEvent) {
    const step = STEPS[event.key];
    if (!step || event.target instanceof HTMLInputElement) return;
    event.preventDefault();
    const next = Math.max(0, Math.min(count - 1, active + step));
    movedByKey.current = next !== active;
    setActive(next);
  }

  return { active, setActive, activeRow, keys: { onKeyDown } as object };
}
