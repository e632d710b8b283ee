import { toCents, type Age, type Ageing as Debt } from '@lotkeeper/core';
import { useAgeing } from '@/api/statements';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero, HeroFigure } from '@/components/ui/Hero';
import { TableScreen, type TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';
import type { ScreenOf } from '../../routes';

const PARTS: [Age | 'outstanding', string][] = [
  ['overdueOver60', 'Over 60 days late'],
  ['overdue31to60', '31–60 days late'],
  ['overdue1to30', '1–30 days late'],
  ['notDue', 'Not yet due'],
  ['notBilled', 'Not yet billed'],
  ['outstanding', 'Outstanding'],
];

export function Ageing({ navigation }: ScreenOf<'Ageing'>) {
  const ageing = useAgeing();
  const money = useMoney();
  const debts = ageing.data?.items.filter(({ outstanding }) => outstanding !== '0.00');
  const total = (part: Age | 'outstanding' | 'overdue') =>
    money((debts ?? []).reduce((cents, debt) => cents + toCents(debt[part]), 0));

  const columns: TableColumn<Debt>[] = [
    { title: 'Dealer', flex: 2, cell: ({ dealerName }) => dealerName, total: 'All dealers' },
    ...PARTS.map(([part, title]): TableColumn<Debt> => ({
      title,
      numeric: true,
      cell: (debt) => debt[part] !== '0.00' && money(debt[part]),
      ink: () => (part.startsWith('overdue') ? 'red' : undefined),
      total: total(part),
    })),
  ];

  return (
    <TableScreen
      title="Ageing"
      subtitle="What each dealer owes, worst first"
      source={ageing}
      items={debts}
      keyOf={({ dealerId }) => dealerId}
      columns={columns}
      onOpen={({ dealerId }) => navigation.push('Finance', { dealerId })}
      rowTestID="ageing-row"
      empty={<EmptyState icon="checkmark-circle-outline" title="Nobody owes anything" />}
    >
      {debts && (
        <Hero label="Overdue" amount={total('overdue')} amountTestID="overdue">
          <HeroFigure label="Outstanding in all" amount={total('outstanding')} />
        </Hero>
      )}
      <Text ink="secondary">Payments pay the oldest first. Days count from a statement&apos;s due date.</Text>
    </TableScreen>
  );
}
