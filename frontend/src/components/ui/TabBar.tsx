import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useOverlays } from '@/store/overlays';
import { colors, spacing, tones } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FILLED: Partial<Record<IconName, IconName>> = {
  'speedometer-outline': 'speedometer',
  'grid-outline': 'grid',
  'barcode-outline': 'barcode',
  'file-tray-outline': 'file-tray',
  'car-outline': 'car',
  'wallet-outline': 'wallet',
};

export function CountBubble({ count, style }: { count: number; style?: ViewStyle }) {
  return (
    <View style={[styles.bubble, style]}>
      <Text variant="label" ink="onBrand" testID="tab-count" maxFontSizeMultiplier={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

interface TabBarProps extends BottomTabBarProps {
  tabs: { name: string; label: string; icon: IconName; count: number }[];
}

/** Along the bottom, with Scan raised in the middle. A desk has a menu in its place. */
export function TabBar({ state, navigation, insets, tabs }: TabBarProps) {
  const desk = useIsDesk();
  const overTabBar = useIsFocused() && !desk;
  useEffect(() => void useOverlays.setState({ overTabBar }), [overTabBar]);
  if (desk) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, label, icon, count }, index) => {
        const active = index === state.index;
        const raised = name === 'Scan';
        const ink = active ? 'brand' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={active}
            aria-label={count ? `${label}, ${count} waiting` : label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={raised && styles.raised}>
              <Icon name={(active && FILLED[icon]) || icon} size={raised ? 28 : 24} ink={raised ? 'onBrand' : ink} />
              {count > 0 && <CountBubble count={count} style={styles.onIcon} />}
            </View>
            <Text variant="label" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingVertical: spacing.small },
  raised: {
    width: 56,
    height: 56,
    marginTop: -32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: colors.brand,
  },
  bubble: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.tight,
    paddingVertical: 1,
    borderRadius: 9,
    backgroundColor: tones.red.text,
  },
  onIcon: { position: 'absolute', top: -6, left: 14 },
});
