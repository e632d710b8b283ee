import { memo, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/theme';
import type { TableProps } from './columns';
import { BodyRow, HeadRow, TotalsRow } from './Rows';
import { useRowKeys } from './useRowKeys';
import { BLOCK_ROWS, type RowWindow } from './useRowWindow';

interface BlockProps<Item> {
  table: TableProps<Item>;
  block: number;
  /** The active row, where it is in this block. */
  active: number | undefined;
  activeRow: RefObject<View | null>;
  setActive: (index: number) => void;
  onHeight: RowWindow['noteHeight'] | undefined;
}

function RowBlock<Item>({ table, block, active, activeRow, setActive, onHeight }: BlockProps<Item>) {
  const { items, keyOf, columns, onOpen, rowTestID } = table;
  const start = block * BLOCK_ROWS;
  return (
    <View role="rowgroup" onLayout={onHeight && (({ nativeEvent }) => onHeight(block, nativeEvent.layout.height))}>
      {items.slice(start, start + BLOCK_ROWS).map((item, place) => {
        const index = start + place;
        return (
          <BodyRow
            key={keyOf(item)}
            {...{ item, index, columns, onOpen, rowTestID }}
            active={index === active}
            ref={index === active ? activeRow : undefined}
            onFocus={() => setActive(index)}
          />
        );
      })}
    </View>
  );
}

const Block = memo(RowBlock) as typeof RowBlock;

/** The ruled table. Given a window, it draws only the blocks in that and the one with the focus, and leaves room for the rest. */
export function Grid<Item>({ table, window }: { table: TableProps<Item>; window?: RowWindow }) {
  const { label, columns, items } = table;
  const { active, keys, ...focus } = useRowKeys(items.length);
  const hasTotals = columns.some(({ total }) => total);

  const parts = [];
  let room = 0;
  for (let block = 0; block * BLOCK_ROWS < items.length; block++) {
    const hasFocus = block === Math.floor(active / BLOCK_ROWS);
    if (window && !hasFocus && (block < window.first || block > window.last)) {
      room += window.heightOf(block);
      continue;
    }
    if (room > 0) parts.push(<View key={`before ${block}`} style={{ height: room }} />);
    room = 0;
    const own = { table, block, active: hasFocus ? active : undefined, onHeight: window?.noteHeight };
    parts.push(<Block key={block} {...own} {...focus} />);
  }

  return (
    <View role="table" aria-label={label} aria-rowcount={items.length + (hasTotals ? 2 : 1)} style={styles.grid}>
      <HeadRow columns={columns} />
      <View {...keys} style={{ paddingBottom: room }}>
        {parts}
      </View>
      {hasTotals && <TotalsRow columns={columns} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
});
