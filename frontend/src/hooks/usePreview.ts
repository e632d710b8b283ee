import { hashKey, keepPreviousData, skipToken } from '@tanstack/react-query';
import { useScreenQuery, type Remote } from '@/api/queries';
import { useDebounced } from './useDebounced';
import { useWorkInHand } from './useWorkInHand';

export interface Preview<Result> extends Remote<Result> {
  /** `data` answers the input as it now stands. Until then it is the last answer, and must not be confirmed. */
  ready: boolean;
}

/**
 * What a write would do, asked once typing has paused. `input` is null while there is nothing to ask. It does not poll,
 * since figures must not change under a thumb that is about to confirm them, but a refused write asks it again.
 */
export function usePreview<Input, Result>(
  name: string,
  input: Input | null,
  dryRun: (input: Input) => Promise<Result>,
): Preview<Result> {
  useWorkInHand(input !== null);
  const typed = hashKey([input]);
  const paused = useDebounced(typed) === typed;
  const { data, error, dataUpdatedAt, isStale, refetch, isSuccess, isFetching, isPlaceholderData } =
    useScreenQuery<Result>({
      queryKey: ['preview', name, typed],
      queryFn: input === null ? skipToken : () => dryRun(input),
      enabled: paused && input !== null,
      placeholderData: input === null ? undefined : keepPreviousData,
      refetchInterval: false,
      structuralSharing: false,
      gcTime: 0,
    });
  return { data, error, dataUpdatedAt, isStale, refetch, ready: isSuccess && !isFetching && !isPlaceholderData };
}
