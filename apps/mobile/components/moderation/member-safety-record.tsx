import type { SafetyRecord } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/data/query-state';
import { OnlineButton } from '@/components/people/online-button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { ItemRow } from '@/components/ui/item-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useSafetyRecord } from '@/hooks/moderation';
import { useNow } from '@/hooks/now';
import { dateAndTime, timeAgo } from '@/lib/dates';
import { failureCode } from '@/lib/failure';
import { Complaint, Snapshot } from './evidence';
import { RecordContent } from './record-content';
import { LiftSheet, SuspendSheet } from './suspension-sheets';

interface RecordProps {
  userId: string;
  record: SafetyRecord;
}

function SuspensionCard({ userId, record }: RecordProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [asked, setAsked] = useState<'suspend' | 'lift'>();
  const { suspension, canSuspend, displayName } = record;
  const offered = suspension ? 'lift' : 'suspend';
  const sheet = { userId, name: displayName, onClose: () => setAsked(undefined) };
  return (
    <Card>
      <Text preset="heading" color={suspension ? 'danger' : 'ink'}>
        {suspension
          ? t('moderation.suspensions.since', { when: timeAgo(suspension.suspendedAt, now) })
          : t('moderation.record.notSuspended')}
      </Text>
      {suspension?.reason ? <Text preset="detail">{suspension.reason}</Text> : null}
      {canSuspend && (
        <OnlineButton
          label={t(
            suspension ? 'moderation.suspensions.confirm' : 'moderation.reports.actions.suspend',
          )}
          decides={`${userId}:${offered}`}
          onPress={() => setAsked(offered)}
        />
      )}
      {asked === 'suspend' && <SuspendSheet {...sheet} />}
      {asked === 'lift' && <LiftSheet {...sheet} />}
    </Card>
  );
}

function History({ content, reports, actions }: SafetyRecord): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <>
      {content.length > 0 && <SectionHeading title={t('moderation.record.content')} />}
      {content.map((item) => (
        <RecordContent key={item.id} {...item} />
      ))}
      <SectionHeading title={t('moderation.record.reports')} />
      {reports.length === 0 && <Text color="muted">{t('moderation.record.noReports')}</Text>}
      {reports.map((report) => (
        <Card key={report.id}>
          <Row wrap>
            <Tag label={t(`moderation.reports.targets.${report.targetType}`)} />
            <Tag
              tone={report.state === 'open' ? 'warning' : 'neutral'}
              label={t(`moderation.record.states.${report.state}`)}
            />
          </Row>
          <Snapshot snapshot={report.snapshot} />
          <Complaint report={report} now={now} />
        </Card>
      ))}
      {actions.length > 0 && (
        <>
          <SectionHeading title={t('moderation.record.actions')} />
          <Card rows>
            {actions.map(({ id, action, staffName, at }) => (
              <ItemRow
                key={id}
                title={t(`moderation.record.did.${action}`)}
                subtitle={`${staffName ?? t('moderation.deletedAccount')} · ${dateAndTime(at)}`}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}

/** A member's reports and what staff did about them. Staff get nothing of their own. */
export function MemberSafetyRecord({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useSafetyRecord(userId);
  if (failureCode(query.error) === 'own_account') return null;
  return (
    <Column>
      <SectionHeading title={t('moderation.record.title')} />
      <QueryState query={query}>
        {(record) => (
          <>
            <SuspensionCard userId={userId} record={record} />
            <History {...record} />
          </>
        )}
      </QueryState>
    </Column>
  );
}
