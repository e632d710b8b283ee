import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated } from 'react-native';
import { pulse } from '@/theme';

export function Pulse({ children }: { children: ReactNode }) {
  const [opacity] = useState(() => new Animated.Value(1));
  // A hidden screen loads nothing, so it would pulse for ever.
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const fade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: pulse.fadeMs, useNativeDriver: true });
    const loop = Animated.loop(Animated.sequence([fade(pulse.faintest), fade(1)]));
    loop.start();
    return () => loop.stop();
  }, [opacity, focused]);
  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
