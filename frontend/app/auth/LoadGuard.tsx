import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EntryPage } from './EntryPage';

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
