import { useRef, type PointerEvent, type ReactNode } from 'react';
import { TAP_SLOP, type Point } from '@/lib/photo-pose';
import type { PhotoGesturesProps } from './photo-gestures';

// gesture-handler would add 230 KB to every member's download, for a screen that only staff open.
export { Fragment as GestureRoot } from 'react';

const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);
const pointOf = ({ nativeEvent }: PointerEvent): Point => ({
  x: nativeEvent.offsetX,
  y: nativeEvent.offsetY,
});

export function PhotoGestures({ canDrag, onTap, onPinch, onDrag }: PhotoGesturesProps): ReactNode {
  const pointers = useRef(new Map<number, Point>());
  const travelled = useRef(0);

  function move(event: PointerEvent): void {
    const from = pointers.current.get(event.pointerId);
    if (!from) return;
    const to = pointOf(event);
    const other = [...pointers.current.values()].find((point) => point !== from);
    pointers.current.set(event.pointerId, to);
    travelled.current += distance(from, to);
    if (other) onPinch(distance(to, other) / Math.max(1, distance(from, other)), other);
    else onDrag({ x: to.x - from.x, y: to.y - from.y });
  }

  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        userSelect: 'none',
        cursor: canDrag ? 'grab' : 'zoom-in',
        touchAction: canDrag ? 'none' : 'pan-y',
      }}
      onPointerDown={(event) => {
        if (event.button !== 0) return;
        event.currentTarget.setPointerCapture(event.pointerId);
        pointers.current.set(event.pointerId, pointOf(event));
        travelled.current = pointers.current.size > 1 ? Infinity : 0;
      }}
      onPointerMove={move}
      onPointerUp={(event) =>
        pointers.current.delete(event.pointerId) &&
        travelled.current <= TAP_SLOP &&
        onTap(pointOf(event))
      }
      onPointerCancel={({ pointerId }) => pointers.current.delete(pointerId)}
    />
  );
}
