import type { AssignmentSort, Lot, Phase } from '@lotkeeper/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useAssignments, useSummary } from '../../src/api/assignments';
import { Button } from '../../src/components/Button';
import { Chips } from '../../src/components/Chips';
import { EmptyState } from '../../src/components/EmptyState';
import { FeeCheckLine } from '../../src/components/fee/FeeCheckLine';
import { StayCard } from '../../src/components/fee/StayCard';
import { TotalsHero } from '../../src/components/fee/TotalsHero';
import { SearchBox } from '../../src/components/form/Input';
import { Chooser } from '../../src/components/form/Picker';
import { layout, Row } from '../../src/components/Layout';
import { ListScreen } from '../../src/components/ListScreen';
import { LotPicker } from '../../src/components/LotPicker';
import { useDebounced } from '../../src/hooks/useDebounced';
import { useMember } from '../../src/hooks/useMember';
import { answerForAssignments } from '../../src/utils/feeCheck';
import { counted, dotted, PHASE_MARKINGS } from '../../src/utils/wording';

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
