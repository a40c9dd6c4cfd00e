import { useWindowDimensions } from 'react-native';
import { size } from '@/theme';

export function useWideWindow(): boolean {
  return useWindowDimensions().width >= size.wideWindow;
}
