import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { get, useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type * as z from 'zod';
import { ApiError, hasCode } from '@/api/client';
import { usePressGuard } from '@/store/pressGuard';
import { newId } from '@/utils/newId';
import { useWorkInHand } from './useWorkInHand';
import { useWrite, type Telling } from './useWrite';

export interface ServerFormOptions<
  Typed extends FieldValues,
  Clean extends FieldValues,
  Result,
> extends Telling<Result> {
  /** The same schema that the server checks the call with. */
  schema: z.ZodType<Clean, Typed>;
  defaultValues: DefaultValues<Typed>;
  /** `id` is for a record whose id the app makes, such as a payment. It is the same for every try at saving it. */
  send: (values: Clean, intent: { id: string }) => Promise<Result>;
  /** What the fields hold after a save, for a form that is used again. */
  nextValues?: (result: Result, typed: Typed) => Typed;
  /** Runs only while the form's screen is in front, so it may navigate. */
  onDone?: (result: Result) => void;
}

/** A form that saves to the server. A refusal shows beside its field, or else as `problem`, and loses nothing. */
export function useServerForm<Typed extends FieldValues, Clean extends FieldValues, Result>({
  schema,
  defaultValues,
  send,
  nextValues,
  ...reactions
}: ServerFormOptions<Typed, Clean, Result>) {
  const form = useForm<Typed, unknown, Clean>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, errors } = form.formState;
  useWorkInHand(isDirty);
  // A ref, because a second tap can come before the button is redrawn as busy.
  const saving = useRef(false);
  const recordId = useRef<string>(null);

  async function sendAndReset(values: Clean) {
    const saved = await send(values, { id: (recordId.current ??= newId()) });
    recordId.current = null;
    const typed = form.getValues();
    form.reset(nextValues?.(saved, typed) ?? typed);
    return saved;
  }

  function onRefused(error: Error) {
    if (hasCode(error, 'id_reused')) recordId.current = null;
    const fields = Object.entries((error instanceof ApiError && error.reply.fields) || {});
    const onForm = fields.filter(([name]) => get(form.getValues(), name) !== undefined);
    onForm.forEach(([name, message]) => form.setError(name as Path<Typed>, { message }));
    if (onForm.length === 0) form.setError('root', { message: fields[0]?.[1] ?? error.message });
  }

  const { write, ...state } = useWrite(sendAndReset, { ...reactions, onRefused });

  async function save(values: Clean) {
    if (saving.current) return;
    saving.current = true;
    await write(values).finally(() => (saving.current = false));
  }

  function submit() {
    // Enter, pressed twice, passes no button's guard.
    const justSaved = state.result !== undefined && !isDirty && usePressGuard.getState().up;
    if (!justSaved) void form.handleSubmit(save)();
  }

  return {
    ...form,
    ...state,
    problem: errors.root?.message,
    submit,
    /** Whether leaving now would throw away something typed. */
    unsaved: isDirty && !state.busy,
    isSaving: () => saving.current,
  };
}
