import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsDesk } from '@/hooks/useIsDesk';
import { spacing } from '@/theme';
import { Column } from '../Layout';
import { ListScreen, NoRows, type ListSource } from '../ListScreen';
import { FixedScreen, page, useBottomRoom, type ScreenProps } from '../Screen';
import { RowCard, TotalsCard } from './Cards';
import type { TableProps } from './columns';
import { Grid } from './Grid';
import { BLOCK_ROWS, useRowWindow } from './useRowWindow';

/** The table is drawn again each time that the page has moved this far. */
const SCROLL_STEP = 100;

interface Surroundings {
  /** Where the rows come from. A paged list is loaded as it is scrolled. */
  source?: ListSource;
  empty?: ReactNode;
  /** Scrolls with the table, above it. */
  children?: ReactNode;
}

function DeskPage<Item>(props: Surroundings & { table: TableProps<Item>; loaded: boolean }) {
  const { table, loaded, source, empty, children } = props;
  const count = table.items.length;
  const [scrolled, setScrolled] = useState(0);
  const [above, setAbove] = useState(0);
  const top = scrolled - above;
  const bottom = top + useWindowDimensions().height;
  const window = useRowWindow(count, top, bottom);

  const first = window.blockAt(top) * BLOCK_ROWS;
  const last = Math.min(count, (window.blockAt(bottom) + 1) * BLOCK_ROWS) - 1;
  const tellSource = useEffectEvent(() => {
    source?.noteInView?.({ first, last, count });
    if (count > 0 && last + 2 * BLOCK_ROWS > count) source?.loadMore?.();
  });
  useEffect(() => tellSource(), [first, last, count]);

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => setScrolled(Math.round(nativeEvent.contentOffset.y / SCROLL_STEP) * SCROLL_STEP)}
    >
      <View style={[page.width, page.wide, page.padding, useBottomRoom()]}>
        <Column style={!!children && styles.above} onLayout={({ nativeEvent }) => setAbove(nativeEvent.layout.height)}>
          {children}
        </Column>
        {count > 0 ? <Grid table={table} window={window} /> : <NoRows {...{ loaded, source, empty }} />}
      </View>
    </ScrollView>
  );
}

type TableScreenProps<Item> = Surroundings &
  Pick<ScreenProps, 'title' | 'subtitle' | 'accessory'> &
  Omit<TableProps<Item>, 'items' | 'label'> & {
    /** Undefined while they load. */
    items: Item[] | undefined;
  };

/** A screen that ends in a table of any length: cards on a phone, ruled rows at a desk. */
export function TableScreen<Item>(props: TableScreenProps<Item>) {
  const { title, subtitle, accessory, source, empty, children, items, ...table } = props;
  const header = { title, subtitle, accessory, source };
  if (useIsDesk()) {
    return (
      <FixedScreen wide {...header}>
        <DeskPage table={{ ...table, label: title, items: items ?? [] }} loaded={!!items} source={source} empty={empty}>
          {children}
        </DeskPage>
      </FixedScreen>
    );
  }
  return (
    <ListScreen
      {...header}
      items={items}
      keyOf={table.keyOf}
      renderItem={(item) => <RowCard item={item} table={table} />}
      empty={empty}
      footer={!!items?.length && <TotalsCard columns={table.columns} />}
    >
      {children}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ above: { paddingBottom: spacing.gap } });
