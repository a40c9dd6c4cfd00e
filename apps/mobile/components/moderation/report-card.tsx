import type { ReportAction, ReportGroup } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/account';
import { requireOnline, useOnline } from '@/hooks/online';
import { timeAgo } from '@/lib/dates';
import { space } from '@/theme';

/** A person can't be hidden, and a former member can't be suspended. */
const actionsFor = ({ targetType, author }: ReportGroup): ReportAction[] =>
  (['dismiss', 'hide', 'suspend'] as const).filter(
    (action) => (action !== 'hide' || targetType !== 'user') && (action !== 'suspend' || author),
  );

function Target({ snapshot, author, targetType }: ReportGroup): ReactNode {
  const { t } = useTranslation();
  return (
    <Card variant="inset" style={{ gap: space.xs, padding: space.md }}>
      {snapshot?.title ? <Text preset="strong">{snapshot.title}</Text> : null}
      <Text preset="detail" selectable color={snapshot ? 'ink' : 'muted'}>
        {snapshot ? snapshot.body : t('moderation.reports.deleted')}
      </Text>
      {author && targetType !== 'user' && (
        <Text preset="caption" color="muted">
          {t('moderation.reports.by', { name: author.displayName })}
        </Text>
      )}
    </Card>
  );
}

interface ReportCardProps {
  group: ReportGroup;
  now: Date;
  onAction: (action: ReportAction) => void;
}

export function ReportCard({ group, now, onAction }: ReportCardProps): ReactNode {
  const { targetType, author, count, reports } = group;
  const { t } = useTranslation();
  const isOnline = useOnline();
  const isOwn = useMe().id === author?.id;
  return (
    <Card>
      <Row wrap>
        <Text preset="heading" level={2} style={{ flexGrow: 1 }}>
          {t(`moderation.reports.targets.${targetType}`)}
        </Text>
        {author?.suspended && <Tag icon="ban" label={t('moderation.reports.suspended')} />}
        <Tag
          icon="flag"
          tone={reports.some(({ reason }) => reason === 'unsafe') ? 'danger' : 'warning'}
          label={t('moderation.reports.count', { count })}
        />
      </Row>
      <Target {...group} />
      {reports.map(({ reason, note, createdAt }, index) => (
        <Column key={index} gap="xs">
          <Text preset="label" color={reason === 'unsafe' ? 'danger' : 'ink'}>
            {t(`safety.report.reasons.${reason}`)}
            <Text preset="detail" color="faint">{` · ${timeAgo(createdAt, now)}`}</Text>
          </Text>
          {note ? (
            <Text preset="detail" color="muted" selectable>
              {note}
            </Text>
          ) : null}
        </Column>
      ))}
      {count > reports.length && (
        <Text preset="detail" color="muted">
          {t('moderation.reports.more', { count: count - reports.length })}
        </Text>
      )}
      {isOwn ? (
        <Banner message={t('moderation.reports.own')} />
      ) : (
        <Row wrap>
          {actionsFor(group).map((action) => (
            <Button
              key={action}
              compact
              variant={action === 'suspend' ? 'destructive' : 'secondary'}
              label={t(`moderation.reports.actions.${action}`)}
              unavailable={!isOnline}
              onPress={() => requireOnline() && onAction(action)}
              style={{ flexGrow: 1, paddingHorizontal: space.md }}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
