import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { moved, zoomed, type Point, type Pose } from '@/lib/photo-pose';

const TAP_ZOOM = 3;

export interface PhotoFrameProps {
  uri: string;
  alt: string;
  pose: Pose;
  onPose(change: (pose: Pose) => Pose): void;
}

/** Fills its parent. A tap zooms in on that spot or back out, a pinch zooms, and a drag moves. */
export function PhotoFrame({ uri, alt, pose, onPose }: PhotoFrameProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const share = (x: number, y: number): Point => ({ x: x / width, y: y / height });
  const spot = (x: number, y: number): Point => share(x - width / 2, y - height / 2);
  const isZoomed = pose.zoom > 1;

  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) =>
          onPose((now) => zoomed(now, scaleChange, spot(focalX, focalY))),
        ),
      // Otherwise a drag scrolls the page.
      Gesture.Pan()
        .runOnJS(true)
        .enabled(isZoomed)
        .minDistance(4)
        .onChange(({ changeX, changeY }) => onPose((now) => moved(now, share(changeX, changeY)))),
    ),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(4)
      .onStart(({ x, y }) => onPose((now) => zoomed(now, now.zoom > 1 ? 0 : TAP_ZOOM, spot(x, y)))),
  );

  // Laid out with its sides swapped, a photo on its side fits the frame once it is turned.
  const overhang = pose.quarterTurns % 2 ? (width - height) / 2 : 0;
  const placement = {
    position: 'absolute',
    left: overhang,
    right: overhang,
    top: -overhang,
    bottom: -overhang,
    transform: [
      { translateX: pose.x * width },
      { translateY: pose.y * height },
      { scale: pose.zoom },
      { rotate: `${pose.quarterTurns * 90}deg` },
    ],
  } as const;

  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={StyleSheet.absoluteFill}
      >
        <View style={[placement, { pointerEvents: 'none' }]}>
          <Image
            source={{ uri }}
            alt={alt}
            aria-label={alt}
            resizeMode="contain"
            // Keeps every pixel for zooming: Android would shrink the photo to its frame.
            resizeMethod="scale"
            fadeDuration={0}
            style={{ flex: 1 }}
          />
        </View>
      </View>
    </GestureDetector>
  );
}
