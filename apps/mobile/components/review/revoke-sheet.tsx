import { rejectionInput } from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormTextField } from '@/components/forms/form-text-field';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { discardDraft, savedDraft, useFormDraft } from '@/hooks/useDraft';
import { useWrite } from '@/hooks/useWrite';
import { keys } from '@/lib/query-keys';
import { api } from '@/services/api';
import { showToast } from '@/stores/toasts';

type Revocation = z.output<typeof rejectionInput>;

export interface Approval {
  id: string;
  name: string;
}

export function RevokeSheet({ id, name, onClose }: Approval & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const draft = `revocation/${id}`;
  const form = useForm<Revocation>({
    resolver: zodResolver(rejectionInput),
    defaultValues: { reason: '', note: '', ...savedDraft(draft) },
  });
  useFormDraft(draft, form);
  const revoke = useWrite((body: Revocation) => api.revokeApproval({ params: { id }, body }), {
    form,
    refresh: [keys.allHistory],
    onSuccess() {
      discardDraft(draft);
      onClose();
      showToast(t('review.revoke.done'), { tone: 'good' });
    },
  });
  return (
    <ConfirmSheet
      open
      destructive
      onClose={onClose}
      title={t('review.revoke.title', { name })}
      message={t('review.revoke.body')}
      confirmLabel={t('review.revoke.confirm')}
      busy={revoke.isPending}
      onConfirm={form.handleSubmit((body) => revoke.run(body))}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('review.revoke.reason')}
        hint={t('review.revoke.reasonHint')}
        limit="reason"
        multiline
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('review.reject.note')}
        hint={t('review.reject.noteHint')}
      />
    </ConfirmSheet>
  );
}
