import type { MemberRecord } from '@crew-meetup/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '@/components/data/last-updated';
import { QueryState } from '@/components/data/query-state';
import { MemberSafetyRecord } from '@/components/moderation/member-safety-record';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { EmptyState } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useMemberRecord } from '@/hooks/review';
import { longDate } from '@/lib/dates';
import { failureCode } from '@/lib/failure';
import { ApplicantSummary } from './applicant-summary';
import { GestureRoot } from './photo-gestures';
import { RecordSubmission } from './record-submission';
import { RiskWarnings } from './risk-warnings';

const STATUS_TONES = {
  unverified: 'neutral',
  pending: 'warning',
  verified: 'lime',
  rejected: 'danger',
  suspended: 'danger',
} as const;

function VerificationRecord(record: MemberRecord): ReactNode {
  const { t } = useTranslation();
  const { profile, submissions } = record;
  const status = record.warnings.includes('suspended') ? 'suspended' : record.status;
  return (
    <>
      <Card variant="ink">
        <Row wrap>
          <Tag tone={STATUS_TONES[status]} label={t(`review.record.statuses.${status}`)} />
          <Text preset="caption" color="muted" style={{ flexShrink: 1 }}>
            {t('review.record.since', { date: longDate(record.createdAt) })}
          </Text>
        </Row>
        {profile && (
          <ApplicantSummary entry={{ profile }} nameStyle={{ preset: 'hero', level: 2 }} />
        )}
      </Card>
      <RiskWarnings {...record} />
      {submissions.length > 0 && <SectionHeading title={t('review.record.submissions')} />}
      {submissions.map((submission) => (
        <RecordSubmission key={submission.id} {...submission} />
      ))}
    </>
  );
}

/** Staff come here from a submission, report, suspension or history row. Nothing searches for it. */
export function MemberRecordScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMemberRecord(id);
  const isDeleted = failureCode(query.error) === 'not_found';
  return (
    <GestureRoot>
      <Screen title={t('review.record.title')} banner={!isDeleted && <LastUpdated query={query} />}>
        {isDeleted ? (
          <EmptyState
            icon="trash"
            title={t('review.record.deleted')}
            message={t('review.record.deletedNote')}
          />
        ) : (
          <QueryState query={query}>{(record) => <VerificationRecord {...record} />}</QueryState>
        )}
        <MemberSafetyRecord userId={id} />
      </Screen>
    </GestureRoot>
  );
}
