import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNote } from '@/components/data/draft-note';
import { FormTextField } from '@/components/forms/form-text-field';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useRevocationForm } from '@/hooks/review-forms';

export interface Approval {
  id: string;
  name: string;
}

export function RevokeSheet({ id, name, onClose }: Approval & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { form, submit, isPending, draft } = useRevocationForm(id, onClose);
  return (
    <ConfirmSheet
      open
      destructive
      onClose={onClose}
      title={t('review.revoke.title', { name })}
      message={t('review.revoke.body')}
      confirmLabel={t('review.revoke.confirm')}
      busy={isPending}
      onConfirm={submit}
    >
      <DraftNote draft={draft} />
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
        limit="note"
      />
    </ConfirmSheet>
  );
}
