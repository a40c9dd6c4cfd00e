import type { Notice } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/flex';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useReadWhenSeen } from '@/hooks/notices';
import { noticeDetail, noticeText } from '@/lib/notice-text';
import { space, type Tone } from '@/theme';

const TILES: Record<Notice['kind'], { icon: IconName; tone: Tone }> = {
  verification_approved: { icon: 'shieldCheck', tone: 'verified' },
  verification_rejected: { icon: 'badge', tone: 'warning' },
  verification_expired: { icon: 'badge', tone: 'warning' },
  verification_revoked: { icon: 'badge', tone: 'danger' },
  badge_expiring: { icon: 'hourglass', tone: 'warning' },
  badge_expired: { icon: 'badge', tone: 'warning' },
  report_reviewed: { icon: 'flag', tone: 'plain' },
  hang_cancelled: { icon: 'closeCircle', tone: 'danger' },
  hang_hidden: { icon: 'eyeSlash', tone: 'danger' },
  hang_removed: { icon: 'userMinus', tone: 'danger' },
  hang_moved: { icon: 'clock', tone: 'warning' },
  hang_changed: { icon: 'edit', tone: 'warning' },
  guest_joined: { icon: 'userPlus', tone: 'accent' },
  guest_left: { icon: 'userMinus', tone: 'plain' },
  spot_open: { icon: 'ticket', tone: 'lime' },
};

interface NoticeSummaryProps {
  notice: Notice;
  now: Date;
  /** Under the words. */
  children?: ReactNode;
  trailing?: ReactNode;
}

/** What a notice says. Having it on screen is what reads it. */
export function NoticeSummary({ notice, now, children, trailing }: NoticeSummaryProps): ReactNode {
  const ref = useReadWhenSeen(notice);
  const detail = noticeDetail(notice, now);
  return (
    <View ref={ref} collapsable={false} style={styles.summary}>
      <IconTile {...TILES[notice.kind]} />
      <Column grow gap="xs" style={styles.words}>
        <Text preset="strong">{noticeText(notice)}</Text>
        {Boolean(detail) && (
          <Text preset="detail" color="muted">
            {detail}
          </Text>
        )}
        {children}
      </Column>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  words: { alignSelf: 'center' },
});
