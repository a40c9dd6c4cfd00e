import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Introduction } from '@/components/ui/introduction';
import { ItemRow } from '@/components/ui/item-row';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';

const GUIDE = [
  {
    section: 'before',
    tips: [
      ['publicPlace', 'mapMarker'],
      ['keepPrivate', 'lock'],
      ['tellCrew', 'users'],
    ],
  },
  {
    section: 'during',
    tips: [
      ['ownWay', 'explore'],
      ['drinks', 'nightlife'],
      ['belongings', 'badge'],
    ],
  },
  {
    section: 'after',
    tips: [
      ['leave', 'signOut'],
      ['report', 'flag'],
    ],
  },
] as const;

export function SafetyGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('safety.title')}>
      <Introduction title={t('safety.headline')} body={t('safety.intro')} />
      <Banner
        tone="warning"
        icon="phone"
        title={t('safety.emergency.title')}
        message={t('safety.emergency.body')}
      />
      {GUIDE.map(({ section, tips }) => (
        <Fragment key={section}>
          <SectionHeading title={t(`safety.sections.${section}`)} />
          <Card rows>
            {tips.map(([tip, icon]) => (
              <ItemRow
                key={tip}
                icon={icon}
                title={t(`safety.tips.${tip}.title`)}
                subtitle={t(`safety.tips.${tip}.body`)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}
