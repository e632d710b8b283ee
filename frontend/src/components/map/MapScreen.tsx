import type { LotMap } from '@lotkeeper/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Remote } from '@/api/queries';
import { IconButton } from '@/components/ui/Button';
import { Column, layout } from '@/components/ui/Layout';
import { NotLoaded } from '@/components/ui/Loaded';
import { FixedScreen, page, type ScreenProps } from '@/components/ui/Screen';
import { spacing } from '@/theme';
import { lookOfState } from './cellLooks';
import { fitsIn, type Cell, type Room } from './gridGeometry';
import { LotGrid, type LotGridProps } from './LotGrid';
import { WholeLot } from './WholeLot';

interface MapScreenProps
  extends Omit<ScreenProps, 'source'>, Pick<LotGridProps, 'withGaps' | 'isHeld' | 'onPress' | 'centre'> {
  lotId: string;
  source: Remote<LotMap>;
  lookOf?: LotGridProps['lookOf'];
  /** A new one goes back to `centre`, also where that is the same cell. */
  centreRequest?: object;
  /** Takes the grid's place. */
  instead?: ReactNode;
  /** Stays in place above the grid. */
  children: ReactNode;
}

export function MapScreen(props: MapScreenProps) {
  const {
    lotId,
    source,
    lookOf = lookOfState,
    centre,
    centreRequest,
    withGaps,
    isHeld,
    onPress,
    instead,
    children,
    ...header
  } = props;
  const { width, height } = useWindowDimensions();
  // A guess until it is measured, so that the first frame has the grid.
  const [room = { width, height: height * 0.6 }, setRoom] = useState<Room>();
  const [requests, setRequests] = useState({ latest: centreRequest, count: 0 });
  if (centreRequest && centreRequest !== requests.latest)
    setRequests({ latest: centreRequest, count: requests.count + 1 });
  // A zoom holds only until a lot or a space is asked for.
  const asked = `${lotId} ${centre?.row} ${centre?.col} ${requests.count}`;
  const [zoom, setZoom] = useState<{ asked: string; to: Cell | 'whole' | undefined }>();
  const shown = zoom?.asked === asked ? zoom.to : centre;
  const zoomTo = (to: typeof shown) => setZoom({ asked, to });
  const map = source.data;

  const fitControl = map && !instead && (shown === 'whole' || !fitsIn(room, map.lot)) && (
    <IconButton
      label={shown === 'whole' ? 'Zoom in' : 'Show the whole lot'}
      icon={shown === 'whole' ? 'expand-outline' : 'contract-outline'}
      onPress={() => zoomTo(shown === 'whole' ? centre : 'whole')}
    />
  );

  function grid() {
    if (!map)
      return (
        <View style={[page.width, page.padding]}>
          <NotLoaded source={source} />
        </View>
      );
    if (shown === 'whole') return <WholeLot map={map} room={room} lookOf={lookOf} onZoom={zoomTo} />;
    return (
      <LotGrid
        key={asked}
        map={map}
        room={room}
        centre={shown}
        lookOf={lookOf}
        withGaps={withGaps}
        isHeld={isHeld}
        onPress={onPress}
      />
    );
  }

  return (
    <FixedScreen
      {...header}
      source={source}
      accessory={
        <>
          {fitControl}
          {header.accessory}
        </>
      }
    >
      <Column gap="small" style={[page.width, page.padding, styles.controls]}>
        {children}
      </Column>
      {/* A hidden screen measures as nothing, which must not lose the place it was scrolled to. */}
      <View
        style={layout.grow}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setRoom(nativeEvent.layout)}
      >
        {instead || grid()}
      </View>
    </FixedScreen>
  );
}

const styles = StyleSheet.create({ controls: { paddingTop: spacing.gap, paddingBottom: spacing.tight } });
