import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps } from 'react';
import { View } from 'react-native';
import { inks, type Ink } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

// Else each icon on the first screen is drawn empty, and again once the font is there. They ask anew if this fails.
Ionicons.loadFont().catch(() => undefined);

/** Always beside a word or inside a labelled control, so screen readers skip it. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  ink = 'secondary',
}: {
  name: IconName;
  size?: number;
  ink?: Ink;
}) {
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={inks[ink]} />
    </View>
  );
});
