import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNote } from '@/components/data/draft-note';
import { FormTextField } from '@/components/forms/form-text-field';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useFormField } from '@/hooks/form-field';
import {
  canHide,
  useLiftSuspension,
  useSuspensionForm,
  type ReportedTarget,
} from '@/hooks/moderation';
import { ReportedExcerpt } from './evidence';

interface SuspensionSheetProps {
  userId: string;
  /** None for an account that is deleted, or has no profile. */
  name: string | null | undefined;
  onClose: () => void;
}

/** With `reported`, the suspension also resolves those reports. */
export function SuspendSheet(
  props: SuspensionSheetProps & { reported?: ReportedTarget },
): ReactNode {
  const { userId, name, reported, onClose } = props;
  const { t } = useTranslation();
  const { form, submit, isPending, draft } = useSuspensionForm(userId, reported, onClose);
  const alsoHide = useFormField({ control: form.control, name: 'alsoHide' });
  return (
    <ConfirmSheet
      open
      destructive
      title={t('moderation.suspend.title', { name: name ?? t('moderation.suspend.unnamed') })}
      message={t('moderation.suspend.body')}
      confirmLabel={t('moderation.reports.actions.suspend')}
      busy={isPending}
      onConfirm={submit}
      onClose={onClose}
    >
      <DraftNote draft={draft} />
      <FormTextField
        control={form.control}
        name="reason"
        limit="reason"
        label={t('moderation.suspend.reason')}
        hint={t('moderation.suspend.reasonHint')}
        multiline
      />
      {reported && canHide(reported) && (
        <SwitchRow
          title={t('moderation.suspend.alsoHide', {
            target: t(`moderation.targets.${reported.targetType}`),
          })}
          subtitle={t('moderation.suspend.alsoHideHint')}
          value={alsoHide.value}
          onChange={alsoHide.onChange}
        />
      )}
      {reported && <ReportedExcerpt group={reported} />}
    </ConfirmSheet>
  );
}

export function LiftSheet({ userId, name: known, onClose }: SuspensionSheetProps): ReactNode {
  const { t } = useTranslation();
  const name = known ?? t('moderation.suspend.unnamed');
  const lift = useLiftSuspension(userId, name, onClose);
  return (
    <ConfirmSheet
      open
      title={t('moderation.suspensions.confirmTitle', { name })}
      message={t('moderation.suspensions.confirmBody')}
      confirmLabel={t('moderation.suspensions.confirm')}
      busy={lift.isPending}
      onConfirm={lift.run}
      onClose={onClose}
    />
  );
}
