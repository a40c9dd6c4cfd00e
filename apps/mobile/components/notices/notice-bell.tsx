import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { useUnreadNoticeCount } from '@/hooks/notices';

export function NoticeBell(): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadNoticeCount();
  return (
    <IconButton
      icon="bell"
      count={count}
      label={count > 0 ? t('notices.bell', { unread: count }) : t('notices.listTitle')}
      onPress={() => router.navigate('/notices')}
    />
  );
}
