import { Appearance } from 'react-native';
import type { Scheme } from './palette';

/** Makes what the system draws, such as the keyboard, follow the member's choice. */
export function setSystemAppearance(choice: Scheme | 'system'): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
