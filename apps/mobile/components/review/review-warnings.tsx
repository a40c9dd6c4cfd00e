import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileChanges } from '@/components/profile/profile-changes';
import { Banner } from '@/components/ui/banner';
import { useNow } from '@/hooks/now';
import { describeFailure } from '@/lib/failure-words';
import type { Leased } from '@/sync/review-leases';
import { RiskWarnings } from './risk-warnings';
import { SkipNotes } from './staff-notes';

/** More would push the photos off a phone. The member's record has the rest. */
const MATCHES_SHOWN = 2;

/** What the reviewer must not miss about the submission on screen. */
export function ReviewWarnings({
  leased,
  onRenew,
}: {
  leased: Leased;
  onRenew(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { item, photoFailure, heldUntil } = leased;
  const hasLapsed = useNow(5000).getTime() >= heldUntil;
  return (
    <>
      <RiskWarnings warnings={item.warnings} matches={item.matches.slice(0, MATCHES_SHOWN)} />
      <SkipNotes notes={item.skipNotes} />
      {item.approvedProfile && (
        <ProfileChanges
          title={t('review.desk.changed')}
          before={item.approvedProfile}
          after={item.profile}
        />
      )}
      {photoFailure !== undefined && (
        <Banner
          tone="danger"
          title={t('review.photos.failed')}
          message={describeFailure(photoFailure)}
          action={{ label: t('common.retry'), onPress: onRenew }}
        />
      )}
      {hasLapsed && (
        <Banner
          tone="warning"
          icon="clock"
          message={t('review.desk.lapsed')}
          action={{ label: t('review.desk.renew'), onPress: onRenew }}
        />
      )}
    </>
  );
}
