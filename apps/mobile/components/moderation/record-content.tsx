import type { SafetyRecord } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '@/components/people/online-button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/flex';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useHiding } from '@/hooks/moderation';
import { Excerpt } from './evidence';

type Content = SafetyRecord['content'][number];

const WORDS = {
  hide: {
    label: 'moderation.reports.actions.hide',
    title: 'moderation.reports.confirm.hide.title',
    body: 'moderation.reports.confirm.hide.body',
  },
  unhide: {
    label: 'moderation.record.unhide',
    title: 'moderation.record.unhideTitle',
    body: 'moderation.record.unhideBody',
  },
} as const;

/** Something that a member wrote, to hide or to show again. */
export function RecordContent({ id, targetType, text, hidden }: Content): ReactNode {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<keyof typeof WORDS>();
  const hiding = useHiding(() => setAsked(undefined));
  const offered = hidden ? 'unhide' : 'hide';
  return (
    <Card>
      <Text preset="strong">{text}</Text>
      <Row wrap>
        <Tag label={t(`moderation.reports.targets.${targetType}`)} />
        {hidden && <Tag tone="warning" label={t('moderation.reports.targetStates.hidden')} />}
        <OnlineButton
          label={t(WORDS[offered].label)}
          aria-label={`${t(WORDS[offered].label)}: ${text}`}
          decides={`${id}:${offered}`}
          onPress={() => setAsked(offered)}
          style={{ marginLeft: 'auto' }}
        />
      </Row>
      {asked && (
        <ConfirmSheet
          open
          destructive={asked === 'hide'}
          title={t(WORDS[asked].title, { target: t(`moderation.targets.${targetType}`) })}
          message={t(WORDS[asked].body)}
          confirmLabel={t(WORDS[asked].label)}
          busy={hiding.isPending}
          onConfirm={() => hiding.run({ id, targetType, hide: asked === 'hide' })}
          onClose={() => setAsked(undefined)}
        >
          <Excerpt text={text} />
        </ConfirmSheet>
      )}
    </Card>
  );
}
