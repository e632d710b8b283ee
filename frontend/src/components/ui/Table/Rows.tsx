import type { ReactNode, RefObject } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme';
import { Icon } from '../Icon';
import { inBrowser, layout } from '../Layout';
import { Text, type StyledTextProps } from '../Text';
import { Touchable } from '../Touchable';
import { isWords, type TableColumn, type TableProps } from './columns';

export const ROW_HEIGHT = sizes.target + 1;

interface CellProps<Item> extends ViewProps, Pick<StyledTextProps, 'variant' | 'ink'> {
  column: TableColumn<Item>;
  children: ReactNode;
}

function Cell<Item>({ column: { flex = 1, numeric }, variant, ink, children, ...props }: CellProps<Item>) {
  return (
    <View role="cell" {...props} style={[styles.cell, numeric && styles.numeric, { flex }]}>
      {isWords(children) ? (
        <Text variant={variant} ink={ink} style={[styles.words, numeric && layout.rightText]}>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

export function HeadRow<Item>({ columns }: Pick<TableProps<Item>, 'columns'>) {
  return (
    <View role="row" style={[layout.row, styles.head]}>
      {columns.map((column) => {
        const { title, sort } = column;
        const ink = sort?.order ? 'brand' : 'grey';
        const arrow = sort?.order && (sort.order === 'ascending' ? 'arrow-up' : 'arrow-down');
        return (
          <Cell key={title} role="columnheader" aria-sort={sort?.order} column={column} variant="label" ink={ink}>
            {sort ? (
              <Touchable aria-label={`Sort by ${title}`} onPress={sort.onPress} style={[layout.row, styles.sort]}>
                <Text variant="label" ink={ink} style={layout.shrink}>
                  {title}
                </Text>
                <Icon name={arrow ?? 'swap-vertical'} size={14} ink={ink} />
              </Touchable>
            ) : (
              title
            )}
          </Cell>
        );
      })}
    </View>
  );
}

interface BodyRowProps<Item> extends Pick<TableProps<Item>, 'columns' | 'onOpen' | 'rowTestID'> {
  item: Item;
  index: number;
  /** The one row that Tab stops at. */
  active: boolean;
  onFocus: () => void;
  ref?: RefObject<View | null>;
}

export function BodyRow<Item>({ item, index, active, columns, onOpen, rowTestID, ...props }: BodyRowProps<Item>) {
  const Frame = onOpen ? Touchable : View;
  return (
    <Frame
      {...props}
      {...(onOpen && { onPress: () => onOpen(item) })}
      role="row"
      aria-rowindex={index + 2}
      tabIndex={active ? 0 : -1}
      testID={rowTestID}
      style={[layout.row, styles.row]}
    >
      {columns.map((column, place) => (
        <Cell key={column.title} column={column} variant={place === 0 ? 'strong' : 'body'} ink={column.ink?.(item)}>
          {column.cell(item)}
        </Cell>
      ))}
    </Frame>
  );
}

export function TotalsRow<Item>({ columns }: Pick<TableProps<Item>, 'columns'>) {
  return (
    <View role="row" testID="table-total" style={[layout.row, styles.row, styles.totals]}>
      {columns.map((column, place) => (
        <Cell key={column.title} column={column} variant="strong">
          {column.total ?? (place === 0 ? 'Total' : '')}
        </Cell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    minHeight: sizes.target,
    paddingHorizontal: spacing.small,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.inset,
    ...inBrowser({ position: 'sticky', top: 0, zIndex: 1 }),
  },
  row: {
    minHeight: ROW_HEIGHT,
    paddingHorizontal: spacing.small,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    outlineColor: colors.brand,
    outlineOffset: -2,
    // A row that takes the focus stays clear of the headings.
    ...inBrowser({ scrollMarginTop: ROW_HEIGHT }),
  },
  totals: { borderTopColor: colors.outline },
  cell: { alignItems: 'flex-start', paddingHorizontal: spacing.small },
  numeric: { alignItems: 'flex-end' },
  words: { maxWidth: '100%', paddingVertical: spacing.small },
  sort: { minHeight: sizes.target, maxWidth: '100%', gap: spacing.tight },
});
