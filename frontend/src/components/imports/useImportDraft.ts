import type { Import, ImportInput } from '@lotkeeper/core';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ApiError } from '@/api/client';
import { sendImport } from '@/api/imports';
import { usePreview } from '@/hooks/usePreview';

export interface LoadedFile extends Pick<ImportInput, 'fileName' | 'content'> {
  /** New each time, since a mended file has the same name. */
  id: string;
}

/** An answer to "Already billed through". `date` is missing for "nothing", and blank while it is half typed. */
export interface BilledAnswer {
  choice: 'month' | 'today' | 'other' | 'nothing';
  date?: string;
}

type Choices = Pick<ImportInput, 'lotId' | 'sheet' | 'columns' | 'dateOrder' | 'dealers'> & { billed?: BilledAnswer };
type Findings = Partial<Pick<Import, 'headings' | 'columns' | 'sheets' | 'sheet'>>;

export type ImportDraft = ReturnType<typeof useImportDraft>;

/** A file, what the user has chosen about it, and the server's preview of both. */
export function useImportDraft({ id, ...file }: LoadedFile, lotId: string) {
  const [choices, setChoices] = useState<Choices>({ lotId });
  const [sentShare, setSentShare] = useState(1);
  const dealerForm = useForm({ defaultValues: { dealerId: '' } });
  const dealerId = useWatch({ control: dealerForm.control, name: 'dealerId' }) || undefined;

  const { billed, ...plain } = choices;
  const asked = { ...plain, dealerId, billedThrough: billed?.date || undefined };
  const send = (more: Partial<ImportInput>) => sendImport({ ...file, ...asked, ...more }, setSentShare);
  const preview = usePreview('import', { id, ...asked }, () => send({ dryRun: true }));
  const refusal = preview.error instanceof ApiError ? preview.error.reply : undefined;
  const findings: Findings = preview.data ?? refusal ?? {};

  return {
    fileName: file.fileName,
    choices: { ...choices, dealerId },
    choose: (changes: Partial<Choices>) => setChoices((before) => ({ ...before, ...changes })),
    /** The one dealer of a whole file. */
    dealerForm: { control: dealerForm.control, submit: () => undefined, clear: () => dealerForm.reset() },
    preview,
    refusal,
    findings,
    sentShare,
    send,
  };
}
