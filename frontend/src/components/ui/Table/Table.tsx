import { useIsDesk } from '@/hooks/useIsDesk';
import { Column } from '../Layout';
import { RowCard, TotalsCard } from './Cards';
import type { TableProps } from './columns';
import { Grid } from './Grid';

/** A short table inside a screen: cards on a phone, ruled rows at a desk. A long one needs `TableScreen`. */
export function Table<Item>(table: TableProps<Item>) {
  if (useIsDesk()) return <Grid table={table} />;
  return (
    <Column>
      {table.items.map((item) => (
        <RowCard key={table.keyOf(item)} item={item} table={table} />
      ))}
      <TotalsCard columns={table.columns} />
    </Column>
  );
}
