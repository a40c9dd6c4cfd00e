import type { ReportGroup, ReportSnapshot, StaffReport } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { timeAgo } from '@/lib/dates';
import { makeStyles, radius, space } from '@/theme';

type Line = NonNullable<ReportSnapshot['conversation']>[number];

function ConversationLine({ speaker, body, reported }: Line): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const who = speaker === 0 ? 'author' : 'other';
  return (
    <Column style={[styles.line, speaker === 0 && styles.byAuthor, reported && styles.reported]}>
      <Text preset="tag" color="muted">
        {t(`moderation.reports.speakers.${reported ? 'reported' : who}`, { number: speaker })}
      </Text>
      <Text preset={reported ? 'strong' : 'detail'} selectable>
        {body}
      </Text>
    </Column>
  );
}

/** What was reported, as it was then. */
export function Snapshot({ snapshot }: { snapshot: ReportSnapshot | null }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card variant="inset" style={styles.snapshot}>
      {snapshot?.title ? <Text preset="strong">{snapshot.title}</Text> : null}
      {snapshot?.conversation?.map((line, place) => <ConversationLine key={place} {...line} />) ?? (
        <Text preset="detail" selectable color={snapshot ? 'ink' : 'muted'}>
          {snapshot ? snapshot.body : t('moderation.reports.erased')}
        </Text>
      )}
    </Card>
  );
}

/** What one reporter said of it. */
export function Complaint({ report, now }: { report: StaffReport; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { reason, note, createdAt } = report;
  return (
    <Column gap="xs">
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
  );
}

/** Names what a confirmation is about. */
export function Excerpt({ text, by }: { text: string; by?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={{ gap: space.xs }}>
      <Text preset="strong">{text}</Text>
      {by !== undefined && (
        <Text preset="caption" color="muted">
          {t('moderation.reports.by', { name: by })}
        </Text>
      )}
    </Card>
  );
}

export function ReportedExcerpt({ group }: { group: ReportGroup }): ReactNode {
  const { t } = useTranslation();
  const { snapshot, targetType, author } = group;
  return (
    <Excerpt
      text={snapshot?.title ?? snapshot?.body ?? t('moderation.reports.erased')}
      by={targetType === 'user' ? undefined : author?.displayName}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  snapshot: { gap: space.sm, padding: space.md, borderRadius: radius.input },
  line: { gap: 0, paddingLeft: space.sm, borderLeftWidth: 3, borderColor: 'transparent' },
  byAuthor: { borderColor: colors.ink },
  reported: { borderColor: colors.danger },
}));
