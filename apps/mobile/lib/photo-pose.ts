export interface Point {
  x: number;
  y: number;
}

/** How a photo lies in its frame. The offset is from the centre, in frame widths and heights. */
export interface Pose extends Point {
  zoom: number;
  quarterTurns: number;
}

export const MOST_ZOOM = 8;
/** A finger that moves further than this many pixels is dragging, not tapping. */
export const TAP_SLOP = 6;
export const AT_REST: Pose = { zoom: 1, x: 0, y: 0, quarterTurns: 0 };

const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

/** Never so far that the photo leaves the frame. */
export function moved(pose: Pose, by: Point): Pose {
  const reach = (pose.zoom - 1) / 2;
  return {
    ...pose,
    x: clamp(pose.x + by.x, -reach, reach),
    y: clamp(pose.y + by.y, -reach, reach),
  };
}

/** What is under `anchor` stays there. */
export function zoomed(pose: Pose, factor: number, anchor: Point = { x: 0, y: 0 }): Pose {
  const zoom = clamp(pose.zoom * factor, 1, MOST_ZOOM);
  const growth = zoom / pose.zoom - 1;
  return moved(
    { ...pose, zoom },
    { x: (pose.x - anchor.x) * growth, y: (pose.y - anchor.y) * growth },
  );
}

export const turned = ({ quarterTurns }: Pose): Pose => ({
  ...AT_REST,
  quarterTurns: (quarterTurns + 1) % 4,
});
