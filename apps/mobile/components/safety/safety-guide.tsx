import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Point } from '@/components/ui/point';
import { Introduction } from '@/components/ui/introduction';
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
          {tips.map(([tip, icon]) => (
            <Point
              key={tip}
              icon={icon}
              title={t(`safety.tips.${tip}.title`)}
              body={t(`safety.tips.${tip}.body`)}
            />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
