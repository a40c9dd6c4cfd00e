import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useShownHangs } from '@/hooks/people';
import { ShownHangRow } from './shown-hang-row';

export function ShownHangsScreen(): ReactNode {
  const { t } = useTranslation();
  const hangs = useShownHangs();
  return (
    <PagedScreen
      spaced
      title={t('people.met.title')}
      header={hangs.items.length > 0 && <Text color="muted">{t('people.met.intro')}</Text>}
      list={hangs}
      renderItem={({ item }) => (
        <Card rows>
          <ShownHangRow hang={item} />
        </Card>
      )}
      empty={
        <EmptyState
          icon="flag"
          title={t('people.met.emptyTitle')}
          message={t('people.met.emptyBody')}
        />
      }
    />
  );
}
