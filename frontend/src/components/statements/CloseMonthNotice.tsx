import { monthInWords } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useMonths } from '@/api/statements';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';

/** For staff. Draws nothing until a month has ended that is not closed. */
export function CloseMonthNotice() {
  const { navigate } = useNavigation();
  const month = useMonths().data?.open.at(-1);
  if (!month) return null;
  return (
    <Card edge="brand">
      <MenuRow
        icon="calendar-outline"
        title={`Close ${monthInWords(month)}`}
        detail="Read the drafts, then send the statements"
        onPress={() => navigate('CloseMonth')}
      />
    </Card>
  );
}
