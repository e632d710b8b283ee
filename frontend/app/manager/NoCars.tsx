import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoCars({ lotId }: { lotId: string }) {
  const { navigate } = useNavigation();
  return (
    <>
      <EmptyState
        icon="car-outline"
        title="No cars on the lot"
        hint="Bring in the cars that are already parked from your spreadsheet, with their arrivals and what was billed."
        action={{
          writes: true,
          icon: 'cloud-upload-outline',
          label: 'Import a spreadsheet',
          onPress: () => navigate('NewImport', { lotId }),
        }}
      />
      <Button writes variant="text" label="Assign a space" onPress={() => navigate('Assign', { lotId })} />
    </>
  );
}
