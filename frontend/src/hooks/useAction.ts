import { useRef, useState } from 'react';
import { showToast } from '@/store/overlays';
import { DOUBLE_TAP_MS } from '@/store/pressGuard';
import { useWrite, type Telling } from './useWrite';

interface Options<Input, Result> extends Telling<Result> {
  /** Names what an input acts on, where a second tap would undo the first: a switch, or a cell of the map. */
  toggles?: (input: Input) => string;
}

/** A write with no form of its own. A refusal shows as a toast. `onDone` runs only while its screen is in front. */
export function useAction<Result, Input = void>(
  send: (input: Input) => Promise<Result>,
  onDone?: (result: Result) => void,
  { toggles, ...telling }: Options<Input, Result> = {},
) {
  const { write, ...state } = useWrite(send, { ...telling, onDone, onRefused: ({ message }) => showToast(message) });
  // A ref too, because a second tap can come before anything is redrawn.
  const targets = useRef(new Set<unknown>());
  const [held, setHeld] = useState<unknown[]>([]);

  function run(input: Input): void {
    const target = toggles ? toggles(input) : input;
    if (targets.current.has(target)) return;
    setHeld([...targets.current.add(target)]);
    function release() {
      targets.current.delete(target);
      setHeld([...targets.current]);
    }
    void write(input).finally(() => (toggles ? setTimeout(release, DOUBLE_TAP_MS) : release()));
  }

  return { ...state, run, /** The toggles that ignore taps for now. */ held };
}
