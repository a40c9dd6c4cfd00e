import type { Notice } from '@crew-meetup/shared';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { EmptyState } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/account';
import { useNotices } from '@/hooks/notices';
import { useNow } from '@/hooks/now';
import { timeAgo } from '@/lib/dates';
import { noticeDestination } from '@/lib/notice-text';
import { NoticeSummary } from './notice-summary';

interface NoticeCardProps {
  notice: Notice;
  now: Date;
  openedAt: Date;
}

function NoticeCard({ notice, now, openedAt }: NoticeCardProps): ReactNode {
  const { t } = useTranslation();
  const destination = noticeDestination(notice, useMe());
  // It keeps its tag for this visit, though being seen has read it.
  const isNew = notice.readAt === null || new Date(notice.readAt) > openedAt;
  return (
    <Card onPress={destination && (() => router.navigate(destination))}>
      <NoticeSummary
        notice={notice}
        now={now}
        trailing={
          destination && (
            <Row style={{ alignSelf: 'center' }}>
              <Icon name="chevronRight" color="faint" />
            </Row>
          )
        }
      >
        <Row wrap>
          {isNew && <Tag tone="lime" label={t('notices.new')} />}
          <Text preset="overline" color="faint">
            {timeAgo(notice.createdAt, now)}
          </Text>
        </Row>
      </NoticeSummary>
    </Card>
  );
}

export function NoticesScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [openedAt] = useState(now);
  return (
    <PagedScreen
      spaced
      title={t('notices.listTitle')}
      action={
        <IconButton
          icon="settings"
          label={t('notices.openSwitches')}
          onPress={() => router.navigate('/account/notifications')}
        />
      }
      list={useNotices()}
      renderItem={({ item }) => <NoticeCard notice={item} now={now} openedAt={openedAt} />}
      empty={
        <EmptyState icon="bell" title={t('notices.emptyTitle')} message={t('notices.emptyBody')} />
      }
    />
  );
}
