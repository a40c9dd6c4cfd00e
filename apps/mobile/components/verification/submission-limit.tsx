import { limits } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useMe } from '@/hooks/account';
import { useSubmissionPause } from '@/hooks/verification';
import { dateAndTime } from '@/lib/dates';

const most = limits.review.submissionsPerDay;

/** Says so when the day's submissions are used up, or this is the last. */
export function SubmissionLimit(): ReactNode {
  const { t } = useTranslation();
  const pausedUntil = useSubmissionPause();
  const isLast = useMe().submissionsLeft === 1;
  if (!pausedUntil) return isLast && <Banner message={t('verification.limit.last', { most })} />;
  return (
    <Banner
      tone="warning"
      icon="clock"
      title={t('verification.limit.title', { most })}
      message={t('verification.limit.body', { when: dateAndTime(pausedUntil) })}
    />
  );
}
