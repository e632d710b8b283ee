import { useWindowDimensions } from 'react-native';
import { sizes } from '@/theme';

/** Whether there is room for a table. Large text needs more of it. */
export function useIsDesk(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= sizes.desk * Math.max(1, fontScale);
}
