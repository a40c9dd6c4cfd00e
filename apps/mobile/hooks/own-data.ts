import { deletionInput } from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { t } from '@/lib/i18n';
import { offerJsonFile } from '@/services/data-file';
import { showToast } from '@/stores/toasts';
import { deviceSession, useAccount } from './account';
import { useFormWrite, type FormWrite } from './form-write';
import { useWrite, type Write } from './write';

export function useDeletionForm(): FormWrite<{ confirm: string }, { confirm: 'DELETE' }> {
  const { api } = useAccount();
  return useFormWrite({
    resolver: zodResolver(deletionInput),
    defaultValues: { confirm: '' },
    send: (body) => api.deleteAccount({ body }),
    async onSuccess() {
      await deviceSession.end();
      showToast(t('people.deletion.done'));
    },
  });
}

export function useDataDownload(): Write<void, void> {
  const { api } = useAccount();
  const discardCopy = useRef<() => void>(undefined);
  // Signing out closes the screen too.
  useEffect(() => () => discardCopy.current?.(), []);
  return useWrite(async () => {
    const json = JSON.stringify(await api.exportData(), null, 2);
    discardCopy.current?.();
    discardCopy.current = await offerJsonFile('crew-meetup-data.json', json);
  });
}
