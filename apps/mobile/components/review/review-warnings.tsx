import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileChanges } from '@/components/profile/profile-changes';
import { Banner } from '@/components/ui/banner';
import { useNow } from '@/hooks/now';
import { requireOnline } from '@/hooks/online';
import { describeFailure } from '@/lib/failure-words';
import type { ReviewDesk } from '@/stores/review-desk';
import type { Leased } from '@/stores/review-line';

/** What the reviewer must not miss about the submission on screen. */
export function ReviewWarnings({ leased, desk }: { leased: Leased; desk: ReviewDesk }): ReactNode {
  const { t } = useTranslation();
  const { item, unsent, photoFailure, heldUntil } = leased;
  const hasLapsed = useNow(5000).getTime() >= heldUntil;
  return (
    <>
      {unsent && (
        <Banner
          tone="danger"
          title={t(`review.unsent.${unsent.decision.state}`)}
          message={describeFailure(unsent.failure)}
          action={{
            label: t('review.unsent.again'),
            onPress: () => requireOnline() && desk.decide(unsent.decision),
          }}
        />
      )}
      {photoFailure !== undefined && (
        <Banner
          tone="danger"
          title={t('review.photos.failed')}
          message={describeFailure(photoFailure)}
          action={{ label: t('common.retry'), onPress: desk.renew }}
        />
      )}
      {hasLapsed && (
        <Banner
          tone="warning"
          icon="clock"
          message={t('review.desk.lapsed')}
          action={{ label: t('review.desk.renew'), onPress: desk.renew }}
        />
      )}
      {item.photoOnAnotherAccount && (
        <Banner
          tone="warning"
          title={t('review.desk.duplicateTitle')}
          message={t('review.desk.duplicate')}
        />
      )}
      {item.approvedProfile && (
        <ProfileChanges
          title={t('review.desk.changed')}
          before={item.approvedProfile}
          after={item.profile}
        />
      )}
    </>
  );
}
