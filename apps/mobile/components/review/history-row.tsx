import type { HistoryEntry, StaffAction } from '@crew-meetup/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useBadgeWords } from '@/hooks/review';
import { dateAndTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import type { Tone } from '@/theme';
import { DecisionWords } from './decision-words';

const LOOKS: Record<StaffAction, { icon: IconName; tone: Tone }> = {
  approved: { icon: 'check', tone: 'good' },
  rejected: { icon: 'close', tone: 'danger' },
  undone: { icon: 'undo', tone: 'plain' },
  revoked: { icon: 'userMinus', tone: 'danger' },
  skipped: { icon: 'note', tone: 'plain' },
  noted_airline: { icon: 'plane', tone: 'plain' },
  viewed_selfie: { icon: 'eye', tone: 'plain' },
  viewed_badge: { icon: 'eye', tone: 'plain' },
  hid: { icon: 'eyeSlash', tone: 'warning' },
  unhid: { icon: 'eye', tone: 'good' },
  dismissed: { icon: 'flag', tone: 'plain' },
  suspended: { icon: 'ban', tone: 'danger' },
  lifted: { icon: 'userCheck', tone: 'good' },
  set_founding_cap: { icon: 'star', tone: 'accent' },
};

export function EntryByline({ staffName, at }: HistoryEntry): ReactNode {
  return (
    <Text preset="caption" color="muted">
      {`${staffName ?? t('review.history.formerStaff')} · ${dateAndTime(at)}`}
    </Text>
  );
}

/** One that is about a member opens their record. */
export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const { factsOf } = useBadgeWords();
  const { action, member, memberId } = entry;
  const name = member?.displayName ?? t('review.history.formerMember');
  return (
    <Card onPress={memberId ? () => router.push(`/staff/members/${memberId}`) : undefined}>
      <Row gap="md" style={{ alignItems: 'flex-start' }}>
        <IconTile {...LOOKS[action]} />
        <Column grow style={{ gap: 2 }}>
          <Text preset="strong">{t(`review.history.actions.${action}`, { name })}</Text>
          {member && (
            <Text preset="detail" color="muted">
              {factsOf(member)}
            </Text>
          )}
          <DecisionWords {...entry} />
          <EntryByline {...entry} />
        </Column>
        {memberId && <Icon name="chevronRight" color="faint" />}
      </Row>
    </Card>
  );
}
