import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/switch-row';
import { useVisibility, useVisibilityDefault } from '@/hooks/presence';

/** For Settings. */
export function VisibilityDefaultRow(): ReactNode {
  const { t } = useTranslation();
  const byDefault = useVisibilityDefault();
  const isShowing = useVisibility().status === 'showing';
  return (
    <SwitchRow
      {...byDefault}
      decides={byDefault.value}
      icon="eye"
      title={t('home.visibility.byDefault.title')}
      subtitle={
        isShowing
          ? t('home.visibility.showing.sending')
          : t(`home.visibility.byDefault.${byDefault.value ? 'on' : 'off'}`)
      }
      aria-busy={isShowing}
    />
  );
}
