import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { APPEARANCES, chooseAppearance, useAppearance } from '@/stores/appearance';
import { showToast } from '@/stores/toasts';
import { SegmentedChoice } from './segmented-choice';

export function AppearanceChoice(): ReactNode {
  const { t } = useTranslation();
  const sayUnsaved = (): number => showToast(t('common.appearance.unsaved'), { tone: 'warning' });
  return (
    <SegmentedChoice
      hideLabel
      label={t('common.appearance.title')}
      options={APPEARANCES.map((value) => ({ value, label: t(`common.appearance.${value}`) }))}
      value={useAppearance()}
      onChange={(name) => void chooseAppearance(name).catch(sayUnsaved)}
    />
  );
}
