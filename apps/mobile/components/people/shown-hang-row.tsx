import type { HangHeading, ShownHang } from '@crew-meetup/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ItemRow } from '@/components/ui/item-row';
import { useNow } from '@/hooks/now';
import { describeMoment, steadyClock } from '@/lib/hang-time';

/** "LHR · Today 19:00". */
export const describeHeading = (heading: HangHeading, now: Date): string =>
  `${heading.airportIata} · ${describeMoment(new Date(heading.startAt), steadyClock(heading.utcOffsetMinutes), now)}`;

export function ShownHangRow({ hang }: { hang: ShownHang }): ReactNode {
  return (
    <ItemRow
      title={hang.title}
      subtitle={describeHeading(hang, useNow())}
      onPress={() => router.push(`/met/${hang.id}`)}
    />
  );
}
