import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { Platform } from 'react-native';

export const fontFiles = { Inter_400Regular, Inter_500Medium, PlusJakartaSans_600SemiBold };

const family = (name: keyof typeof fontFiles): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const fonts = {
  regular: family('Inter_400Regular'),
  medium: family('Inter_500Medium'),
  heading: family('PlusJakartaSans_600SemiBold'),
};
