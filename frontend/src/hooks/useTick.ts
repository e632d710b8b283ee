import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { onTick, tickNow } from '../services/ticker';

const never = () => () => undefined;

/**
 * A value that follows the server's clock. The component is redrawn only when the value, or a field of it,
 * changes, and not at all while its screen is hidden.
 */
export function useTick<Value>(valueAt: (nowMs: number) => Value): Value {
  const steadyValueAt = useShallow(valueAt);
  return useSyncExternalStore(useIsFocused() ? onTick : never, () => steadyValueAt(tickNow()));
}
