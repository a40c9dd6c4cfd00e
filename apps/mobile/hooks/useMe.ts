import type { Me } from '@crew-meetup/shared';
import { useState } from 'react';
import { useSessionStore } from '@/stores/session-state';

/** The signed-in account. A screen that is sliding away after sign-out keeps its last one. */
export function useMe(): Me {
  const me = useSessionStore((session) => session.me);
  const [last, setLast] = useState(me);
  if (me && me !== last) setLast(me);
  const account = me ?? last;
  if (!account) throw new Error('useMe is for screens behind a signed-in guard.');
  return account;
}
