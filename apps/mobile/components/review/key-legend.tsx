import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { space } from '@/theme';
import { KeyCap, useShowsKeys } from './key-cap';

const LEGEND = [
  ['A', 'review.desk.approve'],
  ['E', 'review.keys.expiry'],
  ['R', 'review.desk.reject'],
  ['S', 'review.desk.skip'],
  ['N', 'review.skip.open'],
  ['U', 'common.undo'],
  ['+ −', 'review.keys.zoom'],
  ['← ↑ ↓ →', 'review.keys.pan'],
  ['T', 'review.keys.rotate'],
  ['P', 'review.keys.swap'],
] as const;

export function KeyLegend(): ReactNode {
  const { t } = useTranslation();
  if (!useShowsKeys()) return null;
  return (
    <Row
      wrap
      gap="md"
      style={{ rowGap: space.xs }}
      role="group"
      aria-label={t('review.keys.title')}
    >
      {LEGEND.map(([key, words]) => (
        <Row key={key} gap="xs">
          <KeyCap label={key} />
          <Text preset="caption" color="muted">
            {t(words)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
