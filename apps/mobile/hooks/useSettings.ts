import type { Me, Notice, NoticeSwitches, Page } from '@crew-meetup/shared';
import { useState } from 'react';
import { keys } from '@/lib/query-keys';
import { api } from '@/services/api';
import { setMe } from '@/stores/session';
import { useMe } from './useMe';
import { useOnline } from './useOnline';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useWrite } from './useWrite';

interface AccountSwitch {
  value: boolean;
  unavailable: boolean;
  onChange(value: boolean): void;
}

/** Moves at once on a slow link, and moves back if the server doesn't take it. */
function useAccountSwitch(stored: boolean, send: (value: boolean) => Promise<Me>): AccountSwitch {
  const [wanted, setWanted] = useState(stored);
  const write = useWrite(
    (value: boolean) => {
      setWanted(value);
      return send(value);
    },
    { onSuccess: setMe },
  );
  return {
    value: write.isPending ? wanted : stored,
    unavailable: !useOnline(),
    onChange: (value) => void (write.isPending || write.run(value)),
  };
}

export const useVisibilityDefault = (): AccountSwitch =>
  useAccountSwitch(useMe().visibleByDefault, (visibleByDefault) =>
    api.setVisibility({ body: { visibleByDefault } }),
  );

export const useNoticeSwitch = (topic: keyof NoticeSwitches): AccountSwitch =>
  useAccountSwitch(useMe().notifications[topic], (value) =>
    api.setNoticeSwitches({ body: { [topic]: value } }),
  );

export const useNotices = (): PagedQuery<Page<Notice>> =>
  usePagedQuery(keys.notices, (cursor) => api.listNotices({ query: { cursor } }));
