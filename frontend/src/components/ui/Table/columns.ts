import type { ReactElement, ReactNode } from 'react';
import type { Ink } from '@/theme';

export interface TableColumn<Item> {
  title: string;
  /** Words, or a part such as a badge. A phone's card leaves out what is empty. */
  cell: (item: Item) => ReactNode;
  /** Its share of the width, 1 by default. */
  flex?: number;
  /** Figures are set at the right. */
  numeric?: boolean;
  ink?: (item: Item) => Ink | undefined;
  /** Its part of the last row. */
  total?: string;
  /** Makes the heading a button. The order is the caller's to change. */
  sort?: { order: 'ascending' | 'descending' | undefined; onPress: () => void };
}

export interface TableProps<Item> {
  /** What the rows are, for a screen reader. */
  label: string;
  /** The first one names a row. */
  columns: TableColumn<Item>[];
  items: Item[];
  keyOf: (item: Item) => string;
  /** A tap on a row, or Enter. */
  onOpen?: (item: Item) => void;
  /** A row on a phone, in place of a card with a line for each column. */
  card?: (item: Item) => ReactElement;
  rowTestID?: string;
}

export const isWords = (cell: ReactNode) => typeof cell === 'string' || typeof cell === 'number';
