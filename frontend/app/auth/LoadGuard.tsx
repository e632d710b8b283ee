import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LoadingBlocks } from '@/components/ui/Loaded';
import { page } from '@/components/ui/Screen';
import { EntryPage } from './EntryPage';

export const Opening = () => (
  <View style={[page.width, page.padding]}>
    <LoadingBlocks />
  </View>
);

/** A failed download or a crash leaves a way on, and not a blank page. */
export class LoadGuard extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <EntryPage title="This could not be opened" intro="All that was saved is safe on the server.">
        <Button label="Reload" onPress={() => void reloadAppAsync()} />
      </EntryPage>
    );
  }
}
