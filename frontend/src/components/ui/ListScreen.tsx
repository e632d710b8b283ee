import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Remote } from '@/api/queries';
import { spacing } from '@/theme';
import { Column } from './Layout';
import { NotLoaded } from './Loaded';
import { LongList } from './LongList';
import { FixedScreen, page, useBottomRoom, type ScreenProps } from './Screen';

interface CardListProps<Item> {
  source: Remote & { loadMore?: () => void };
  items: Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty?: ReactNode;
  /** Scrolls with the list, above it. */
  children?: ReactNode;
}

function CardList<Item>({ source, items, keyOf, renderItem, empty, children }: CardListProps<Item>) {
  return (
    <LongList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={[page.width, styles.item]}>{renderItem(item)}</View>}
      ListHeaderComponent={<Column style={[page.width, styles.header, !!children && styles.item]}>{children}</Column>}
      ListEmptyComponent={
        <View style={[page.width, styles.item]}>{items ? empty : <NotLoaded source={source} />}</View>
      }
      contentContainerStyle={useBottomRoom()}
      onEndReached={source.loadMore}
      onEndReachedThreshold={1}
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
