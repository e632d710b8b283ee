import { usePendingRequests } from '../../src/api/requests';
import { EmptyState } from '../../src/components/EmptyState';
import { ListScreen } from '../../src/components/ListScreen';
import { RequestCard } from '../../src/components/RequestCard';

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
