import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { pulse } from '@/theme';

/** In CSS, because `Animated` draws each frame in script here, and slows the very load that it stands in for. */
export const Pulse = ({ children }: { children: ReactNode }) => <View style={styles.pulse}>{children}</View>;

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ to: { opacity: pulse.faintest } }],
    animationDuration: `${pulse.fadeMs}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
