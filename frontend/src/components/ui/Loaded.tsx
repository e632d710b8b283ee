import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ApiError } from '@/api/client';
import type { Remote } from '@/api/queries';
import { colors, radii } from '@/theme';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { Pulse } from './Pulse';

export function LoadingBlocks({ count = 3 }: { count?: number }) {
  return (
    <Pulse>
      <Column role="progressbar" aria-label="Loading">
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.block} />
        ))}
      </Column>
    </Pulse>
  );
}

/** Stands in for data that has not come: grey blocks, or why not and a way to try again. */
export function NotLoaded({ source, blocks }: { source: Remote; blocks?: number }) {
  const { error } = source;
  if (!error) return <LoadingBlocks count={blocks} />;
  if (error instanceof ApiError && error.status >= 400 && error.status < 500) {
    return <EmptyState icon="help-circle-outline" title="This cannot be shown" hint={error.message} />;
  }
  const retry = { label: 'Try again', variant: 'outlined', onPress: () => void source.refetch() } as const;
  return (
    <EmptyState icon="cloud-offline-outline" title="This could not be loaded" hint={error.message} action={retry} />
  );
}

interface LoadedProps<Data> {
  source: Remote<Data>;
  blocks?: number;
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({ source, blocks, children }: LoadedProps<Data>) {
  return source.data === undefined ? <NotLoaded source={source} blocks={blocks} /> : children(source.data);
}

const styles = StyleSheet.create({
  block: { height: 112, borderRadius: radii.card, backgroundColor: colors.hairline },
});
