import type { Notice, NoticeSwitches, Page } from '@crew-meetup/shared';
import { keys } from '@/lib/query-keys';
import { useAccount, useMe } from './account';
import { useAccountSwitch, type AccountSwitch } from './account-switch';
import { usePagedQuery, type PagedQuery } from './paged-query';

export function useNoticeSwitch(topic: keyof NoticeSwitches): AccountSwitch {
  const { api } = useAccount();
  return useAccountSwitch(useMe().notifications[topic], (value) =>
    api.setNoticeSwitches({ body: { [topic]: value } }),
  );
}

export function useNotices(): PagedQuery<Page<Notice>> {
  const { api } = useAccount();
  return usePagedQuery(keys.notices, (cursor) => api.listNotices({ query: { cursor } }));
}
