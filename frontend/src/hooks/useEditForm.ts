import { useEffect, useEffectEvent, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { hasCode } from '@/api/client';
import { changesFrom, followNewest } from '@/utils/edits';
import { useServerForm, type ServerFormOptions } from './useServerForm';

/** The record's fields that were changed, the form's other fields, and what the user saw. */
type Changes<Clean, Name extends PropertyKey> = Omit<Clean, Name | 'expected'> &
  Partial<Omit<Clean, 'expected'>> & { expected: FieldValues };

interface Options<Typed extends FieldValues, Clean extends FieldValues, Result, Name extends keyof Typed> extends Omit<
  ServerFormOptions<Typed, Clean, Result>,
  'defaultValues' | 'send' | 'nextValues'
> {
  /** The fields that can be changed, exactly as the server last gave them, nulls included. */
  current: Record<Name, unknown>;
  /** The form's other fields, such as a reason. They are always sent. */
  defaultValues?: DefaultValues<Typed>;
  send: (changes: Changes<Clean, NoInfer<Name>>) => Promise<Result>;
}

/**
 * A form that changes a record. It sends only what the user changed, with what they saw as `expected`. Fields that
 * they have not touched follow the server.
 */
export function useEditForm<Typed extends FieldValues, Clean extends FieldValues, Result, Name extends keyof Typed>({
  current,
  defaultValues,
  send,
  ...options
}: Options<Typed, Clean, Result, Name>) {
  const [seen, setSeen] = useState<FieldValues>(current);
  const changesIn = (values: Partial<Clean | Typed>) => changesFrom(seen, values) as Changes<Clean, Name>;

  const form = useServerForm({
    ...options,
    defaultValues: { ...defaultValues, ...current } as DefaultValues<Typed>,
    async send(values: Clean) {
      const changes = changesIn(values);
      const changed = Object.keys(changes.expected);
      if (changed.length === 0) throw new Error('Nothing has been changed yet.');
      const result = await send(changes);
      setSeen({ ...seen, ...Object.fromEntries(changed.map((name) => [name, values[name]])) });
      return result;
    },
    // What was saved, as the server holds it: "15" has become "15.00".
    nextValues: (_result, typed) => ({ ...typed, ...options.schema.safeParse(typed).data, ...defaultValues }),
  });

  // The refusal has told the user what the record holds now, so their next save may replace that.
  const toldOf = hasCode(form.refusal, 'state_changed') ? form.refusal : null;
  const newest = JSON.stringify(current);
  const follow = useEffectEvent(() => {
    if (newest === JSON.stringify(seen)) return;
    const typed = form.getValues();
    form.reset({ ...defaultValues, ...current } as Typed, {
      keepValues: true,
      keepErrors: true,
      keepIsSubmitted: true,
    });
    const followed = followNewest(current, seen, typed, typed) as Typed;
    form.reset(followed, { keepDefaultValues: true, keepErrors: true, keepIsSubmitted: true });
    setSeen(toldOf ? current : (followNewest(current, seen, typed, seen) as FieldValues));
  });
  // eslint-disable-next-line react-hooks/set-state-in-effect -- what was seen depends on the form's own store
  useEffect(() => follow(), [newest, toldOf]);

  return { ...form, /** What saving these values would send, for a preview. */ changesIn };
}
