import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useHiding, useResolution, type ReportedTarget } from '@/hooks/moderation';
import { showToast, type ToastOptions } from '@/stores/toasts';
import { ReportedExcerpt } from './evidence';
import { openRecord } from './open-record';

interface ResolutionSheetProps {
  /** As it was when the moderator chose, so that a report that arrives meanwhile stays open. */
  reported: ReportedTarget;
  action: 'dismiss' | 'hide';
  onClose: () => void;
}

export function ResolutionSheet({ reported, action, onClose }: ResolutionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id, targetType, authorId } = reported;
  const hiding = useHiding();

  /** Words with no known author have no record to undo it from. */
  function toastAction(): ToastOptions['action'] {
    if (action === 'dismiss' || targetType === 'user') return undefined;
    return authorId
      ? { label: t('moderation.reports.openRecord'), onPress: () => openRecord(authorId) }
      : {
          label: t('moderation.record.unhide'),
          onPress: () => void hiding.run({ targetType, id, hide: false }),
        };
  }
  const resolution = useResolution(reported, {
    close: onClose,
    onResolved: () =>
      showToast(t(`moderation.reports.done.${action}`), { tone: 'good', action: toastAction() }),
  });
  return (
    <ConfirmSheet
      open
      destructive={action === 'hide'}
      title={t(`moderation.reports.confirm.${action}.title`, {
        target: t(`moderation.targets.${targetType}`),
      })}
      message={t(`moderation.reports.confirm.${action}.body`)}
      confirmLabel={t(`moderation.reports.actions.${action}`)}
      busy={resolution.isPending}
      onConfirm={() => resolution.run(action)}
      onClose={onClose}
    >
      <ReportedExcerpt group={reported} />
    </ConfirmSheet>
  );
}
