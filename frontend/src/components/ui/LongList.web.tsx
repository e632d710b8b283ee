import { FlatList, InteractionManager, type FlatListProps } from 'react-native';

// Without a deadline, FlatList draws more rows only when the browser is idle, which a busy one may never be.
InteractionManager.setDeadline(16);

/** FlashList reuses rows out of order, and a browser's keyboard and screen reader follow the order of the page. */
export function LongList<Item>(props: FlatListProps<Item>) {
  return <FlatList windowSize={3} {...props} maintainVisibleContentPosition={undefined} />;
}
