import { useEffect, useId } from 'react';
import { workInHand } from '@/store/workInHand';

/** While this holds, the web app does not reload itself for a new version. */
export function useWorkInHand(holds = true): void {
  const mark = useId();
  useEffect(() => {
    if (!holds) return;
    workInHand.add(mark);
    return () => void workInHand.delete(mark);
  }, [holds, mark]);
}
