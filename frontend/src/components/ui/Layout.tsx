import type { Ref } from 'react';
import { PixelRatio, Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '@/theme';
import { styleEach } from './styleEach';

interface BoxProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  ref?: Ref<View>;
}

// In a row that wraps, a box would otherwise be as wide as its longest line.
const gaps = styleEach({ ...spacing, none: 0 }, (gap) => ({ gap, maxWidth: '100%' as const }));

export function Column({ gap = 'gap', grow, style, ...props }: BoxProps) {
  return <View {...props} style={[gaps[gap], grow && layout.grow, style]} />;
}

export function Row({ gap = 'small', grow, style, ...props }: BoxProps) {
  return <View {...props} style={[layout.row, gaps[gap], grow && layout.grow, style]} />;
}

/** For a part of a row that wraps: it takes a line of its own where it would get less than `width`, at the user's size of text. */
export function roomFor(width: number): ViewStyle {
  const basis =
    Platform.OS === 'web'
      ? ({ fontSize: 16, flexBasis: `${width / 16}em` } as object)
      : { flexBasis: width * PixelRatio.getFontScale() };
  return { flexGrow: 1, flexShrink: 1, ...basis };
}

/** CSS that a phone does not have, to spread into a style. */
export const inBrowser = (style: object) => Platform.select({ web: style as ViewStyle });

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
