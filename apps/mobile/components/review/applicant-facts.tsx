import type { ReviewItem } from '@crew-meetup/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bullet } from '@/components/ui/bullet';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { ItemRow } from '@/components/ui/item-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { dateAndTime } from '@/lib/dates';
import { space } from '@/theme';
import { DecisionWords, StateTag } from './decision-words';
import { ProfileFacts } from './profile-facts';

// No ticks, which would read as checks that were already made.
const CHECKS = [
  ['face', 'user'],
  ['name', 'badge'],
  ['role', 'calendar'],
  ['gender', 'ban'],
] as const;

/** The attempts before this one, the profile as submitted, and what to check it against. */
export function ApplicantFacts({
  item,
  onSkipWithNote,
}: {
  item: ReviewItem;
  onSkipWithNote(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {item.earlierAttempts.length > 0 && (
        <>
          <SectionHeading title={t('review.desk.attempts')} />
          <Card rows>
            {item.earlierAttempts.map((attempt) => (
              <Column key={attempt.id} gap="xs" style={{ paddingVertical: space.md }}>
                <Row wrap>
                  <StateTag {...attempt} />
                  <Text preset="caption" color="muted">
                    {dateAndTime(attempt.reviewedAt ?? attempt.submittedAt)}
                  </Text>
                </Row>
                <DecisionWords {...attempt} />
              </Column>
            ))}
          </Card>
        </>
      )}
      <SectionHeading title={t('review.desk.profile')} />
      <Card>
        <ProfileFacts {...item} />
      </Card>
      <Card rows>
        <ItemRow icon="note" title={t('review.skip.open')} onPress={onSkipWithNote} />
        <ItemRow
          icon="document"
          title={t('review.record.title')}
          onPress={() => router.push(`/staff/members/${item.memberId}`)}
        />
      </Card>
      <SectionHeading title={t('review.checks.title')} />
      {CHECKS.map(([check, icon]) => (
        <Bullet key={check} icon={icon}>
          {t(`review.checks.${check}`)}
        </Bullet>
      ))}
    </Column>
  );
}
