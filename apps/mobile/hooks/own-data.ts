import { deletionInput } from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toasts';
import { deviceSession, useAccount } from './account';
import { useFormWrite, type FormWrite } from './form-write';

export function useDeletionForm(): FormWrite<{ confirm: string }, { confirm: 'DELETE' }> {
  const { api } = useAccount();
  return useFormWrite({
    resolver: zodResolver(deletionInput),
    defaultValues: { confirm: '' },
    send: (body) => api.deleteAccount({ body }),
    async onSuccess() {
      await deviceSession.end();
      showToast(t('settings.deletion.done'));
    },
  });
}
