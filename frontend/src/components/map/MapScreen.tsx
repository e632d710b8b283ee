import type { LotMap } from '@lotkeeper/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Remote } from '@/api/queries';
import { spacing } from '@/theme';
import { Column } from '@/components/ui/Layout';
import { NotLoaded } from '@/components/ui/Loaded';
import { FixedScreen, page, type ScreenProps } from '@/components/ui/Screen';
import { LotGrid, type LotGridProps } from './LotGrid';

interface MapScreenProps extends Omit<ScreenProps, 'source'>, Pick<LotGridProps, 'withGaps' | 'onPress'> {
  lotId: string;
  source: Remote<LotMap>;
  /** Stays in place above the grid. */
  children: ReactNode;
}

export function MapScreen({ lotId, source, withGaps, onPress, children, ...header }: MapScreenProps) {
  return (
    <FixedScreen {...header} source={source}>
      <Column gap="small" style={[page.width, page.padding, styles.controls]}>
        {children}
      </Column>
      <LotGrid key={lotId} map={source.data} withGaps={withGaps} onPress={onPress}>
        <View style={[page.width, page.padding]}>
          <NotLoaded source={source} />
        </View>
      </LotGrid>
    </FixedScreen>
  );
}

const styles = StyleSheet.create({ controls: { paddingBottom: spacing.small } });
