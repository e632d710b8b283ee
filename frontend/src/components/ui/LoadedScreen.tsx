import type { ReactNode } from 'react';
import type { Remote } from '@/api/queries';
import { LoadingBlocks, NotLoaded } from './Loaded';
import { Screen } from './Screen';

interface LoadedScreenProps<Data> {
  title: string;
  source: Remote<Data> & { isFetching?: boolean; isFetchedAfterMount?: boolean };
  /** For a page that only shows its data: what is held is drawn at once. */
  readOnly?: boolean;
  /** Draws the whole screen. */
  children: (data: Data) => ReactNode;
}

/** For a screen that cannot be drawn without its data, such as a form. It opens from the server's newest. */
export function LoadedScreen<Data>({ title, source, readOnly, children }: LoadedScreenProps<Data>) {
  const awaitingNewest = !readOnly && !source.isFetchedAfterMount && source.isFetching;
  if (source.data !== undefined && !awaitingNewest) return children(source.data);
  return <Screen title={title}>{awaitingNewest ? <LoadingBlocks /> : <NotLoaded source={source} />}</Screen>;
}
