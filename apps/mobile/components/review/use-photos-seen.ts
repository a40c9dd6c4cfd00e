import { photoKinds, type PhotoKind } from '@crew-meetup/shared';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { useScreenInFront } from '@/components/ui/use-screen-in-front';
import { isInForeground } from '@/services/foreground';
import type { Leased } from '@/sync/review-leases';

const SEEN_AFTER_MS = 1000;
const LOOK_EVERY_MS = 100;

export type PhotoViews = Record<PhotoKind, RefObject<View | null>>;

// React Native's views have this method of the DOM too.
const boxOf = (view: unknown): DOMRect | undefined =>
  (view as Partial<Element> | null)?.getBoundingClientRect?.();

function isScrolledAway(photo: View | null, scroll: ScrollView | null): boolean {
  const [box, window] = [boxOf(photo), boxOf(scroll)];
  if (!box || !window) return false;
  const shown = Math.min(box.bottom, window.bottom) - Math.max(box.top, window.top);
  return shown < Math.min(box.height, window.height) / 2;
}

/** Whether at least half of each photo has been on screen for a second. `views` go on the photos. */
export function usePhotosSeen(
  leased: Leased | undefined,
  scroll: RefObject<ScrollView | null>,
): { areSeen: boolean; views: PhotoViews } {
  const [selfie, badge] = [useRef<View>(null), useRef<View>(null)];
  const [seenSerial, setSeenSerial] = useState<number>();
  const isInFront = useScreenInFront();
  const serial = leased?.selfie && leased.badge ? leased.serial : undefined;
  const areSeen = serial !== undefined && serial === seenSerial;

  useEffect(() => {
    if (serial === undefined || areSeen || !isInFront) return;
    const views = { selfie, badge };
    const shownMs = { selfie: 0, badge: 0 };
    const timer = setInterval(() => {
      for (const kind of isInForeground() ? photoKinds : []) {
        if (!isScrolledAway(views[kind].current, scroll.current)) shownMs[kind] += LOOK_EVERY_MS;
      }
      if (Math.min(shownMs.selfie, shownMs.badge) >= SEEN_AFTER_MS) setSeenSerial(serial);
    }, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [serial, areSeen, isInFront, scroll, selfie, badge]);

  return { areSeen, views: { selfie, badge } };
}
