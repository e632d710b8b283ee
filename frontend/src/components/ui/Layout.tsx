import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@/theme';
import { styleEach } from './styleEach';

interface BoxProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  ref?: Ref<View>;
}

const gaps = styleEach({ ...spacing, none: 0 }, (gap) => ({ gap }));

export function Column({ gap = 'gap', grow, style, ...props }: BoxProps) {
  return <View {...props} style={[gaps[gap], grow && layout.grow, style]} />;
}

export function Row({ gap = 'small', grow, style, ...props }: BoxProps) {
  return <View {...props} style={[layout.row, gaps[gap], grow && layout.grow, style]} />;
}

export const layout = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  top: { alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  /** For a row of text buttons, whose thumb-sized targets already hold the space around them. */
  snug: { marginVertical: -10 },
  /** Without the browser's focus ring, for what shows its focus in another way. */
  unringed: { outlineStyle: 'solid', outlineWidth: 0 },
  centredText: { textAlign: 'center' },
  rightText: { textAlign: 'right' },
});
