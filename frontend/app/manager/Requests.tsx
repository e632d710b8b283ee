import { usePendingRequests } from '@/api/requests';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { RequestCard } from '@/components/requests/RequestCard';

export function Requests() {
  const pending = usePendingRequests();
  return (
    <ListScreen
      title="Requests"
      subtitle="Oldest first. Approval starts the clock."
      source={pending}
      items={pending.data}
      keyOf={({ id }) => id}
      renderItem={(request) => <RequestCard request={request} />}
      empty={
        <EmptyState
          icon="file-tray-outline"
          title="No requests waiting"
          hint="A dealer's request for a space shows up here."
        />
      }
    />
  );
}
