import { sameTerms, type Assignment, type Dealer, type Lot } from '@lotkeeper/core';
import { useAllAssignments } from '@/api/assignments';
import { useDealers } from '@/api/dealers';
import { LotPicker } from '@/components/lots/LotPicker';
import { TermsCard } from '@/components/lots/TermsFields';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCurrentLot } from '@/hooks/useCurrentLot';
import { useMoney } from '@/hooks/useMember';
import { counted, dotted } from '@/utils/wording';
import type { ScreenOf } from '../../routes';
import { ManyForm } from './ManyForm';

const TITLES = { terms: 'Apply to parked cars', dealer: 'Move cars' };

interface TermsProps {
  lot: Lot;
  lots: Lot[];
  onLot: (lotId: string) => void;
  dealer?: Dealer;
  dealers: Dealer[];
}

/** A dealer's own terms reach their cars in every lot. A lot's are not suggested for dealers who have their own. */
function TermsForMany({ lot, lots, onLot, dealer, dealers }: TermsProps) {
  const money = useMoney();
  const terms = dealer?.terms ?? lot.terms;
  const lotId = dealer?.terms ? undefined : lot.id;
  const parked = useAllAssignments({ status: 'active', lotId, dealerId: dealer?.id });
  const exempt = new Set(dealers.filter((other) => other.terms && other !== dealer).map(({ id }) => id));
  const groupOf = ({ dealerId, terms: now }: Assignment) =>
    exempt.has(dealerId)
      ? 'Of dealers who have their own terms'
      : `Now ${counted(now.includedDays, 'day')}, ${now.graceHours} h grace, ${money(now.rate)} a day`;

  return (
    <LoadedScreen title={TITLES.terms} source={parked}>
      {(all) => {
        const stays = all.filter((stay) => !sameTerms(stay.terms, terms));
        return (
          <ManyForm
            key={JSON.stringify([lotId, terms])}
            title={TITLES.terms}
            subtitle={dotted(dealer?.name, lotId && lot.name)}
            terms={terms}
            stays={stays}
            suggested={stays.filter(({ dealerId }) => !exempt.has(dealerId))}
            groupOf={groupOf}
            nothingToDo="Every parked car has these terms"
          >
            {!!lotId && <LotPicker lots={lots} value={lotId} onChange={onLot} />}
            <TermsCard terms={terms} title="These terms, from each car’s arrival" />
          </ManyForm>
        );
      }}
    </LoadedScreen>
  );
}

function DealerForMany({ dealer }: { dealer: Dealer }) {
  return (
    <LoadedScreen title={TITLES.dealer} source={useAllAssignments({ dealerId: dealer.id })}>
      {(stays) => (
        <ManyForm
          title={TITLES.dealer}
          subtitle={`From ${dealer.name}`}
          stays={stays}
          suggested={stays}
          groupOf={({ endedAt }) => (endedAt ? 'That have left' : 'Parked now')}
          nothingToDo="This dealer has no cars"
        >
          <Text ink="secondary">
            {`The right dealer takes over each car and its clock. Payments stay with ${dealer.name}, and waivers end.`}
          </Text>
        </ManyForm>
      )}
    </LoadedScreen>
  );
}

export function CorrectMany({ navigation, route }: ScreenOf<'CorrectMany'>) {
  const { change, lotId, dealerId } = route.params;
  const title = change === 'dealer' ? TITLES.dealer : TITLES.terms;
  const current = useCurrentLot();
  const allDealers = useDealers();

  function form(lots: Lot[], dealers: Dealer[]) {
    const dealer = dealers.find(({ id }) => id === dealerId);
    const lot = lotId ? lots.find(({ id }) => id === lotId) : current.lot;
    if (change === 'dealer' && dealer) return <DealerForMany dealer={dealer} />;
    if (change === 'terms' && lot && dealer?.id === dealerId) {
      const onLot = (id: string) => navigation.setParams({ lotId: id });
      return <TermsForMany lot={lot} lots={lots} onLot={onLot} dealer={dealer} dealers={dealers} />;
    }
    return (
      <Screen title={title}>
        <EmptyState
          icon="help-circle-outline"
          title="No cars to correct"
          hint="Start from a lot’s terms, or from a dealer’s page."
        />
      </Screen>
    );
  }
  return (
    <LoadedScreen title={title} source={current.lots}>
      {(lots) => (
        <LoadedScreen title={title} source={allDealers}>
          {(dealers) => form(lots, dealers)}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
