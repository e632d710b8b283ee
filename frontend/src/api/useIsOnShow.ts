import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

/** As `useIsFocused`, but a screen that is left is redrawn only after the one that takes its place. */
export function useIsOnShow(): boolean {
  const navigation = useNavigation();
  const [onShow, setOnShow] = useState(navigation.isFocused);
  useEffect(() => {
    const follow = () => setOnShow(navigation.isFocused());
    follow();
    const offFocus = navigation.addListener('focus', follow);
    const offBlur = navigation.addListener('blur', () => startTransition(follow));
    return () => [offFocus, offBlur].forEach((off) => off());
  }, [navigation]);
  return onShow;
}
