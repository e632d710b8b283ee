import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/store/overlays';

/** A write with no form of its own. A refusal shows as a toast. */
export function useAction<Result, Input = void>(
  write: (input: Input) => Promise<Result>,
  onDone?: (result: Result) => void,
) {
  const { mutate, isPending } = useMutation({
    mutationFn: write,
    onSuccess: onDone,
    onError: ({ message }) => showToast(message),
  });
  return { run: mutate, busy: isPending };
}
