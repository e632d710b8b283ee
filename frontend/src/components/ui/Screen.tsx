import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '@/theme';
import { IconButton } from './Button';
import { ScrollAboveKeyboard } from './Keyboard';
import { Column, inBrowser, layout, roomFor, Row } from './Layout';
import { OfflineBanner, type BannerSource } from './OfflineBanner';
import { Text } from './Text';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** At the right of the header. */
  accessory?: ReactNode;
  /** What the screen shows, for the banner that says how old it is and why. */
  source?: BannerSource;
  /** As wide as a table, for office work. */
  wide?: boolean;
  children: ReactNode;
}

function Header({ title, subtitle, accessory, wide }: Omit<ScreenProps, 'children'>) {
  const navigation = useNavigation();
  const isTab = navigation.getState()?.type === 'tab';
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <Row gap="tight" style={[page.width, wide && page.wide, styles.bar, isTab ? styles.tabBar : styles.stackBar]}>
        {!isTab && <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />}
        <Row gap="tight" grow style={layout.wrap}>
          <Column gap="none" style={styles.titles}>
            <Text variant="title" role="heading" aria-level={1} numberOfLines={3}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" ink="secondary" numberOfLines={3}>
                {subtitle}
              </Text>
            )}
          </Column>
          {accessory}
        </Row>
        {isTab && (
          <IconButton
            label="Settings"
            icon="settings-outline"
            ink="secondary"
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </Row>
    </View>
  );
}

/** A header and the offline banner, above content that does its own scrolling. */
export function FixedScreen({ source, children, ...header }: ScreenProps) {
  const focused = useIsFocused();
  return (
    <View role="main" style={[styles.screen, !focused && styles.behind]}>
      <Header {...header} />
      {focused && <OfflineBanner source={source} />}
      {children}
    </View>
  );
}

/** Keeps the last of a page clear of the home bar, and of the tab bar's raised button. */
export const useBottomRoom = () => ({ paddingBottom: useSafeAreaInsets().bottom + 2 * spacing.gutter });

export function Screen({ children, overlay, ...screen }: ScreenProps & { overlay?: ReactNode }) {
  const bottomRoom = useBottomRoom();
  return (
    <View style={layout.grow}>
      <FixedScreen {...screen}>
        <ScrollAboveKeyboard keyboardShouldPersistTaps="handled" tabIndex={0}>
          <Column style={[page.width, screen.wide && page.wide, page.padding, bottomRoom]}>{children}</Column>
        </ScrollAboveKeyboard>
      </FixedScreen>
      {overlay}
    </View>
  );
}

export const page = StyleSheet.create({
  width: { width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
  wide: { maxWidth: sizes.table + 2 * spacing.gutter },
  padding: { padding: spacing.gutter },
});

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  // A browser only stacks the other tabs behind this one, where the keyboard would still reach them.
  behind: { ...inBrowser({ visibility: 'hidden' }) },
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  bar: { minHeight: 64, paddingVertical: spacing.small },
  titles: roomFor(120),
  tabBar: { paddingLeft: spacing.gutter, paddingRight: spacing.tight },
  stackBar: { paddingLeft: spacing.tight, paddingRight: spacing.gutter },
});
