import {
  reportInput,
  type PersonAtBlock,
  type Page,
  type Person,
  type ReportTarget,
  type SharedContext,
  type ShownHang,
  type ShownHangDetail,
  type ShownWriting,
} from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import { showToast } from '@/stores/toasts';
import { useAccount } from './account';
import { useFormWrite, type FormWrite } from './form-write';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { useRefreshOnFocus } from './refresh';
import { useWrite, type Write } from './write';

export type NamedPerson = Pick<Person, 'id' | 'firstName'>;

/** Without a context nothing is asked. An answer stays in memory, for when the signal goes. */
export function usePerson(id: string, context?: SharedContext): UseQueryResult<Person> {
  const { api, presence } = useAccount();
  return useQuery({
    queryKey: [...keys.content, 'person', id, context],
    queryFn: context
      ? () => api.getPerson({ params: { id }, query: context, airport: presence.currentAirport() })
      : skipToken,
  });
}

const SHOWN_HANGS = [...keys.content, 'shownHangs'];

export function useShownHangs(): PagedQuery<Page<ShownHang>> {
  const { api } = useAccount();
  useRefreshOnFocus(SHOWN_HANGS);
  return usePagedQuery(SHOWN_HANGS, (cursor) => api.listShownHangs({ query: { cursor } }));
}

export function useShownHang(id: string): UseQueryResult<ShownHangDetail> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...keys.content, 'shownHang', id],
    queryFn: () => api.getShownHang({ params: { id } }),
  });
}

export function useShownWritings(): PagedQuery<Page<ShownWriting>> {
  const { api } = useAccount();
  return usePagedQuery([...keys.content, 'shownWritings'], (cursor) =>
    api.listShownWritings({ query: { cursor } }),
  );
}

export function useBlockedPeople(): PagedQuery<Page<PersonAtBlock>> {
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
