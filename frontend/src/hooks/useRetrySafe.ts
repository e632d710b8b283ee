import { useRef } from 'react';
import { ApiError, hasCode } from '@/api/client';
import { newId } from '@/utils/newId';

const UNANSWERED = {
  code: 'offline',
  message: 'No answer came, so this may already be recorded. Send it again to be sure: it is never recorded twice.',
};

/** Gives every try at one payment or waiver the same id, so that a retry after a lost reply writes nothing twice. */
export function useRetrySafe() {
  const id = useRef<string>(null);
  return async <Result>(send: (id: string) => Promise<Result>): Promise<Result> => {
    try {
      return await send((id.current ??= newId()));
    } catch (error) {
      if (hasCode(error, 'offline')) throw new ApiError(0, UNANSWERED);
      if (!hasCode(error, 'id_reused')) throw error;
      id.current = null;
      throw new Error('Your earlier try did go through, and the figures above include it. Go on only to add another.', {
        cause: error,
      });
    }
  };
}
