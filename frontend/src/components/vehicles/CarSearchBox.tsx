import { useState } from 'react';
import { SearchBox } from '@/components/form/Input';
import { useDebounced } from '@/hooks/useDebounced';

/** `q` follows the typing after a pause, and is gone as soon as the box is empty. */
export function useCarSearch() {
  const [typed, setTyped] = useState('');
  const settled = useDebounced(typed.trim());
  return { typed, setTyped, q: (typed.trim() && settled) || undefined };
}

export function CarSearchBox({ label, search }: { label: string; search: ReturnType<typeof useCarSearch> }) {
  return <SearchBox label={label} value={search.typed} onChangeText={search.setTyped} />;
}
