import { dateInWords } from '@lotkeeper/core';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { useMember, useMoney } from '@/hooks/useMember';
import { serverNow } from '@/services/serverClock';
import { stockLabel } from '@/utils/carName';
import { dayAndTime } from '@/utils/formatTime';
import { dotted, termsSentence } from '@/utils/wording';
import { assignmentScreen, type AssignmentFormProps } from './assignmentScreen';

const when = (instant: string) => dayAndTime(Date.parse(instant), serverNow());

function Mistakes({ assignment, header, navigation }: AssignmentFormProps) {
  const money = useMoney();
  const admin = useMember().member.role === 'admin';
  const { id, startedAt, endedAt, terms, spaceLabel, dealerName, billedThrough, description, vehicle } = assignment;
  return (
    <Screen {...header}>
      <Card title="What is wrong?">
        <MenuRow
          icon="time-outline"
          title={endedAt ? 'Wrong arrival or departure' : 'Wrong arrival'}
          detail={dotted(`Came ${when(startedAt)}`, endedAt && `left ${when(endedAt)}`)}
          onPress={() => navigation.navigate('CorrectTimes', { id })}
        />
        <MenuRow
          icon="document-text-outline"
          title="Wrong terms"
          detail={admin ? termsSentence(terms, money) : 'Only an Admin can change terms'}
          disabled={!admin}
          onPress={() => navigation.navigate('CorrectTerms', { id })}
        />
        <MenuRow
          icon="grid-outline"
          title="Wrong space"
          detail={`It was never in ${spaceLabel}. For a car that really moved, use Move`}
          onPress={() => navigation.navigate('CorrectSpace', { id })}
        />
        <MenuRow
          icon="business-outline"
          title="Wrong dealer"
          detail={`It does not belong to ${dealerName}`}
          onPress={() => navigation.navigate('CorrectDealer', { id })}
        />
        <MenuRow
          icon="arrow-undo-outline"
          title="Released or sold by mistake"
          detail={endedAt ? 'The car is still here' : 'This stay has not ended'}
          disabled={!endedAt}
          onPress={() => navigation.navigate('Reopen', { id })}
        />
        <MenuRow
          icon="close-circle-outline"
          title="It never happened"
          detail="Entered twice, or for a car that did not come"
          onPress={() => navigation.navigate('Void', { id })}
        />
      </Card>
      <Card title="Details">
        {vehicle && (
          <MenuRow
            icon="barcode-outline"
            title="VIN, make, model or year"
            detail={vehicle.vin}
            onPress={() => navigation.navigate('CorrectVehicle', { id: vehicle.id })}
          />
        )}
        <MenuRow
          icon="pricetag-outline"
          title="Stock number and description"
          detail={dotted(stockLabel(assignment), description)}
          onPress={() => navigation.navigate('CarDetails', { id })}
        />
        <MenuRow
          icon="receipt-outline"
          title="Days billed before"
          detail={billedThrough ? `Through ${dateInWords(billedThrough)}` : 'None were billed outside this app'}
          onPress={() => navigation.navigate('CorrectBilled', { id })}
        />
      </Card>
    </Screen>
  );
}

export const PutRight = assignmentScreen('Put right', Mistakes);
