import type { Me } from '@crew-meetup/shared';
import { QueryObserver } from '@tanstack/react-query';
import type { Failure } from '@/lib/failure';
import { keys } from '@/lib/query-keys';
import type { Api } from '@/services/api';
import type { AnswerCache } from '@/services/query-cache';
import type { AccountServices } from './account-services';

export interface CachedMe extends Pick<AccountServices, 'currentMe' | 'setMe' | 'onMeChange'> {
  /** The server has been asked for the account, and hasn't given it. */
  isUnreachable(): boolean;
  /** Some refusals of any request say that the account has changed. */
  followRefusal(failure: Failure): void;
}

export function cacheMe(api: Api, { queryClient, refresh }: AnswerCache, known?: Me): CachedMe {
  if (known) queryClient.setQueryData(keys.me, known);
  const observer = new QueryObserver(queryClient, {
    queryKey: keys.me,
    queryFn: () => api.getMe(),
    refetchOnMount: !known,
    // Otherwise live updates fetch it.
    refetchOnReconnect: ({ state }) => !state.data || state.data.status === 'suspended',
  });
  const currentMe = (): Me | undefined => queryClient.getQueryData(keys.me);

  function setMe(me: Me): void {
    // An answer on its way may be older than this one, or newer: ask again.
    const wasFetching = queryClient.isFetching({ queryKey: keys.me }) > 0;
    void queryClient.cancelQueries({ queryKey: keys.me });
    queryClient.setQueryData(keys.me, me);
    if (wasFetching) void refresh(keys.me);
  }

  return {
    currentMe,
    setMe,
    onMeChange: (listener) => observer.subscribe(() => listener()),
    isUnreachable() {
      const { isError, isPaused } = observer.getCurrentResult();
      return isError || isPaused;
    },
    followRefusal({ detail }) {
      const me = currentMe();
      // Content closes now, without waiting for the account to be fetched.
      if (detail?.code === 'suspended' && me) setMe({ ...me, status: 'suspended' });
      if (['not_verified', 'not_staff', 'membership_required'].includes(detail?.code ?? '')) {
        void refresh(keys.me);
      }
    },
  };
}
