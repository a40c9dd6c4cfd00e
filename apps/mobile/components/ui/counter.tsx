import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from './text';

/** "12/60", for a text field's `counter`. */
export function Counter({ used, limit }: { used: number; limit: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text
      preset="caption"
      color={used > limit ? 'danger' : 'faint'}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {t('common.counter', { used, limit })}
    </Text>
  );
}
