import { decisionInput, type SpaceRequest } from '@lotkeeper/core';
import { useState } from 'react';
import { approveRequest, cancelRequest, rejectRequest } from '@/api/requests';
import { useAction } from '@/hooks/useAction';
import { useMember } from '@/hooks/useMember';
import { serverNow } from '@/services/serverClock';
import { nearDayAndTime } from '@/utils/formatTime';
import { dotted } from '@/utils/wording';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ReasonDialog } from '@/components/form/ReasonDialog';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

function Decision({ request: { id, spaceLabel, dealerName } }: { request: SpaceRequest }) {
  const [rejecting, setRejecting] = useState(false);
  const approve = useAction(approveRequest, undefined, {
    what: `The approval for ${spaceLabel}`,
    success: (approved) => `${approved.spaceLabel} is assigned, and its clock has started`,
  });
  return (
    <Row>
      <Button writes grow variant="outlined" label="Reject" onPress={() => setRejecting(true)} />
      <Button writes grow label="Approve" busy={approve.busy} onPress={() => approve.run(id)} />
      {rejecting && (
        <ReasonDialog
          title={`Reject the request for ${spaceLabel}?`}
          message={`The space becomes available again. ${dealerName} sees your reason.`}
          reasonLabel="Reason (optional)"
          confirmLabel="Reject request"
          schema={decisionInput}
          send={({ reason }) => rejectRequest(id, reason)}
          what={`The rejection for ${spaceLabel}`}
          onClose={() => setRejecting(false)}
        />
      )}
    </Row>
  );
}

/** A pending request, with what this member can do about it. */
export function RequestCard({ request }: { request: SpaceRequest }) {
  const { staff } = useMember();
  const { id, spaceLabel, lotName, dealerName, note, createdAt } = request;
  const cancel = useAction(cancelRequest, undefined, { what: `The cancellation for ${spaceLabel}` });
  return (
    <Card edge="amber" testID="request-card" title={staff ? dotted(spaceLabel, dealerName) : 'Waiting for a manager'}>
      <Text variant="caption" ink="secondary">
        {dotted(lotName, `asked ${nearDayAndTime(Date.parse(createdAt), serverNow())}`)}
      </Text>
      {note !== null && <Text>{note}</Text>}
      {staff ? (
        // A recycled row must not carry an open dialog over to another request.
        <Decision key={id} request={request} />
      ) : (
        <Button writes variant="outlined" label="Cancel request" busy={cancel.busy} onPress={() => cancel.run(id)} />
      )}
    </Card>
  );
}
