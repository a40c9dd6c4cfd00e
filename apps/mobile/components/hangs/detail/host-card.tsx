import { isLive, limits, type Hang, type HangCard } from '@crew-meetup/shared';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Column, Row } from '@/components/ui/flex';
import { ItemRow } from '@/components/ui/item-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useResize } from '@/hooks/hang-size';
import { useCancelHang } from '@/hooks/hangs';
import { requireOnline, useOnline } from '@/hooks/online';
import { headcountOf } from '@/lib/hang-words';
import { space } from '@/theme';
import { SizeField } from '../size-field';
import { Participants, SeatCount } from './participants';

/** One card for the host: edit, guests and size, cancel. */
export function HostCard({ hang, detail }: { hang: HangCard; detail?: Hang }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const cancellation = useCancelHang(hang.id);
  const [isCancelling, setCancelling] = useState(false);
  const isAhead = isLive(hang.state);
  return (
    <Column gap="sm">
      <SectionHeading title={t('hangs.host.heading')} />
      <Card rows>
        <ItemRow
          icon="edit"
          title={t('hangs.edit.title')}
          subtitle={t(isAhead ? 'hangs.host.editHint' : 'hangs.host.editHintStarted')}
          unavailable={!isOnline}
          onPress={() => requireOnline() && router.push(`/hangs/${hang.id}/edit`)}
        />
        <Column gap="sm" style={{ paddingTop: space.md, paddingBottom: space.xs }}>
          {isAhead ? (
            <SizeControls hang={hang} waitingCount={detail?.waitingCount ?? 0} />
          ) : (
            <SeatCount hang={hang} />
          )}
          <Participants hang={hang} members={detail?.members ?? []} />
        </Column>
        <ItemRow
          destructive
          icon="closeCircle"
          title={t('hangs.cancel.action')}
          unavailable={!isOnline}
          onPress={() => requireOnline() && setCancelling(true)}
        />
      </Card>
      <ConfirmSheet
        open={isCancelling}
        destructive
        title={t('hangs.cancel.title')}
        message={t('hangs.cancel.body')}
        confirmLabel={t('hangs.cancel.confirm')}
        cancelLabel={t('hangs.cancel.keep')}
        busy={cancellation.isPending}
        onConfirm={() => cancellation.run().then(() => setCancelling(false))}
        onClose={() => setCancelling(false)}
      />
    </Column>
  );
}

/** The host changes the size in place, and sees how many are waiting but not who. */
function SizeControls({ hang, waitingCount }: { hang: HangCard; waitingCount: number }): ReactNode {
  const { t } = useTranslation();
  const { size: wanted, isSaving, resize } = useResize(hang);
  const unavailable = !useOnline();
  const taken = headcountOf(hang);
  const size = Math.max(wanted, taken);
  const { min, max } = limits.hang.size;
  return (
    <>
      <SizeField
        size={size}
        taken={taken}
        isSaving={isSaving}
        unavailable={unavailable}
        onChange={resize}
      />
      {taken >= min && size > taken && (
        <Button
          compact
          variant="tinted"
          icon="userCheck"
          decides={taken}
          label={t('hangs.host.thatsEveryone')}
          accessibilityHint={t('hangs.host.thatsEveryoneHint', { count: taken })}
          unavailable={unavailable}
          onPress={() => resize(taken)}
        />
      )}
      {waitingCount > 0 && size === taken && (
        <Row wrap>
          <Text preset="label" color="accent" style={{ flexGrow: 1, flexBasis: 120 }}>
            {t('hangs.waiting.count', { count: waitingCount })}
          </Text>
          {size < max && (
            <Button
              compact
              decides
              variant="tinted"
              label={t('hangs.waiting.addSeat')}
              unavailable={unavailable}
              onPress={() => resize(size + 1)}
            />
          )}
        </Row>
      )}
    </>
  );
}
