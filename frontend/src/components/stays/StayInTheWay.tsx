import { useNavigation } from '@react-navigation/native';
import { ApiError } from '@/api/client';
import { Button } from '@/components/ui/Button';

export const stayInTheWay = (refusal: Error | null) =>
  refusal instanceof ApiError ? refusal.reply.assignmentId : undefined;

/** Leads to the stay that a refusal names. The form waits behind it, as it was filled in. */
export function StayInTheWay({ refusal }: { refusal: Error | null }) {
  const { navigate } = useNavigation();
  const id = stayInTheWay(refusal);
  return id ? (
    <Button variant="outlined" label="Open that stay" onPress={() => navigate('Assignment', { id })} />
  ) : null;
}
