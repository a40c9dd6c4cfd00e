import { Platform } from 'react-native';

/** Lets a browser's arrow keys scroll a view that holds only text. */
export const KEYBOARD_SCROLLABLE = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};
