import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Paging, Remote } from '@/api/queries';
import { spacing } from '@/theme';
import { Column } from './Layout';
import { LoadingBlocks, NotLoaded } from './Loaded';
import { LongList } from './LongList';
import { FixedScreen, page, useBottomRoom, type ScreenProps } from './Screen';

export type ListSource = Remote & Partial<Paging>;

interface CardListProps<Item> {
  source?: ListSource;
  items: Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Where what is above the list leaves room for few. The rest follow in the next frames. */
  rowsAtFirst?: number;
  empty?: ReactNode;
  /** Scrolls with the list, above it. */
  children?: ReactNode;
  footer?: ReactNode;
}

export function NoRows({ loaded, source, empty }: { loaded: boolean; source?: Remote; empty?: ReactNode }) {
  if (loaded) return empty;
  return source ? <NotLoaded source={source} /> : <LoadingBlocks />;
}

/** Tells the source which rows are on show. A list refuses a new listener once it has one. */
function useViewListener(source: ListSource | undefined, count: number) {
  const latest = useRef({ source, count });
  useEffect(() => void (latest.current = { source, count }));
  return useCallback(({ viewableItems }: { viewableItems: { index: number | null }[] }) => {
    const rows = viewableItems.flatMap(({ index }) => index ?? []);
    if (rows.length === 0) return;
    const view = { first: Math.min(...rows), last: Math.max(...rows), count: latest.current.count };
    latest.current.source?.noteInView?.(view);
  }, []);
}

function CardList<Item>({
  source,
  items,
  keyOf,
  renderItem,
  rowsAtFirst = 6,
  empty,
  children,
  footer,
}: CardListProps<Item>) {
  const onView = useViewListener(source, items?.length ?? 0);
  return (
    <LongList
      data={items}
      initialNumToRender={rowsAtFirst}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={[page.width, styles.item]}>{renderItem(item)}</View>}
      ListHeaderComponent={<Column style={[page.width, styles.header, !!children && styles.item]}>{children}</Column>}
      ListEmptyComponent={
        <View style={[page.width, styles.item]}>
          <NoRows loaded={!!items} source={source} empty={empty} />
        </View>
      }
      ListFooterComponent={footer ? <Column style={[page.width, styles.item]}>{footer}</Column> : null}
      contentContainerStyle={useBottomRoom()}
      // A list that is still loading is at its end too.
      onEndReached={items && source?.loadMore}
      onEndReachedThreshold={1}
      onViewableItemsChanged={onView}
      // At the top, what is above the list can fill the screen, with no row in view.
      onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y <= 0 && onView({ viewableItems: [{ index: 0 }] })}
      // These lists are re-sorted as fees step, and holding on to a row would drag the page along with it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

type ListScreenProps<Item> = CardListProps<Item> & Pick<ScreenProps, 'title' | 'subtitle' | 'accessory'>;

export function ListScreen<Item>({ title, subtitle, accessory, ...list }: ListScreenProps<Item>) {
  return (
    <FixedScreen title={title} subtitle={subtitle} accessory={accessory} source={list.source}>
      <CardList {...list} />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.gutter },
  item: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});
