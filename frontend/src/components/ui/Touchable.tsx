import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacities } from '@/theme';
import { styleEach } from './styleEach';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It shows that it was pressed, and that it cannot be. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && faded.pressed, disabled && faded.disabled]}
    />
  );
}

const faded = styleEach(opacities, (opacity) => ({ opacity }));
