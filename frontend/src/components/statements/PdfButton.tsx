import type { StatementHead } from '@lotkeeper/core';
import { ExportButton } from '@/components/files/ExportButton';
import type { ButtonProps } from '@/components/ui/Button';

export function PdfButton({
  statement: { id, number },
  ...look
}: { statement: StatementHead } & Pick<ButtonProps, 'variant' | 'grow'>) {
  return (
    <ExportButton
      {...look}
      label="PDF"
      description={`PDF of statement ${number}`}
      url={`/statements/${id}/pdf`}
      fileName={`statement-${number}.pdf`}
    />
  );
}
