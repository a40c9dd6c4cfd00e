import type { NoticeSwitches } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/account';
import { useNoticeSwitch } from '@/hooks/notices';

type Topic = Exclude<keyof NoticeSwitches, 'outsideApp'>;

const TOPIC_ICONS = {
  hangs: 'calendar',
  guests: 'users',
  spots: 'ticket',
  messages: 'comment',
  review: 'badge',
} as const;

function TopicSwitch({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation();
  return (
    <SwitchRow
      icon={TOPIC_ICONS[topic]}
      title={t(`notices.switches.${topic}.title`)}
      subtitle={t(`notices.switches.${topic}.body`)}
      {...useNoticeSwitch(topic)}
    />
  );
}

export function NoticeSwitchesScreen(): ReactNode {
  const { t } = useTranslation();
  const { identifier } = useMe();
  const way = identifier.includes('@') ? 'mail' : 'phone';
  return (
    <Screen title={t('notices.title')}>
      <SectionHeading title={t('notices.switches.whenClosed')} />
      <Card rows>
        <SwitchRow
          icon={way}
          title={t(`notices.switches.${way}.title`)}
          subtitle={identifier}
          {...useNoticeSwitch('outsideApp')}
        />
      </Card>
      <Text preset="caption" color="muted">
        {t(`notices.switches.${way}.body`)}
      </Text>
      <SectionHeading title={t('notices.switches.topics')} />
      <Card rows>
        <TopicSwitch topic="hangs" />
        <TopicSwitch topic="guests" />
        <TopicSwitch topic="spots" />
        {way === 'mail' && <TopicSwitch topic="messages" />}
        <TopicSwitch topic="review" />
      </Card>
      <Text preset="caption" color="muted">
        {t('notices.switches.stillKept')}
      </Text>
    </Screen>
  );
}
