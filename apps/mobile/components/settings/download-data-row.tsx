import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ItemRow } from '@/components/ui/item-row';
import { useOnline } from '@/hooks/online';
import { useDataDownload } from '@/hooks/own-data';
import { useTheme } from '@/theme';

export function DownloadDataRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { run, isPending } = useDataDownload();
  return (
    <ItemRow
      icon="download"
      title={t('people.download.title')}
      subtitle={t('people.download.hint')}
      aria-busy={isPending}
      unavailable={!useOnline()}
      trailing={isPending ? <ActivityIndicator aria-hidden color={colors.muted} /> : null}
      onPress={() => run()}
    />
  );
}
