import type { AssignmentSort, Lot, Phase } from '@lotkeeper/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useAssignments, useSummary } from '@/api/assignments';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { FeeCheckLine } from '@/components/fee/FeeCheckLine';
import { StayCard } from '@/components/fee/StayCard';
import { TotalsHero } from '@/components/fee/TotalsHero';
import { ExportButton } from '@/components/files/ExportButton';
import { Chooser } from '@/components/form/Picker';
import { Column, layout, Row } from '@/components/ui/Layout';
import { ListScreen } from '@/components/ui/ListScreen';
import { LotPicker } from '@/components/lots/LotPicker';
import { CarSearchBox, useCarSearch } from '@/components/vehicles/CarSearchBox';
import { chooseLot, useMapAhead } from '@/hooks/useCurrentLot';
import { useMember } from '@/hooks/useMember';
import { useShowOnMap } from '@/hooks/useShowOnMap';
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
  /** The organisation's name, or the dealer's. */
  whose: string | undefined;
  onOpenFinance: () => void;
  /** Where nothing is parked at all. */
  empty: ReactNode;
  /** Is told the lot that the list is narrowed to. */
  accessory?: (lotId: string | undefined) => ReactNode;
  /** Between the totals and the filters. */
  children?: ReactNode;
}

/** The dashboard that staff and dealers share. The server limits a dealer to their own. */
export function TimeOnLotList({ lots = [], whose, onOpenFinance, empty, accessory, children }: TimeOnLotListProps) {
  const { staff } = useMember();
  const [lotId, setLotId] = useState<string>();
  const [phase, setPhase] = useState<Phase>();
  const [sort, setSort] = useState<AssignmentSort>('next');
  const search = useCarSearch();
  const { q } = search;
  const showOnMap = useShowOnMap();
  const summary = useSummary(lotId);
  // A search finds the cars that have left too.
  const filters = { status: q ? undefined : ('active' as const), lotId, phase, sort, q };
  const list = useAssignments(filters);
  useMapAhead(!!list.data);

  const items = list.data?.items;
  const answer = useMemo(() => (list.checked.length > 0 ? answerForAssignments(list.checked) : null), [list.checked]);
  const counts = summary.data;
  const parked = counts && counts.included + counts.grace + counts.overtime;
  const lotName = (id: string | undefined) => (lots.length > 1 ? lots.find((lot) => lot.id === id)?.name : undefined);
  const filtered = !!(phase ?? q ?? lotId);
  const sortLabel = SORTS.find(({ value }) => value === sort)?.label ?? '';
  const phases = [
    { value: undefined, label: `All ${parked ?? ''}` },
    ...URGENT_FIRST.map((value) => ({ value, label: `${PHASE_MARKINGS[value].label} ${counts?.[value] ?? ''}` })),
  ];

  function showLot(id: string) {
    setLotId(id || undefined);
    // Assign, Scan and the map follow it.
    if (id) chooseLot(id);
  }

  return (
    <ListScreen
      title="Time on lot"
      subtitle={dotted(parked !== undefined && `${counted(parked, 'space')} in use`, lotName(lotId) ?? whose)}
      accessory={accessory?.(lotId)}
      source={list}
      items={items}
      rowsAtFirst={2}
      keyOf={({ id }) => id}
      renderItem={(assignment) => (
        <>
          <StayCard assignment={assignment} lotName={lotName(assignment.lotId)} />
          {q && !assignment.endedAt && (
            <Button
              variant="text"
              icon="location-outline"
              label={`Show ${assignment.spaceLabel} on the map`}
              onPress={() => showOnMap(assignment)}
            />
          )}
        </>
      )}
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
          <LotPicker withAll lots={lots} value={lotId} onChange={showLot} />
          <Chips label="Phase" options={phases} value={phase} onChange={setPhase} />
          <Row>
            <Column grow>
              <CarSearchBox label={staff ? 'Car, space, VIN or dealer' : 'Car, space or VIN'} search={search} />
            </Column>
            <ExportButton
              url="/exports/assignments.csv"
              params={filters}
              fileName="stays.csv"
              variant="text"
              label="CSV"
              description="Export CSV"
            />
          </Row>
        </>
      )}
      {answer && (
        <Row style={[layout.spread, layout.wrap, layout.snug]}>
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
