import { FlashList, type FlashListProps } from '@shopify/flash-list';

/** FlashList finds out for itself how many rows to draw at first. */
export function LongList<Item>({
  initialNumToRender: _,
  ...props
}: FlashListProps<Item> & { initialNumToRender: number }) {
  return <FlashList {...props} />;
}
