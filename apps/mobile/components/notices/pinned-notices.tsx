import type { Notice } from '@crew-meetup/shared';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LeaveSheet } from '@/components/hangs/leave-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useSteadyOrder } from '@/components/ui/use-steady-order';
import { useJoinById } from '@/hooks/hang-joining';
import { useDismissNotice, usePinnedNotices } from '@/hooks/notices';
import { useNow } from '@/hooks/now';
import { useOnline } from '@/hooks/online';
import { usePlace } from '@/hooks/presence';
import { noticeText } from '@/lib/notice-text';
import { space } from '@/theme';
import { NoticeSummary } from './notice-summary';

function ViewButton({ hangId }: { hangId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      compact
      variant="tinted"
      label={t('notices.view')}
      onPress={() => router.navigate(`/hangs/${hangId}`)}
    />
  );
}

function SpotActions({ hangId, airportIata }: { hangId: string; airportIata: string }): ReactNode {
  const { t } = useTranslation();
  const { join, isJoining } = useJoinById(hangId);
  const isThere = usePlace().airport === airportIata;
  const isOnline = useOnline();
  return (
    <>
      {!isThere && (
        <Text preset="detail" color="muted">
          {t('notices.comeBack', { airport: airportIata })}
        </Text>
      )}
      <Row wrap style={styles.actions}>
        {isThere && (
          <Button
            compact
            decides={`${hangId}:join`}
            label={t('notices.join')}
            busy={isJoining}
            unavailable={!isOnline}
            onPress={join}
          />
        )}
        <ViewButton hangId={hangId} />
      </Row>
    </>
  );
}

function ChangeActions({ hangId, title }: { hangId: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const [isLeaving, setLeaving] = useState(false);
  return (
    <Row wrap style={styles.actions}>
      <ViewButton hangId={hangId} />
      <Button
        compact
        variant="ghostDestructive"
        label={t('notices.leave')}
        onPress={() => setLeaving(true)}
      />
      {isLeaving && <LeaveSheet hangId={hangId} title={title} onClose={() => setLeaving(false)} />}
    </Row>
  );
}

function PinnedNotice({ notice, now }: { notice: Notice; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { id, kind, hangId, hangTitle, spot } = notice;
  const dismissal = useDismissNotice(id);
  const isChange = kind === 'hang_moved' || kind === 'hang_changed';
  return (
    <Card role="group" aria-label={noticeText(notice)}>
      <NoticeSummary
        notice={notice}
        now={now}
        trailing={
          <IconButton
            icon="close"
            variant="plain"
            color="muted"
            iconSize={18}
            label={t('notices.dismiss')}
            decides={id}
            disabled={dismissal.isPending}
            onPress={() => void dismissal.run()}
            style={styles.dismiss}
          />
        }
      >
        {hangId && spot && <SpotActions hangId={hangId} airportIata={spot.airportIata} />}
        {hangId && isChange && <ChangeActions hangId={hangId} title={hangTitle ?? ''} />}
      </NoticeSummary>
    </Card>
  );
}

/** What changes the member's plans, until they dismiss it or it stops being true. */
export function PinnedNotices(): ReactNode {
  const notices = useSteadyOrder(usePinnedNotices());
  const now = useNow();
  if (notices.length === 0) return null;
  return (
    <Column aria-live="polite">
      {notices.map((notice) => (
        <PinnedNotice key={notice.id} notice={notice} now={now} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: space.xs },
  dismiss: { margin: -space.md, marginTop: -2 },
});
