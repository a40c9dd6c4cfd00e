import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { moved, zoomed, type Point, type Pose } from '@/lib/photo-pose';
import { PhotoGestures } from './photo-gestures';

const TAP_ZOOM = 3;

interface PhotoFrameProps {
  uri: string;
  alt: string;
  pose: Pose;
  onPose(change: (pose: Pose) => Pose): void;
}

/** Fills its parent. A tap zooms in on that spot or back out, a pinch zooms, and a drag moves. */
export function PhotoFrame({ uri, alt, pose, onPose }: PhotoFrameProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const share = ({ x, y }: Point): Point => ({ x: x / width, y: y / height });
  const spot = ({ x, y }: Point): Point => share({ x: x - width / 2, y: y - height / 2 });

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
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      <View style={placement}>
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
      <PhotoGestures
        canDrag={pose.zoom > 1}
        onTap={(at) => onPose((now) => zoomed(now, now.zoom > 1 ? 0 : TAP_ZOOM, spot(at)))}
        onPinch={(factor, at) => onPose((now) => zoomed(now, factor, spot(at)))}
        onDrag={(by) => onPose((now) => moved(now, share(by)))}
      />
    </View>
  );
}
