import type { LotMap } from '@lotkeeper/core';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Remote } from '../../api/queries';
import { spacing } from '../../theme';
import { Column } from '../Layout';
import { NotLoaded } from '../Loaded';
import { FixedScreen, page, type ScreenProps } from '../Screen';
import { LotGrid } from './LotGrid';

interface MapScreenProps extends Omit<ScreenProps, 'source'>, Omit<ComponentProps<typeof LotGrid>, 'map'> {
  source: Remote<LotMap>;
  /** Stays in place above the grid. */
  children: ReactNode;
}

export function MapScreen({ source, withGaps, onPress, children, ...header }: MapScreenProps) {
  return (
    <FixedScreen {...header} source={source}>
      <Column gap="small" style={[page.width, page.padding, styles.controls]}>
        {children}
      </Column>
      {source.data ? (
        <LotGrid map={source.data} withGaps={withGaps} onPress={onPress} />
      ) : (
        <View style={[page.width, page.padding]}>
          <NotLoaded source={source} />
        </View>
      )}
    </FixedScreen>
  );
}

const styles = StyleSheet.create({ controls: { paddingBottom: spacing.small } });
