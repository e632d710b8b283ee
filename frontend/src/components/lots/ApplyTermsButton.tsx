import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';

interface ApplyTermsButtonProps {
  form: { unsaved: boolean; busy: boolean };
  lotId?: string;
  dealerId?: string;
}

/** Leads from a lot's or a dealer's saved terms to the parked cars that came under others. */
export function ApplyTermsButton({ form, ...whose }: ApplyTermsButtonProps) {
  const { navigate } = useNavigation();
  return (
    <Button
      writes
      variant="outlined"
      label="Apply to parked cars"
      disabled={form.unsaved || form.busy}
      onPress={() => navigate('CorrectMany', { change: 'terms', ...whose })}
    />
  );
}
