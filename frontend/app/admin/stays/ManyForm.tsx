import { correctionsInput, MOST_CORRECTED_AT_ONCE, type Assignment, type Terms } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type * as z from 'zod';
import { correctAssignments } from '@/api/corrections';
import { DealerField } from '@/components/dealers/DealerField';
import { FormScreen } from '@/components/form/FormScreen';
import { CarChoice } from '@/components/stays/CarChoice';
import { CorrectionEnd, PRIVATE_REASON } from '@/components/stays/CorrectionEnd';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { useEffectPreview } from '@/hooks/useCorrection';
import { useServerForm } from '@/hooks/useServerForm';
import { counted } from '@/utils/wording';

interface ManyFormProps {
  title: string;
  subtitle: string;
  /** Without them, the form asks for the dealer that the cars go to. */
  terms?: Terms;
  stays: Assignment[];
  /** Those that are ticked at first. */
  suggested: Assignment[];
  groupOf: (stay: Assignment) => string;
  nothingToDo: string;
  children: ReactNode;
}

type Values = z.output<typeof correctionsInput>;

export function ManyForm({ terms, stays, suggested, groupOf, nothingToDo, children, ...header }: ManyFormProps) {
  const navigation = useNavigation();
  // A car that someone else deals with meanwhile leaves the list, and so the choice.
  const listed = new Set(stays.map(({ id }) => id));
  const stillListed = (ids: string[]) => ids.filter((id) => listed.has(id));
  const narrowed = (values: Values) => ({ ...values, ids: stillListed(values.ids) });

  const form = useServerForm({
    schema: correctionsInput,
    defaultValues: {
      ids: suggested.slice(0, MOST_CORRECTED_AT_ONCE).map(({ id }) => id),
      ...(terms ? { terms } : { dealerId: '' }),
      reason: '',
      adjustOldBill: false,
    },
    send: (values) => correctAssignments(narrowed(values)),
    what: 'The correction',
    success: ({ items }) => `${counted(items.length, 'car')} corrected`,
    onDone: () => navigation.goBack(),
  });
  const preview = useEffectPreview(form, correctionsInput, correctAssignments, narrowed);
  const { field } = useController({ control: form.control, name: 'ids' });
  const chosenIds = stillListed(field.value);
  const cars = counted(chosenIds.length, 'car');

  return (
    <FormScreen form={form} {...header}>
      {children}
      {stays.length === 0 ? (
        <EmptyState icon="checkmark-circle" title={nothingToDo} />
      ) : (
        <>
          {!terms && <DealerField form={form} name="dealerId" label="Right dealer" exceptId={stays[0]?.dealerId} />}
          <CarChoice stays={stays} chosenIds={chosenIds} onChange={field.onChange} groupOf={groupOf} />
          <Callout tone="amber" text={correctionsInput.shape.ids.safeParse(chosenIds).error?.issues[0]?.message} />
          <CorrectionEnd
            form={form}
            preview={preview}
            feeLabel={`Fees of ${cars}`}
            reasonHint={terms ? 'Each dealer sees it' : PRIVATE_REASON}
            label={terms ? `Apply to ${cars}` : `Move ${cars}`}
          />
        </>
      )}
    </FormScreen>
  );
}
