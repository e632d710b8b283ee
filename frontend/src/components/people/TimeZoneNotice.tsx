import { useNavigation } from '@react-navigation/native';
import { changeOrganisation } from '@/api/organisation';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useMember } from '@/hooks/useMember';
import { deviceTimeZone, zoneInWords } from '@/utils/timeZones';

function Choices() {
  const { navigate } = useNavigation();
  const timeZone = deviceTimeZone();
  const choose = useAction(() => changeOrganisation({ timeZone, expected: { timeZoneChosen: false } }), undefined, {
    what: 'The time zone',
    success: `The time zone is ${zoneInWords(timeZone)}`,
  });
  return (
    <Row style={layout.wrap}>
      <Button
        writes
        variant="outlined"
        label={`Use ${zoneInWords(timeZone)}`}
        busy={choose.busy}
        onPress={() => choose.run()}
      />
      <Button writes variant="text" label="Choose another" onPress={() => navigate('Organisation')} />
    </Row>
  );
}

/** Shows until the organisation has chosen its time zone. */
export function TimeZoneNotice() {
  const { member, organisation } = useMember();
  // A sign-in that an earlier release stored does not say, until the server has answered.
  if (organisation.timeZoneChosen !== false) return null;
  return (
    <Card edge="amber" title="No time zone is chosen" testID="time-zone-notice">
      <Text>Days and months are counted in UTC for now, and fee notices and other timed mail wait for the choice.</Text>
      {member.role === 'admin' ? <Choices /> : <Text ink="secondary">An Admin chooses it under Organisation.</Text>}
    </Card>
  );
}
