import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/now';
import { useBadgeWords, useOwnDecisions, useUnsentDecisions } from '@/hooks/review';
import type { DeskView } from '@/hooks/review-desk';
import { timeAgo } from '@/lib/dates';
import { space } from '@/theme';

/** For a screen's `banner`, while a decision has got no answer. */
export function UnsentDecisionsNote(): ReactNode {
  const { t } = useTranslation();
  const { unsent, retry } = useUnsentDecisions();
  const names = unsent.filter(({ hasFailed }) => hasFailed).map(({ name }) => name);
  if (names.length === 0) return null;
  return (
    <Banner
      role="alert"
      tone="warning"
      icon="upload"
      title={t('review.unsent.title', { count: names.length })}
      message={t('review.unsent.body', { name: names.at(-1) ?? '', count: names.length })}
      action={{ label: t('review.unsent.again'), onPress: retry }}
      style={{ marginVertical: space.sm }}
    />
  );
}

/** The reviewer's own decisions, each with Undo: those on their way, then those that the server has. */
export function RecentDecisions({ desk, awaitedId }: DeskView): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { factsOf } = useBadgeWords();
  const unsent = useUnsentDecisions().unsent.map(({ id, name, decision, hasFailed }) => ({
    id,
    name,
    action: decision.state,
    detail: t(hasFailed ? 'review.recent.unsent' : 'review.recent.sending'),
    canUndo: true,
  }));
  const stored = useOwnDecisions().flatMap(({ verificationId: id, member, ...entry }) => {
    if (!id || !member || unsent.some((other) => other.id === id)) return [];
    const when = entry.takesEffectAt ? t('review.recent.held') : timeAgo(entry.at, now);
    return { ...entry, id, name: member.displayName, detail: `${factsOf(member)} · ${when}` };
  });
  const rows = [...unsent, ...stored];
  if (rows.length === 0) return null;
  return (
    <Column gap="sm" role="group" aria-label={t('review.recent.title')}>
      <SectionHeading title={t('review.recent.title')} />
      <Card rows>
        {rows.map(({ id, name, action, detail, canUndo }) => (
          <Row key={id} wrap style={{ paddingVertical: space.md }}>
            <Column style={{ gap: 0, flexGrow: 1, flexShrink: 1, flexBasis: 160 }}>
              <Text preset="strong">{t(`review.history.actions.${action}`, { name })}</Text>
              <Text preset="caption" color="muted">
                {detail}
              </Text>
            </Column>
            {canUndo && (
              <Button
                compact
                variant="tinted"
                label={t('common.undo')}
                aria-label={t('review.recent.undo', { name })}
                decides={id}
                busy={awaitedId === id}
                onPress={() => desk.undo(id)}
              />
            )}
          </Row>
        ))}
      </Card>
    </Column>
  );
}
