import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useLeaveHang } from '@/hooks/hangs';

interface LeaveSheetProps {
  hangId: string;
  title: string;
  hasStarted?: boolean;
  onClose(): void;
}

export function LeaveSheet({ hangId, title, hasStarted, onClose }: LeaveSheetProps): ReactNode {
  const { t } = useTranslation();
  const leaving = useLeaveHang({ id: hangId, title });
  return (
    <ConfirmSheet
      open
      destructive
      title={t('hangs.leave.title')}
      message={t(hasStarted ? 'hangs.leave.afterStart' : 'hangs.leave.beforeStart')}
      confirmLabel={t('hangs.leave.confirm')}
      cancelLabel={t('hangs.leave.keep')}
      busy={leaving.isPending}
      onConfirm={() => leaving.run().then(onClose)}
      onClose={onClose}
    />
  );
}
