import { matchesSearch, toCents, type Dealer } from '@lotkeeper/core';
import { useState } from 'react';
import { useDealerBalances, useDealers } from '@/api/dealers';
import { useMembers } from '@/api/members';
import { SearchBox } from '@/components/form/Input';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/MenuRow';
import { TableScreen, type TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';
import { counted, dotted } from '@/utils/wording';
import type { ScreenOf } from '../../routes';
import { addressesOf } from './addresses';

export function Dealers({ navigation }: ScreenOf<'Dealers'>) {
  const dealers = useDealers();
  const members = useMembers().data;
  const balances = new Map(useDealerBalances().data?.map((balance) => [balance.dealerId, balance]));
  const money = useMoney();
  const [search, setSearch] = useState('');

  const matching = dealers.data
    ?.filter(({ name, email }) => matchesSearch(search, [name, email]))
    .sort((one, other) => Number(other.active) - Number(one.active));
  const open = ({ id }: Dealer) => navigation.navigate('Dealer', { id });
  const nameOf = ({ name, active }: Dealer) => dotted(name, !active && 'inactive');
  const isUnreachable = (dealer: Dealer) => !!members && addressesOf(dealer, members).length === 0;

  function balanceOf({ id }: Dealer): string {
    const balance = balances.get(id);
    if (!balance) return '';
    return toCents(balance.credit) > 0 ? `${money(balance.credit)} credit` : money(balance.outstanding);
  }

  const columns: TableColumn<Dealer>[] = [
    { title: 'Dealer', flex: 3, cell: nameOf },
    {
      title: 'Mail goes to',
      flex: 3,
      cell: (dealer) => (isUnreachable(dealer) ? 'No address' : addressesOf(dealer, members ?? []).join(', ')),
      ink: (dealer) => (isUnreachable(dealer) ? 'amber' : undefined),
    },
    {
      title: 'Own terms',
      flex: 2,
      cell: ({ terms }) => terms && `${counted(terms.includedDays, 'day')}, then ${money(terms.rate)}`,
    },
    { title: 'Cars', numeric: true, cell: ({ id }) => balances.get(id)?.parked },
    { title: 'Balance', flex: 2, numeric: true, cell: balanceOf },
  ];

  function card(dealer: Dealer) {
    const parked = balances.get(dealer.id)?.parked;
    const cars = parked !== undefined && `${counted(parked, 'car')} parked`;
    return (
      <Card testID="dealer-row">
        <MenuRow
          title={nameOf(dealer)}
          detail={dotted(cars, dealer.terms && 'own terms', isUnreachable(dealer) && 'no address')}
          trailing={<Text variant="strong">{balanceOf(dealer)}</Text>}
          onPress={() => open(dealer)}
        />
      </Card>
    );
  }

  return (
    <TableScreen
      title="Dealers"
      subtitle={dealers.data && counted(dealers.data.length, 'dealer')}
      accessory={
        <Button writes variant="text" icon="add" label="Add dealer" onPress={() => navigation.navigate('NewDealer')} />
      }
      source={dealers}
      items={matching}
      keyOf={({ id }) => id}
      columns={columns}
      card={card}
      onOpen={open}
      rowTestID="dealer-row"
      empty={
        dealers.data?.length ? (
          <EmptyState icon="search-outline" title="No dealer matches" hint="Try another part of its name." />
        ) : (
          <EmptyState
            icon="business-outline"
            title="No dealers yet"
            hint="Add one by its name. Nobody has to sign in for it."
          />
        )
      }
    >
      <SearchBox label="Search dealers" value={search} onChangeText={setSearch} />
    </TableScreen>
  );
}
