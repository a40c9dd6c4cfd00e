import type { Page, Person, SharedContext } from '@crew-meetup/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import { api } from '@/services/api';
import { currentAirport } from '@/stores/presence';
import { queryClient } from '@/stores/query-client';
import { showToast } from '@/stores/toasts';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useWrite, type Write } from './useWrite';

export type NamedPerson = Pick<Person, 'id' | 'firstName'>;

export const usePerson = (id: string, context: SharedContext): UseQueryResult<Person> =>
  useQuery({
    queryKey: keys.person(id, context),
    queryFn: () => api.getPerson({ params: { id }, query: context, airport: currentAirport() }),
    gcTime: 0,
  });

export const useBlockedPeople = (): PagedQuery<Page<NamedPerson>> =>
  usePagedQuery(keys.blocks, (cursor) => api.listBlocks({ query: { cursor } }));

export const useBlock = (onDone: () => void): Write<NamedPerson, unknown> =>
  useWrite(({ id }: NamedPerson) => api.block({ params: { userId: id } }), {
    refresh: [keys.content, keys.blocks],
    onSuccess(_, { firstName: name }) {
      // A closed screen would show the person once more while it refetched.
      queryClient.removeQueries({ queryKey: keys.content, type: 'inactive' });
      showToast(t('people.block.done', { name }), { tone: 'good' });
      onDone();
    },
  });

export const useUnblock = (onDone: () => void): Write<NamedPerson, unknown> =>
  useWrite(({ id }: NamedPerson) => api.unblock({ params: { userId: id } }), {
    refresh: [keys.content, keys.blocks],
    onSuccess(_, { firstName: name }) {
      showToast(t('people.blocked.done', { name }), { tone: 'good' });
      onDone();
    },
  });
