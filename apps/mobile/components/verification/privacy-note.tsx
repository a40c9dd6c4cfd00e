import { DAY_MS, limits } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bullet } from '@/components/ui/bullet';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { SectionHeading } from '@/components/ui/section-heading';

export function PrivacyNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionHeading title={t('verification.privacy.title')} />
      <Card>
        <Bullet icon="lock">{t('verification.privacy.staff')}</Bullet>
        <Bullet icon="trash">
          {t('verification.privacy.deleted', { days: limits.photo.keptMs / DAY_MS })}
        </Bullet>
        <Bullet icon="plane">{t('verification.privacy.airline')}</Bullet>
      </Card>
    </Column>
  );
}
