import { useEffect, type ComponentType } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { LoadingBlocks } from '@/components/ui/Loaded';
import { page } from '@/components/ui/Screen';
import { LoadGuard } from './LoadGuard';

const useScreens = create<{ Shell?: ComponentType; failure?: unknown }>(() => ({}));

/**
 * One import for all signed-in screens: with two, Metro would put the code they share in the first download.
 * Not `lazy`, since React keeps a fallback on show for 300 ms however soon the screens arrive.
 */
export function fetchMemberScreens(): void {
  import('../MemberShell').then(
    (screens) => useScreens.setState({ Shell: screens.default }),
    (failure: unknown) => useScreens.setState({ failure }),
  );
}

function Screens() {
  const { Shell, failure } = useScreens();
  useEffect(() => fetchMemberScreens(), []);
  if (Shell) return <Shell />;
  if (failure) throw failure;
  return (
    <View style={[page.width, page.padding]}>
      <LoadingBlocks />
    </View>
  );
}

export const Member = () => (
  <LoadGuard>
    <Screens />
  </LoadGuard>
);
