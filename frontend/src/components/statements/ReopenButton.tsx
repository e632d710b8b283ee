import { monthInWords, reopenMonthInput } from '@lotkeeper/core';
import { useState } from 'react';
import { reopenMonth } from '@/api/statements';
import { ReasonDialog } from '@/components/form/ReasonDialog';
import { Button } from '@/components/ui/Button';

const reasonAlone = reopenMonthInput.pick({ reason: true });

export function ReopenButton({ lastClosed }: { lastClosed: string | null }) {
  // The month that was tapped, so that the dialog never slips to the one before when a colleague reopens it first.
  const [month, setMonth] = useState<string | null>(null);
  return (
    <>
      {lastClosed && (
        <Button
          writes
          danger
          variant="text"
          label={`Reopen ${monthInWords(lastClosed)}`}
          onPress={() => setMonth(lastClosed)}
        />
      )}
      {month && (
        <ReasonDialog
          title={`Reopen ${monthInWords(month)}?`}
          message="Every dealer's statement for it is withdrawn, and those who were sent one get a mail with your reason. No balance changes. Close the month again to bill it."
          reasonLabel="Reason"
          confirmLabel="Withdraw the statements"
          schema={reasonAlone}
          send={({ reason }) => reopenMonth(month, reason)}
          what="The reopening"
          success={`${monthInWords(month)} is open again`}
          onClose={() => setMonth(null)}
        />
      )}
    </>
  );
}
