import { reversalInput, type Entry } from '@lotkeeper/core';
import { reverseEntry } from '@/api/ledger';
import { useMoney } from '@/hooks/useMember';
import { ReasonDialog } from '@/components/form/ReasonDialog';

export function ReverseDialog({ entry, onClose }: { entry: Entry; onClose: () => void }) {
  const amount = useMoney()(entry.paymentAmount ?? entry.amount);
  return (
    <ReasonDialog
      title={`Reverse this ${entry.paymentId ? 'payment' : 'waiver'}?`}
      message={`${entry.dealerName} will owe ${amount} more. The entry stays in the history, with its reversal beside it.`}
      reasonLabel="Reason"
      confirmLabel={`Reverse ${amount}`}
      schema={reversalInput}
      send={({ reason }) => reverseEntry(entry.id, reason)}
      onClose={onClose}
    />
  );
}
