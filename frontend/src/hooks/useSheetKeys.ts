import { useEffect, useRef } from 'react';
import { BackHandler, type View } from 'react-native';

/** Android's Back closes a sheet. The ref is for its content, which only a browser needs. */
export function useSheetKeys(onClose: () => void) {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);
  return useRef<View>(null);
}
