import { correctionInput, type Assignment, type Effect } from '@lotkeeper/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useId } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { correctAssignment } from '@/api/corrections';
import type { FormHandle } from '@/components/form/TextField';
import { useEditForm } from './useEditForm';
import { usePreview } from './usePreview';

/** A preview comes before the reason is typed, and does not depend on it. */
export const AS_PREVIEW = { reason: 'Preview', dryRun: true };

/** The real write, rolled back, for what a form holds now. `wanted` can narrow that, or say that it is not enough. */
export function useEffectPreview<Typed extends FieldValues, Clean, Result extends { effect: Effect }>(
  { control }: FormHandle<Typed, Clean>,
  schema: z.ZodType<Clean, Typed>,
  send: (values: Clean) => Promise<Result>,
  wanted: (values: Clean) => Clean | null = (values) => values,
) {
  const values = schema.safeParse({ ...useWatch({ control }), ...AS_PREVIEW }).data;
  return usePreview(useId(), values ? wanted(values) : null, send);
}

/** How a correction of one stay ends: the stay as it now is takes the place of the form, the menu and its old page. */
export function useCorrectionEnd(success: string) {
  const navigation = useNavigation();
  const onDone = ({ id, spaceId, endedAt }: Assignment) =>
    navigation.dispatch((state) => {
      const kept = state.routes.slice(0, -1);
      if (kept.at(-1)?.name === 'PutRight') kept.pop();
      if (['Space', 'Assignment'].includes(kept.at(-1)?.name ?? '')) kept.pop();
      const page = endedAt ? { name: 'Assignment', params: { id } } : { name: 'Space', params: { id: spaceId } };
      return CommonActions.reset({ ...state, routes: [...kept, page], index: kept.length } as typeof state);
    });
  return { what: 'The correction', success, onDone };
}

type Field = 'startedAt' | 'endedAt' | 'terms' | 'billedThrough';

/** A form that corrects some of a stay's own fields. It saves only at the fee that its preview showed. */
export function useFieldCorrection(assignment: Assignment, fields: Field[], success: string) {
  const form = useEditForm({
    schema: correctionInput,
    current: Object.fromEntries(fields.map((field) => [field, assignment[field]])) as Record<Field, unknown>,
    defaultValues: { reason: '', adjustOldBill: false },
    send: (changes): Promise<Assignment> =>
      correctAssignment(assignment.id, { ...changes, expectedFee: preview.data?.fee.amount }),
    ...useCorrectionEnd(success),
  });
  const preview = useEffectPreview(
    form,
    correctionInput,
    (changes) => correctAssignment(assignment.id, changes),
    (values) => {
      const changes = form.changesIn(values);
      return Object.keys(changes.expected).length > 0 ? { ...changes, expected: undefined } : null;
    },
  );
  return { form, preview };
}
