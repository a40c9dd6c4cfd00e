import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { Platform } from 'react-native';

// Emphasis uses the title face, since each further weight of Inter adds 343 kB to the app.
export const fontFiles = { Inter_400Regular, PlusJakartaSans_700Bold, IBMPlexMono_500Medium };

const family = (name: keyof typeof fontFiles, fallback = 'system-ui, sans-serif'): string =>
  Platform.OS === 'web' ? `${name}, ${fallback}` : name;

export const fonts = {
  regular: family('Inter_400Regular'),
  bold: family('PlusJakartaSans_700Bold'),
  mono: family('IBMPlexMono_500Medium', 'ui-monospace, monospace'),
};
