import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { onTick, tickNow } from '@/services/ticker';

/** `onTick`, for only as long as this screen is on show. `useIsFocused` would redraw every clock as it is left. */
export function useScreenTicker() {
  const navigation = useNavigation();
  return useCallback(
    (listener: () => void) => {
      let stop = navigation.isFocused() ? onTick(listener) : undefined;
      const offBlur = navigation.addListener('blur', () => stop?.());
      const offFocus = navigation.addListener('focus', () => {
        listener();
        stop = onTick(listener);
      });
      return () => [stop, offBlur, offFocus].forEach((off) => off?.());
    },
    [navigation],
  );
}

/** A value that follows the server's clock. The component is redrawn only when the value, or a field of it, changes. */
export function useTick<Value>(valueAt: (nowMs: number) => Value): Value {
  const steadyValueAt = useShallow(valueAt);
  return useSyncExternalStore(useScreenTicker(), () => steadyValueAt(tickNow()));
}
