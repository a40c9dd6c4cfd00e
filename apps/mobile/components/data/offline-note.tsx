import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useOnline } from '@/hooks/online';
import { space } from '@/theme';

/** For the `banner` of a screen that has no query of its own to give to `LastUpdated`. */
export function OfflineNote({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Banner
      tone="warning"
      icon="offline"
      title={t('errors.offline.title')}
      message={message}
      style={{ marginVertical: space.sm }}
    />
  );
}
