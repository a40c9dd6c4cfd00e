import { useNavigation } from 'expo-router';
import { goBack } from '@/components/ui/frame';

/** Goes back when a write is done, unless the member already did while it was on its way. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  return () => void (navigation.isFocused() && goBack());
}
