import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ItemRow } from '@/components/ui/item-row';
import { useEndOtherSessions } from '@/hooks/sign-in';

export function OtherDevicesRow(): ReactNode {
  const { t } = useTranslation();
  const endOthers = useEndOtherSessions();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ItemRow
        icon="phone"
        title={t('signIn.otherDevices.title')}
        subtitle={t('signIn.otherDevices.hint')}
        trailing={null}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={isAsking}
        title={t('signIn.otherDevices.question')}
        message={t('signIn.otherDevices.body')}
        confirmLabel={t('signIn.otherDevices.confirm')}
        busy={endOthers.isPending}
        onConfirm={() => endOthers.run().then(() => setAsking(false))}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
