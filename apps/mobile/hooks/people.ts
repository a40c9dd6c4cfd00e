import {
  reportInput,
  type Page,
  type Person,
  type ReportTarget,
  type SharedContext,
} from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import { showToast } from '@/stores/toasts';
import { useAccount } from './account';
import { useFormWrite, type FormWrite } from './form-write';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { useWrite, type Write } from './write';

export type NamedPerson = Pick<Person, 'id' | 'firstName'>;

export function usePerson(id: string, context: SharedContext): UseQueryResult<Person> {
  const { api, presence } = useAccount();
  return useQuery({
    queryKey: keys.person(id, context),
    queryFn: () =>
      api.getPerson({ params: { id }, query: context, airport: presence.currentAirport() }),
    gcTime: 0,
  });
}

export function useBlockedPeople(): PagedQuery<Page<NamedPerson>> {
  const { api } = useAccount();
  return usePagedQuery(keys.blocks, (cursor) => api.listBlocks({ query: { cursor } }));
}

export function useBlock(onDone: () => void): Write<NamedPerson, unknown> {
  const { api, queryClient } = useAccount();
  return useWrite(({ id }: NamedPerson) => api.block({ params: { userId: id } }), {
    refresh: [keys.content, keys.blocks],
    onSuccess(_, { firstName: name }) {
      // A closed screen would show the person once more while it refetched.
      queryClient.removeQueries({ queryKey: keys.content, type: 'inactive' });
      showToast(t('people.block.done', { name }), { tone: 'good' });
      onDone();
    },
  });
}

export function useUnblock(onDone: () => void): Write<NamedPerson, unknown> {
  const { api } = useAccount();
  return useWrite(({ id }: NamedPerson) => api.unblock({ params: { userId: id } }), {
    refresh: [keys.content, keys.blocks],
    onSuccess(_, { firstName: name }) {
      showToast(t('people.blocked.done', { name }), { tone: 'good' });
      onDone();
    },
  });
}

export interface Reported {
  targetType: ReportTarget;
  targetId: string;
}

const answers = reportInput.pick({ reason: true, note: true });
type Answers = z.output<typeof answers>;

export function useReportForm(target: Reported, onDone: () => void): FormWrite<Answers> {
  const { api } = useAccount();
  return useFormWrite({
    draftName: `report/${target.targetId}`,
    resolver: zodResolver(answers),
    defaultValues: { note: '' },
    send: (values, idempotencyKey) =>
      api.createReport({ body: { ...target, ...values }, idempotencyKey }),
    onSuccess: () => showToast(t('safety.report.sent'), { tone: 'good' }),
    onDone,
  });
}
