import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TAP_SLOP, type Point } from '@/lib/photo-pose';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

/** Points are in pixels from the top left corner. */
export interface PhotoGesturesProps {
  /** Otherwise a drag scrolls the page. */
  canDrag: boolean;
  onTap(at: Point): void;
  onPinch(factor: number, at: Point): void;
  onDrag(by: Point): void;
}

/** A clear layer over a photo. It needs a `GestureRoot` around the screen. */
export function PhotoGestures({ canDrag, onTap, onPinch, onDrag }: PhotoGesturesProps): ReactNode {
  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX: x, focalY: y }) => onPinch(scaleChange, { x, y })),
      Gesture.Pan()
        .runOnJS(true)
        .enabled(canDrag)
        .minDistance(TAP_SLOP)
        .onChange(({ changeX: x, changeY: y }) => onDrag({ x, y })),
    ),
    Gesture.Tap().runOnJS(true).maxDistance(TAP_SLOP).onStart(onTap),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
