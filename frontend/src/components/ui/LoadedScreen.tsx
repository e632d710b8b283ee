import type { ReactNode } from 'react';
import type { Remote } from '@/api/queries';
import { NotLoaded } from './Loaded';
import { Screen } from './Screen';

interface LoadedScreenProps<Data> {
  title: string;
  source: Remote<Data>;
  /** Draws the whole screen. */
  children: (data: Data) => ReactNode;
}

/** For a screen that cannot be drawn without its data, such as a form that starts from it. */
export function LoadedScreen<Data>({ title, source, children }: LoadedScreenProps<Data>) {
  if (source.data !== undefined) return children(source.data);
  return (
    <Screen title={title}>
      <NotLoaded source={source} />
    </Screen>
  );
}
