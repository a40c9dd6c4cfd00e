import { useRef, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useBrowserManners } from './use-browser-manners';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  /** Announced as disabled, but `onPress` still runs, so that it can say why. */
  unavailable?: boolean;
}

const DIMMED = { opacity: 0.6 };

/** The base of everything that can be pressed. */
export function Tappable({
  style,
  pressedStyle = DIMMED,
  unavailable,
  children,
  ...rest
}: TappableProps): ReactNode {
  const control = useRef<View>(null);
  const inactive = Boolean(unavailable || rest.disabled);
  useBrowserManners(control, inactive);
  return (
    <Pressable
      ref={control}
      role="button"
      aria-disabled={inactive}
      {...rest}
      // On a phone, `disabled={false}` would override aria-disabled.
      disabled={rest.disabled || undefined}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    >
      {/* Android passes over a view that is announced as disabled, and takes taps on its children only. */}
      {unavailable && Platform.OS === 'android' && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
      {children}
    </Pressable>
  );
}
