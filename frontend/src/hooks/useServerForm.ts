import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { get, useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type * as z from 'zod';
import { ApiError } from '@/api/client';

interface Options<Typed extends FieldValues, Clean extends FieldValues, Result> {
  /** The same schema that the server checks the call with. */
  schema: z.ZodType<Clean, Typed>;
  defaultValues: DefaultValues<Typed>;
  send: (values: Clean) => Promise<Result>;
  /** What the fields hold after a save, for a form that is used again. */
  nextValues?: (result: Result, typed: Typed) => Typed;
  onDone?: (result: Result) => void;
}

/** A form that saves to the server. A refusal shows beside its field, or else as `problem`, and loses nothing. */
export function useServerForm<Typed extends FieldValues, Clean extends FieldValues, Result>({
  schema,
  defaultValues,
  send,
  nextValues,
  onDone,
}: Options<Typed, Clean, Result>) {
  const form = useForm<Typed, unknown, Clean>({ resolver: zodResolver(schema), defaultValues });
  const { mutateAsync, isPending, data: result, error: refusal } = useMutation({ mutationFn: send });
  // A ref, because a second tap can come before the button is redrawn as busy.
  const saving = useRef(false);

  function showRefusal(error: Error) {
    const fields = Object.entries((error instanceof ApiError && error.reply.fields) || {});
    const onForm = fields.filter(([name]) => get(form.getValues(), name) !== undefined);
    onForm.forEach(([name, message]) => form.setError(name as Path<Typed>, { message }));
    if (onForm.length === 0) form.setError('root', { message: fields[0]?.[1] ?? error.message });
  }

  async function save(values: Clean) {
    if (saving.current) return;
    saving.current = true;
    await mutateAsync(values).then((saved) => {
      const typed = form.getValues();
      form.reset(nextValues?.(saved, typed) ?? typed);
      onDone?.(saved);
    }, showRefusal);
    saving.current = false;
  }

  return {
    ...form,
    result,
    refusal,
    busy: isPending,
    problem: form.formState.errors.root?.message,
    submit: () => void form.handleSubmit(save)(),
    /** Whether leaving now would throw away something typed. */
    unsaved: form.formState.isDirty && !isPending,
    isSaving: () => saving.current,
  };
}
