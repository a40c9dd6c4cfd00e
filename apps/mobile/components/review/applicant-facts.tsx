import { profileSchema, type ReviewItem } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bullet } from '@/components/ui/bullet';
import { Column, Row } from '@/components/ui/flex';
import { SectionHeading } from '@/components/ui/section-heading';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useProfileWords } from '@/hooks/profile';
import { dateAndTime } from '@/lib/dates';

// No ticks, which would read as checks that were already made.
const CHECKS = [
  ['face', 'user'],
  ['name', 'badge'],
  ['role', 'calendar'],
  ['gender', 'ban'],
] as const;
const STATE_TONES = { approved: 'good', rejected: 'danger' } as Record<string, 'good' | 'danger'>;

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <Text preset="detail" color="muted" style={{ flex: 1 }}>
        {label}
      </Text>
      <Text preset="label" style={{ flex: 2 }}>
        {value}
      </Text>
    </Row>
  );
}

function Attempt(attempt: ReviewItem['earlierAttempts'][number]): ReactNode {
  const { t } = useTranslation();
  const { state, reason, note, reviewedAt, submittedAt } = attempt;
  return (
    <Column gap="xs">
      <Row wrap>
        <Tag tone={STATE_TONES[state]} label={t(`review.states.${state}`)} />
        <Text preset="caption" color="muted">
          {dateAndTime(reviewedAt ?? submittedAt)}
        </Text>
      </Row>
      {Boolean(reason) && <Text preset="detail">{reason}</Text>}
      {!!note && (
        <Text preset="detail" color="muted">
          {t('review.desk.note', { note })}
        </Text>
      )}
    </Column>
  );
}

/** The profile as submitted, what to check it against, and the attempts before this one. */
export function ApplicantFacts({ item }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  const words = useProfileWords()(item.profile);
  const facts = {
    ...words,
    birthDate: t('review.desk.born', { date: words.birthDate, age: item.age }),
  };
  return (
    <Column gap="lg">
      <Column gap="sm">
        <SectionHeading title={t('review.desk.profile')} />
        {profileSchema.keyof().options.map((field) => (
          <Fact key={field} label={t(`profile.fields.${field}`)} value={facts[field]} />
        ))}
        <Fact label={t('review.desk.sent')} value={dateAndTime(item.submittedAt)} />
      </Column>
      {item.earlierAttempts.length > 0 && (
        <Column>
          <SectionHeading title={t('review.desk.attempts')} />
          {item.earlierAttempts.map((attempt) => (
            <Attempt key={attempt.id} {...attempt} />
          ))}
        </Column>
      )}
      <Column gap="sm">
        <SectionHeading title={t('review.checks.title')} />
        {CHECKS.map(([check, icon]) => (
          <Bullet key={check} icon={icon}>
            {t(`review.checks.${check}`)}
          </Bullet>
        ))}
      </Column>
    </Column>
  );
}
