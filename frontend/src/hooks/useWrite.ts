import { SECOND_MS } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { ApiError, hasCode } from '@/api/client';
import { showFailure, showToast, showToastWith } from '@/store/overlays';
import { guardPresses } from '@/store/pressGuard';

/** How long the reload after a conflict may take to remove the form that shows it. */
const RELOAD_MS = 3 * SECOND_MS;

/** How a write's outcome is told, on whatever screen the user is by then. */
export interface Telling<Result> {
  /** Names the write for someone who has left its screen: "The payment". */
  what?: string;
  /** The toast after a success. Null where the screen that follows says it all. */
  success?: string | ((result: Result) => string) | null;
  /** Puts Undo on that toast. */
  undo?: (result: Result) => Promise<unknown>;
}

interface Reactions<Result> extends Telling<Result> {
  /** Runs only while its own screen is in front, so it may navigate. */
  onDone?: (result: Result) => void;
  onRefused: (error: Error) => void;
}

function failureOf(what: string, error: Error): string {
  const mayBeSaved = hasCode(error, 'unconfirmed') || hasCode(error, 'saved_unreadable') || hasCode(error, 'offline');
  return mayBeSaved ? `${what}: ${error.message}` : `${what} was not saved. ${error.message}`;
}

function tellSuccess<Result>({ what = 'Your change', success, undo }: Telling<Result>, result: Result): void {
  if (success === null) return;
  const text = typeof success === 'function' ? success(result) : (success ?? `${what} is saved`);
  if (!undo) return showToast(text);
  const onPress = () =>
    void undo(result).then(
      () => showToast('Undone'),
      (error: Error) => showFailure(failureOf('Undo', error)),
    );
  showToastWith({ label: 'Undo', onPress }, text);
}

/** What forms and actions share: a write whose outcome reaches the user, and never changes a screen but its own. */
export function useWrite<Input, Result>(send: (input: Input) => Promise<Result>, reactions: Reactions<Result>) {
  const navigation = useNavigation();
  const { mutateAsync, isPending, data, error } = useMutation({ mutationFn: (input: Input) => send(input) });
  const life = useRef<{ mounted: boolean; onReturn?: () => void; onRemoval?: () => void }>({ mounted: true });

  useEffect(() => {
    const own = life.current;
    own.mounted = true;
    const stop = navigation.addListener('focus', () => {
      own.onReturn?.();
      own.onReturn = undefined;
    });
    return () => {
      stop();
      own.mounted = false;
      own.onRemoval?.();
    };
  }, [navigation]);

  const inFront = () => life.current.mounted && navigation.isFocused();

  function succeed(result: Result) {
    if (reactions.success || reactions.undo || !inFront()) tellSuccess(reactions, result);
    if (inFront()) reactions.onDone?.(result);
    else life.current.onReturn = () => reactions.onDone?.(result);
  }

  function fail(refusal: Error) {
    // A doubt must outlast the screen, which a sign-out may be about to remove.
    if (!inFront() || hasCode(refusal, 'unconfirmed'))
      return showFailure(failureOf(reactions.what ?? 'Your change', refusal));
    reactions.onRefused(refusal);
    if (!(refusal instanceof ApiError && refusal.status === 409)) return;
    const untilMs = Date.now() + RELOAD_MS;
    life.current.onRemoval = () => Date.now() < untilMs && navigation.isFocused() && showToast(refusal.message);
  }

  function write(input: Input): Promise<void> {
    life.current.onRemoval = undefined;
    return mutateAsync(input).finally(guardPresses).then(succeed, fail);
  }

  return { write, busy: isPending, result: data, refusal: error };
}
