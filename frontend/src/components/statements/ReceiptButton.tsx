import { dateInWords, type Entry } from '@lotkeeper/core';
import { ExportButton } from '@/components/files/ExportButton';
import { useMoney } from '@/hooks/useMember';

/** Draws nothing for an entry that is no payment. */
export function ReceiptButton({ entry: { id, kind, amount, date } }: { entry: Entry }) {
  const money = useMoney();
  if (kind !== 'settlement') return null;
  return (
    <ExportButton
      variant="text"
      label="Receipt"
      description={`Receipt for ${money(amount)} on ${dateInWords(date)}`}
      url={`/ledger/${id}/receipt`}
      fileName={`receipt-${date}.pdf`}
    />
  );
}
