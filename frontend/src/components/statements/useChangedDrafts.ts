import type { Close, Statement } from '@lotkeeper/core';
import { useMemo, useState } from 'react';

const contentOf = ({ dealerId, opening, lines }: Statement) => JSON.stringify([dealerId, opening, lines]);

/** The dealers whose drafts differ from the first that were shown, or null while none has. */
export function useChangedDrafts(drafts: Close | undefined): Set<string> | null {
  const [first, setFirst] = useState(drafts);
  if (drafts && !first) setFirst(drafts);
  return useMemo(() => {
    if (!first || !drafts || first.fingerprint === drafts.fingerprint) return null;
    const read = new Set(first.items.map(contentOf));
    return new Set(drafts.items.filter((draft) => !read.has(contentOf(draft))).map(({ dealerId }) => dealerId));
  }, [first, drafts]);
}
