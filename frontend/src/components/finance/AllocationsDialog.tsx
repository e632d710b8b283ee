import { dateInWords, entryTitle, type Entry } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';
import { useMoney } from '@/hooks/useMember';
import { carAndLot } from '@/utils/ledgerRows';
import { Button } from '@/components/ui/Button';
import { Line } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';

/** What a payment or a credit pays. Each stay leads to its page. */
export function AllocationsDialog({ entry, onClose }: { entry: Entry; onClose: () => void }) {
  const { navigate } = useNavigation();
  const money = useMoney();

  function openStay(id: string) {
    onClose();
    navigate('Assignment', { id });
  }
  return (
    <Dialog title={`What this ${entryTitle(entry).toLowerCase()} pays`} onClose={onClose}>
      <Text ink="secondary">
        {money(entry.paymentAmount ?? entry.amount)} on {dateInWords(entry.date)}
      </Text>
      <FlatList
        data={entry.allocations}
        keyExtractor={({ assignmentId }) => assignmentId}
        ListHeaderComponent={
          <Column>
            {entry.otherAllocations.map(({ entryId, kind, reference, amount }) => (
              <Line key={entryId} strong label={entryTitle({ kind })} detail={reference} value={money(amount)} />
            ))}
          </Column>
        }
        renderItem={({ item }) => (
          <MenuRow
            title={item.spaceLabel}
            detail={carAndLot(item)}
            trailing={<Text variant="strong">{money(item.amount)}</Text>}
            onPress={() => openStay(item.assignmentId)}
          />
        )}
      />
      <Button variant="outlined" label="Close" onPress={onClose} />
    </Dialog>
  );
}
