import {
  noticeSwitchesSchema,
  noticeTopics,
  type Notice,
  type NoticeSwitches,
} from '@crew-meetup/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ItemRow } from '@/components/ui/item-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { EmptyState } from '@/components/ui/states';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/account';
import { useNotices, useNoticeSwitch } from '@/hooks/notices';
import { useNow } from '@/hooks/now';
import { timeAgo } from '@/lib/dates';
import { hangToOpen, isGoodNews, noticeText } from '@/lib/notice-text';

const TOPIC_ICONS = { review: 'badge', hangs: 'calendar', spots: 'users' } as const;

function TopicSwitch({ topic }: { topic: keyof NoticeSwitches }): ReactNode {
  const { t } = useTranslation();
  return (
    <SwitchRow
      title={t(`notices.switches.${topic}.title`)}
      subtitle={t(`notices.switches.${topic}.body`)}
      {...useNoticeSwitch(topic)}
    />
  );
}

function NoticeRow({ notice, now }: { notice: Notice; now: Date }): ReactNode {
  const { kind, reason, createdAt } = notice;
  const hangId = hangToOpen(notice);
  const canOpen = useMe().status === 'verified' && hangId !== null;
  return (
    <ItemRow
      leading={
        <IconTile
          icon={TOPIC_ICONS[noticeTopics[kind]]}
          tone={isGoodNews(notice) ? 'good' : 'neutral'}
        />
      }
      title={noticeText(notice)}
      subtitle={[reason, timeAgo(createdAt, now)].filter(Boolean).join(' · ')}
      onPress={canOpen ? () => router.push(`/hangs/${hangId}`) : undefined}
    />
  );
}

export function NoticesScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <PagedScreen
      title={t('notices.title')}
      header={
        <>
          <Text color="muted">{t('notices.intro')}</Text>
          <Card rows>
            {noticeSwitchesSchema.keyof().options.map((topic) => (
              <TopicSwitch key={topic} topic={topic} />
            ))}
          </Card>
          <SectionHeading title={t('notices.recent')} />
        </>
      }
      list={useNotices()}
      renderItem={({ item }) => <NoticeRow notice={item} now={now} />}
      empty={
        <EmptyState icon="bell" title={t('notices.emptyTitle')} message={t('notices.emptyBody')} />
      }
    />
  );
}
