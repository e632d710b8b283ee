import { FlatList, type FlatListProps } from 'react-native';

/** FlashList reuses rows out of order, and a browser's keyboard and screen reader follow the order of the page. */
export function LongList<Item>(props: FlatListProps<Item>) {
  return <FlatList initialNumToRender={6} windowSize={3} {...props} maintainVisibleContentPosition={undefined} />;
}
