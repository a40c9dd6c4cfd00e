import type { HangCard } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { NewMessages } from '@/components/thread/new-messages';
import { useMyHangs } from '@/hooks/hangs';
import { hangAsOf } from '@/lib/hang-time';

/**
 * New messages from the member's hangs that Home doesn't list, because they have started or are
 * at an airport that the member has left. Asking for them also saves My Hangs for a lost signal.
 */
export function OwnThreads({ listed, now }: { listed: HangCard[]; now: Date }): ReactNode {
  return useMyHangs('upcoming')
    .items.filter(({ id }) => !listed.some((hang) => hang.id === id))
    .map((hang) => <NewMessages key={hang.id} hang={hangAsOf(hang, now)} namesHang />);
}
