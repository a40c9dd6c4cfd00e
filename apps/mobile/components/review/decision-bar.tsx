import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useTapGuard } from '@/components/ui/use-tap-guard';
import { useWideWindow } from '@/components/ui/use-wide-window';
import { useHotkeys } from '@/hooks/hotkeys';
import { requireOnline, useOnline } from '@/hooks/online';
import type { DeskView } from '@/hooks/review-desk';
import { showToast } from '@/stores/toasts';
import { size, space } from '@/theme';
import type { DeskSheetKind } from './desk-sheet';

interface DecisionBarProps {
  view: DeskView;
  arePhotosSeen: boolean;
  hotkeys: boolean;
  onOpen(sheet: DeskSheetKind): void;
}

/**
 * Approve and Reject, and the last decision with its Undo. Each applicant gets buttons of their
 * own, so that the keyboard's focus, and a key that is held down, never pass on to the next.
 */
export function DecisionBar({ view, arePhotosSeen, hotkeys, onOpen }: DecisionBarProps): ReactNode {
  const { t } = useTranslation();
  const { desk, current, last, awaitedId } = view;
  const isWide = useWideWindow();
  const id = current?.item.id;
  const isGuarded = useTapGuard(id);
  const canApprove = useOnline() && arePhotosSeen && !awaitedId;
  const isOpenToDecide = current !== undefined && !current.loss;

  function mayApprove(): boolean {
    if (!isOpenToDecide || isGuarded || !requireOnline()) return false;
    if (!arePhotosSeen) showToast(t('review.desk.waitForPhotos'));
    return arePhotosSeen;
  }
  const approve = (): void => void (id && mayApprove() && desk.decide(id, { state: 'approved' }));
  const approveWithExpiry = (): void => void (mayApprove() && onOpen('expiry'));
  const undo = (): void => void (last && desk.undo(last.leased.item.id));
  useHotkeys(
    {
      a: approve,
      e: approveWithExpiry,
      r: () => isGuarded || onOpen('reject'),
      s: () => id && !isGuarded && desk.skip(id),
      n: () => onOpen('skip'),
      u: undo,
    },
    hotkeys,
  );

  const wasApproved = last?.decision.state === 'approved';
  return (
    <View style={isWide && styles.oneLine}>
      <Row aria-live="polite" grow={isWide} style={last && !isWide && styles.above}>
        {last && (
          <>
            <Icon
              name={wasApproved ? 'checkCircle' : 'closeCircle'}
              color={wasApproved ? 'good' : 'danger'}
            />
            <Text preset="detail" numberOfLines={1} style={isWide ? styles.shrink : styles.fill}>
              {t(`review.history.actions.${last.decision.state}`, {
                name: last.leased.item.profile.displayName,
              })}
            </Text>
            <Button
              compact
              variant="ghost"
              icon="undo"
              label={t('common.undo')}
              decides={last.leased.serial}
              busy={awaitedId !== undefined}
              onPress={undo}
            />
          </>
        )}
      </Row>
      {isOpenToDecide && (
        <Row key={id} wrap style={isWide && styles.buttons}>
          <Button
            variant="secondary"
            label={t('review.desk.reject')}
            decides={id}
            onPress={() => onOpen('reject')}
            style={styles.reject}
          />
          <IconButton
            icon="calendar"
            label={t('review.expiry.open')}
            decides={id}
            unavailable={!canApprove}
            onPress={approveWithExpiry}
            style={styles.expiry}
          />
          <Button
            icon="check"
            label={t('review.desk.approve')}
            decides={id}
            unavailable={!canApprove}
            onPress={approve}
            style={styles.approve}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  oneLine: { flexDirection: 'row', gap: space.xl },
  above: { marginTop: -space.sm },
  buttons: { minWidth: 340 },
  reject: { flexGrow: 1 },
  expiry: { width: size.control, height: size.control },
  approve: { flexGrow: 2 },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
