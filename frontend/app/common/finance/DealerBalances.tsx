import { toCents, type Balance } from '@lotkeeper/core';
import { useState, type ReactNode } from 'react';
import { useBalanceSearch, type BalanceFilters } from '@/api/ledger';
import { BalanceHero } from '@/components/finance/BalanceHero';
import { SearchBox } from '@/components/form/Input';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/MenuRow';
import { TableScreen, type TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useDebounced } from '@/hooks/useDebounced';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useMoney } from '@/hooks/useMember';
import { dotted } from '@/utils/wording';

type Sort = NonNullable<BalanceFilters['sort']>;

const SORTS: { value: Sort; label: string }[] = [
  { value: 'name', label: 'By name' },
  { value: 'outstanding', label: 'Most owed first' },
];

export function DealerBalances({ onOpen, children }: { onOpen: (balance: Balance) => void; children: ReactNode }) {
  const money = useMoney();
  const atDesk = useIsDesk();
  const [search, setSearch] = useState('');
  const [sort, setSort] = useState<Sort>('name');
  const q = useDebounced(search.trim()) || undefined;
  // By name is the server's own order, and so the list that the dashboard has loaded.
  const balances = useBalanceSearch({ q, sort: sort === 'name' ? undefined : sort });

  const creditOf = ({ credit }: Balance) => (toCents(credit) > 0 ? money(credit) : '');
  const sortBy = (by: Sort, order: 'ascending' | 'descending') => ({
    order: sort === by ? order : undefined,
    onPress: () => setSort(by),
  });
  const columns: TableColumn<Balance>[] = [
    { title: 'Dealer', flex: 3, cell: (row) => row.displayName, sort: sortBy('name', 'ascending') },
    { title: 'Running fees', numeric: true, cell: (row) => money(row.accruing) },
    { title: 'Credit', numeric: true, cell: creditOf, ink: () => 'green' },
    {
      title: 'Outstanding',
      numeric: true,
      cell: (row) => money(row.outstanding),
      sort: sortBy('outstanding', 'descending'),
    },
  ];

  return (
    <TableScreen
      title="Finance"
      source={balances}
      items={balances.data?.items}
      keyOf={({ dealerId }) => dealerId}
      columns={columns}
      onOpen={onOpen}
      rowTestID="balance-row"
      card={(row) => (
        <Card testID="balance-row">
          <MenuRow
            title={row.displayName}
            detail={dotted(`Running fees ${money(row.accruing)}`, creditOf(row) && `Credit ${creditOf(row)}`)}
            trailing={<Text variant="section">{money(row.outstanding)}</Text>}
            onPress={() => onOpen(row)}
          />
        </Card>
      )}
      empty={
        q ? (
          <EmptyState icon="search" title="Nothing matches" hint="Try a part of the dealer's name." />
        ) : (
          <EmptyState icon="receipt-outline" title="No transactions" hint="There are no dealers yet." />
        )
      }
    >
      <BalanceHero label={q ? 'Outstanding from these dealers' : 'Total outstanding'} balances={balances} />
      {children}
      <SearchBox label="Dealer's name" value={search} onChangeText={setSearch} />
      {!atDesk && <Chips label="Order" options={SORTS} value={sort} onChange={setSort} />}
    </TableScreen>
  );
}
