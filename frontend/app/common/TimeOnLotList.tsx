import type { AssignmentSort, Lot, Phase } from '@lotkeeper/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useAssignments, useSummary } from '@/api/assignments';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { FeeCheckLine } from '@/components/fee/FeeCheckLine';
import { StayCard } from '@/components/fee/StayCard';
import { TotalsHero } from '@/components/fee/TotalsHero';
import { SearchBox } from '@/components/form/Input';
import { Chooser } from '@/components/form/Picker';
import { layout, Row } from '@/components/ui/Layout';
import { ListScreen } from '@/components/ui/ListScreen';
import { LotPicker } from '@/components/lots/LotPicker';
import { useDebounced } from '@/hooks/useDebounced';
import { useMember } from '@/hooks/useMember';
import { answerForAssignments } from '@/utils/feeCheck';
import { counted, dotted, PHASE_MARKINGS } from '@/utils/wording';

const SORTS = [
  { value: 'next', label: 'Soonest step' },
  { value: 'fee', label: 'Highest fee' },
  { value: 'longest', label: 'Longest stay' },
] satisfies { value: AssignmentSort; label: string }[];

const URGENT_FIRST = ['overtime', 'grace', 'included'] as const;

interface TimeOnLotListProps {
  lots: Lot[] | undefined;
  onOpenFinance: () => void;
  /** Where nothing is parked at all. */
  empty: ReactNode;
  accessory?: ReactNode;
  /** Between the totals and the filters. */
  children?: ReactNode;
}

/** The dashboard that staff and dealers share. The server limits a dealer to their own. */
export function TimeOnLotList({ lots = [], onOpenFinance, empty, accessory, children }: TimeOnLotListProps) {
  const { member, organisation, staff } = useMember();
  const [lotId, setLotId] = useState<string>();
  const [phase, setPhase] = useState<Phase>();
  const [sort, setSort] = useState<AssignmentSort>('next');
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim()) || undefined;
  const summary = useSummary(lotId);
  const list = useAssignments({ status: 'active', lotId, phase, sort, q });

  const items = list.data?.items;
  const answer = useMemo(() => (items?.length ? answerForAssignments(items) : null), [items]);
  const counts = summary.data;
  const parked = counts && counts.included + counts.grace + counts.overtime;
  const lotName = (id: string | undefined) => (lots.length > 1 ? lots.find((lot) => lot.id === id)?.name : undefined);
  const filtered = !!(phase ?? q ?? lotId);
  const sortLabel = SORTS.find(({ value }) => value === sort)?.label ?? '';
  const phases = [
    { value: undefined, label: `All ${parked ?? ''}` },
    ...URGENT_FIRST.map((value) => ({ value, label: `${PHASE_MARKINGS[value].label} ${counts?.[value] ?? ''}` })),
  ];

  return (
    <ListScreen
      title="Time on lot"
      subtitle={dotted(
        parked !== undefined && `${counted(parked, 'space')} in use`,
        staff ? (lotName(lotId) ?? organisation.name) : member.displayName,
      )}
      accessory={accessory}
      source={list}
      items={items}
      keyOf={({ id }) => id}
      renderItem={(assignment) => <StayCard assignment={assignment} lotName={lotName(assignment.lotId)} />}
      empty={
        filtered ? (
          <EmptyState icon="search-outline" title="Nothing matches" hint="Try another filter or search." />
        ) : (
          empty
        )
      }
    >
      <TotalsHero summary={summary} onPress={onOpenFinance} />
      {children}
      {(filtered || parked !== 0) && (
        <>
          <LotPicker withAll lots={lots} value={lotId} onChange={(id) => setLotId(id || undefined)} />
          <Chips label="Phase" options={phases} value={phase} onChange={setPhase} />
          <SearchBox label={staff ? 'Space, VIN or dealer' : 'Space or VIN'} value={search} onChangeText={setSearch} />
        </>
      )}
      {answer && (
        <Row style={[layout.spread, layout.snug]}>
          <FeeCheckLine answer={answer} source={list} testID="list-check" />
          <Chooser label="Sort by" options={SORTS} onChange={(value) => setSort(value as AssignmentSort)}>
            {(open) => (
              <Button
                variant="text"
                icon="swap-vertical"
                label={sortLabel}
                description={`Sort by: ${sortLabel}`}
                onPress={open}
              />
            )}
          </Chooser>
        </Row>
      )}
    </ListScreen>
  );
}
