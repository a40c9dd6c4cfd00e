import { isLive, type HangCard } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useCancelHang, useLeaveHang } from '@/hooks/hangs';
import { requireOnline, useOnline } from '@/hooks/online';
import type { Write } from '@/hooks/write';

export function CancelHang({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return <Ending kind="cancel" write={useCancelHang(id)} consequence={t('hangs.cancel.body')} />;
}

export function LeaveHang({
  hang,
  hasBlockedGuest,
}: {
  hang: HangCard;
  hasBlockedGuest?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Ending
      kind="leave"
      write={useLeaveHang(hang)}
      consequence={t(isLive(hang.state) ? 'hangs.leave.beforeStart' : 'hangs.leave.afterStart')}
      warning={hasBlockedGuest ? t('hangs.detail.blockedGuest') : undefined}
    />
  );
}

interface EndingProps {
  kind: 'leave' | 'cancel';
  write: Write<void, unknown>;
  consequence: string;
  /** Draws it as a banner that gives this reason, in place of a plain button. */
  warning?: string;
}

function Ending({ kind, write, consequence, warning }: EndingProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [isAsking, setAsking] = useState(false);
  const action = {
    label: t(`hangs.${kind}.action`),
    onPress: () => requireOnline() && setAsking(true),
  };
  return (
    <>
      {warning ? (
        <Banner tone="warning" message={warning} action={action} />
      ) : (
        <Button variant="ghostDestructive" unavailable={!isOnline} {...action} />
      )}
      <ConfirmSheet
        open={isAsking}
        destructive
        title={t(`hangs.${kind}.title`)}
        message={consequence}
        confirmLabel={t(`hangs.${kind}.confirm`)}
        cancelLabel={t(`hangs.${kind}.keep`)}
        busy={write.isPending}
        onConfirm={() => write.run().then(() => setAsking(false))}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
