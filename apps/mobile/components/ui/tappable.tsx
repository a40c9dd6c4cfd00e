import { use, useLayoutEffect, useRef, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { playHaptic, type Haptic } from '@/services/haptics';
import { notePlaceFreed } from './deciding-controls';
import { useAriaAndSpaceKey } from './use-aria-and-space-key';
import { DefaultSubject, useTapGuard, type Subject } from './use-tap-guard';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  /** Announced as disabled, but `onPress` still runs, so that it can say why. */
  unavailable?: boolean;
  /**
   * For a control that decides something: what it decides about. It then ignores presses for half
   * a second after it takes another control's place, and looks the same meanwhile.
   */
  decides?: Subject;
  haptic?: Haptic;
}

const DIMMED = { opacity: 0.6 };

/** The base of everything that can be pressed. */
export function Tappable({
  style,
  pressedStyle = DIMMED,
  unavailable,
  decides,
  haptic,
  onPress,
  children,
  ...rest
}: TappableProps): ReactNode {
  const control = useRef<View>(null);
  const isGuarded = useTapGuard(decides ?? use(DefaultSubject), control);
  useLayoutEffect(() => notePlaceFreed, []);
  const inactive = Boolean(unavailable || rest.disabled || isGuarded);
  useAriaAndSpaceKey(control, inactive);
  return (
    <Pressable
      ref={control}
      role="button"
      aria-disabled={inactive}
      {...rest}
      // On a phone, `disabled={false}` would override aria-disabled.
      disabled={rest.disabled || undefined}
      style={({ pressed }) => [style, pressed && !isGuarded && pressedStyle]}
      onPress={(event) => {
        if (isGuarded) return;
        notePlaceFreed();
        if (haptic) playHaptic(haptic);
        onPress?.(event);
      }}
    >
      {/* Android passes over a view that is announced as disabled, and takes taps on its children only. */}
      {unavailable && Platform.OS === 'android' && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
      {children}
    </Pressable>
  );
}
