import type { ComponentProps } from 'react';
import { Pressable, type GestureResponderEvent, type StyleProp, type ViewStyle } from 'react-native';
import { guardPresses, usePressGuard } from '@/store/pressGuard';
import { opacities } from '@/theme';
import { styleEach } from './styleEach';

interface TouchableProps extends Omit<ComponentProps<typeof Pressable>, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** It ignores presses for a moment after any press, change of screen or reply to a write, and looks no different. */
  guarded?: boolean;
  busy?: boolean;
}

/** Anything that can be tapped. It shows that it was pressed, and that it cannot be. */
export function Touchable({ style, disabled, guarded = false, busy, onPress, ...props }: TouchableProps) {
  const held = usePressGuard(({ up }) => up && guarded);
  function press(event: GestureResponderEvent) {
    if (guarded && usePressGuard.getState().up) return;
    // A chip stays under the finger, so a second tap can land on nothing else.
    if (guarded || props.role !== 'radio') guardPresses();
    onPress?.(event);
  }
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      {...props}
      onPress={press}
      disabled={disabled || busy || held}
      style={({ pressed }) => [style, pressed && faded.pressed, disabled && faded.disabled]}
    />
  );
}

const faded = styleEach(opacities, (opacity) => ({ opacity }));
