import type { ReportAction, ReportGroup, StaffReport } from '@crew-meetup/shared';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '@/components/people/online-button';
import { Card } from '@/components/ui/card';
import { Column, Divider, Row } from '@/components/ui/flex';
import { ItemRow } from '@/components/ui/item-row';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { canHide } from '@/hooks/moderation';
import { space } from '@/theme';
import { Complaint, Snapshot } from './evidence';
import { openRecord } from './open-record';

const actionsFor = (group: ReportGroup): ReportAction[] =>
  (['dismiss', 'hide', 'suspend'] as const).filter(
    (action) => (action !== 'hide' || canHide(group)) && (action !== 'suspend' || group.authorId),
  );

/** The reports, by what the target said when each was made. */
function byVersion(reports: StaffReport[]): StaffReport[][] {
  const versions = new Map<string, StaffReport[]>();
  for (const report of reports) {
    const text = JSON.stringify(report.snapshot);
    versions.set(text, [...(versions.get(text) ?? []), report]);
  }
  return [...versions.values()];
}

interface ReportCardProps {
  group: ReportGroup;
  now: Date;
  onAction: (action: ReportAction) => void;
}

export function ReportCard({ group, now, onAction }: ReportCardProps): ReactNode {
  const { targetType, targetState, author, authorId, count, reports, laterReports } = group;
  const { t } = useTranslation();
  const versions = byVersion(reports);
  const byline = author && t('moderation.reports.by', { name: author.displayName });
  const target = t(`moderation.reports.targets.${targetType}`);
  return (
    <Card role="group" aria-label={target}>
      <Row wrap>
        <Text preset="heading" level={2} style={{ flexGrow: 1 }}>
          {target}
        </Text>
        {group.unsafe && <Tag tone="danger" label={t('moderation.reports.unsafe')} />}
        {targetState !== 'shown' && (
          <Tag label={t(`moderation.reports.targetStates.${targetState}`)} />
        )}
        {author?.suspended && <Tag icon="ban" label={t('moderation.reports.suspended')} />}
        <Tag icon="flag" label={t('moderation.reports.count', { count })} />
      </Row>
      {versions.map((ofVersion, place) => (
        <Fragment key={place}>
          {versions.length > 1 && (
            <Text preset="overline" color="muted">
              {t('moderation.reports.version', { number: place + 1, total: versions.length })}
            </Text>
          )}
          <Snapshot snapshot={ofVersion[0]?.snapshot ?? null} />
          {ofVersion.map((report) => (
            <Complaint key={report.id} report={report} now={now} />
          ))}
        </Fragment>
      ))}
      {laterReports > 0 && (
        <Text preset="detail" color="muted">
          {t('moderation.reports.later', { count: laterReports })}
        </Text>
      )}
      {authorId !== null && (
        <Column gap="xs">
          <Divider />
          <ItemRow
            icon="document"
            title={
              (targetType === 'user' ? author?.displayName : byline) ??
              t('moderation.deletedAccount')
            }
            subtitle={t('moderation.reports.record')}
            onPress={() => openRecord(authorId)}
          />
        </Column>
      )}
      <Row wrap>
        {actionsFor(group).map((action) => (
          <OnlineButton
            key={action}
            variant={action === 'suspend' ? 'destructive' : 'secondary'}
            label={t(`moderation.reports.actions.${action}`)}
            decides={`${reports.at(-1)?.id}:${action}`}
            onPress={() => onAction(action)}
            style={{ flexGrow: 1, paddingHorizontal: space.md }}
          />
        ))}
      </Row>
    </Card>
  );
}
