import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import icon from '../../assets/icon.png';
import { ScrollAboveKeyboard } from '@/components/ui/Keyboard';
import { Column, Row } from '@/components/ui/Layout';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';
import { colors, radii, sizes, spacing } from '@/theme';

/** The frame of every screen that comes before the tabs. */
export function EntryPage({ title, intro, children }: { title: string; intro: string; children?: ReactNode }) {
  return (
    <SafeAreaView role="main" style={styles.page}>
      <OfflineBanner />
      <ScrollAboveKeyboard keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
        <Column gap="gutter" style={styles.content}>
          <Row gap="gap">
            <Image source={icon} aria-hidden alt="" style={styles.icon} />
            <Text variant="title" ink="brand">
              Lotkeeper
            </Text>
          </Row>
          <Column gap="tight">
            <Text variant="statistic" role="heading" aria-level={1}>
              {title}
            </Text>
            <Text ink="secondary">{intro}</Text>
          </Column>
          {children}
        </Column>
      </ScrollAboveKeyboard>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  centre: { flexGrow: 1, justifyContent: 'center' },
  content: { width: '100%', maxWidth: sizes.form, alignSelf: 'center', padding: spacing.large },
  icon: { width: sizes.target, height: sizes.target, borderRadius: radii.card },
});
