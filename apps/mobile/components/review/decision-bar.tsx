import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWideWindow } from '@/components/ui/use-wide-window';
import { useHotkeys } from '@/hooks/hotkeys';
import { requireOnline, useOnline } from '@/hooks/online';
import type { DeskView } from '@/hooks/review-desk';
import { showToast } from '@/stores/toasts';
import { space } from '@/theme';

interface DecisionBarProps {
  view: DeskView;
  hotkeys: boolean;
  onReject(): void;
}

/** Approve and Reject, and the last decision with its Undo. */
export function DecisionBar({ view, hotkeys, onReject }: DecisionBarProps): ReactNode {
  const { t } = useTranslation();
  const { desk, current, last, isSettled, isUndoing } = view;
  const isWide = useWideWindow();
  const isOnline = useOnline();
  const hasPhotos = Boolean(current?.selfie && current.badge);

  function approve(): void {
    if (!current || !isSettled || !requireOnline()) return;
    if (hasPhotos) desk.decide({ state: 'approved' });
    else showToast(t('review.desk.waitForPhotos'));
  }
  const reject = (): void => void (current && !isUndoing && onReject());
  const undo = (): void => void (last && requireOnline() && desk.undo());
  useHotkeys({ a: approve, r: reject, u: undo, s: desk.skip }, hotkeys);

  const wasApproved = last?.decision.state === 'approved';
  return (
    <View style={isWide ? styles.oneLine : styles.stacked}>
      <Row aria-live="polite" grow={isWide}>
        {last && (
          <>
            <Icon
              name={wasApproved ? 'checkCircle' : 'closeCircle'}
              color={wasApproved ? 'good' : 'danger'}
            />
            <Text preset="detail" numberOfLines={1} style={isWide ? styles.shrink : styles.fill}>
              {t(`review.desk.${last.decision.state}`, {
                name: last.leased.item.profile.displayName,
              })}
            </Text>
            <Button
              compact
              variant="ghost"
              icon="undo"
              label={t('common.undo')}
              busy={isUndoing}
              onPress={undo}
              style={styles.undo}
            />
          </>
        )}
      </Row>
      {current && (
        <Row wrap style={isWide && styles.buttons}>
          <Button
            variant="secondary"
            icon="close"
            label={t('review.desk.reject')}
            onPress={reject}
            style={styles.button}
          />
          <Button
            icon="check"
            label={t('review.desk.approve')}
            unavailable={!isOnline || !isSettled || !hasPhotos}
            onPress={approve}
            style={styles.button}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  oneLine: { flexDirection: 'row', gap: space.xl },
  stacked: { gap: space.xs, marginTop: -space.xs },
  buttons: { width: 320 },
  button: { flexGrow: 1, minWidth: '45%' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  undo: { paddingHorizontal: space.sm },
});
