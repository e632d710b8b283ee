import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlays } from '@/store/overlays';
import { colors, radii, sizes, spacing, tones } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS: Record<string, [resting: IconName, active: IconName]> = {
  Dashboard: ['speedometer-outline', 'speedometer'],
  Map: ['grid-outline', 'grid'],
  Scan: ['barcode-outline', 'barcode'],
  Requests: ['file-tray-outline', 'file-tray'],
  Vehicles: ['car-outline', 'car'],
  OwnFinance: ['wallet-outline', 'wallet'],
};

/** Along the bottom with Scan raised in the middle, or down the side on a wide screen. */
export function TabBar({ state, descriptors, navigation, insets, side }: BottomTabBarProps & { side: boolean }) {
  const overTabBar = useIsFocused() && !side;
  useEffect(() => void useOverlays.setState({ overTabBar }), [overTabBar]);
  return (
    <View role="tablist" style={side ? styles.sideBar : [styles.bottomBar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const { title = name, tabBarBadge: count } = descriptors[key]?.options ?? {};
        const active = index === state.index;
        const raised = name === 'Scan' && !side;
        const ink = active ? 'brand' : side ? 'grey' : 'secondary';
        const icon = ICONS[name]?.[active ? 1 : 0] ?? 'ellipse';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={active}
            aria-label={count ? `${title}, ${count} waiting` : title}
            onPress={() => navigation.navigate(name)}
            style={side ? [styles.sideTab, active && styles.activeSideTab] : styles.bottomTab}
          >
            <View style={raised && styles.raised}>
              <Icon name={icon} size={raised ? 28 : 24} ink={raised ? 'onBrand' : ink} />
              {!!count && (
                <View style={styles.bubble}>
                  <Text variant="label" ink="onBrand" testID="tab-count" maxFontSizeMultiplier={1}>
                    {Number(count) > 99 ? '99+' : count}
                  </Text>
                </View>
              )}
            </View>
            <Text variant={side ? 'cardTitle' : 'label'} ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bottomBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  bottomTab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingVertical: spacing.small },
  raised: {
    width: 56,
    height: 56,
    marginTop: -32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: colors.brand,
  },
  sideBar: {
    width: 208,
    gap: spacing.tight,
    padding: spacing.gap,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  sideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    minHeight: sizes.control,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.card,
  },
  activeSideTab: { backgroundColor: tones.brand.tint },
  bubble: {
    position: 'absolute',
    top: -6,
    left: 14,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.tight,
    paddingVertical: 1,
    borderRadius: 9,
    backgroundColor: tones.red.text,
  },
});
