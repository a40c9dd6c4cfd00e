import type { Explanation, Me } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Bullet } from '@/components/ui/bullet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/online';
import { useRestoreProfile } from '@/hooks/verification';
import { describeRejection } from '@/lib/rejection';
import { StatusHero } from './status-hero';

type Verification = NonNullable<Me['verification']>;

const ICONS = {
  rejected: 'badge',
  revoked: 'userMinus',
  expired: 'clock',
  lapsed: 'calendar',
} as const;

function causeOf({ state, revoked, isRenewal }: Verification): keyof typeof ICONS {
  if (revoked) return 'revoked';
  if (state === 'approved' || isRenewal) return 'lapsed';
  return state === 'expired' ? 'expired' : 'rejected';
}

/** Why someone who isn't verified has to send new photos. */
export function RejectedStatus(verification: Verification): ReactNode {
  const { t } = useTranslation();
  const cause = causeOf(verification);
  const {
    lines: [headline, message],
    advice,
  } = describeRejection(verification);
  return (
    <>
      <StatusHero
        icon={ICONS[cause]}
        tone="warning"
        title={t(`verification.${cause}.title`)}
        body={t(`verification.${cause}.body`)}
      />
      {headline && (
        <Card>
          <Column gap="xs">
            <Text preset="overline" color="muted">
              {t('verification.rejected.reason')}
            </Text>
            <Text preset="heading">{headline}</Text>
            {message && <Text>{message}</Text>}
          </Column>
          {advice && (
            <Bullet icon="tip" color="accent">
              {advice}
            </Bullet>
          )}
        </Card>
      )}
    </>
  );
}

/** Above the camera, so that the next photos do better. */
export function LastReason(explanation: Explanation): ReactNode {
  const { t } = useTranslation();
  const { lines } = describeRejection(explanation);
  if (lines.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={t('verification.capture.lastReason')}
      message={lines.join('\n')}
    />
  );
}

/** Gives up a change that wasn't approved, which opens Home again. */
export function RestoreProfileButton(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const restore = useRestoreProfile();
  return (
    <Button
      variant="secondary"
      label={t('verification.rejected.restore')}
      busy={restore.isPending}
      unavailable={!isOnline}
      onPress={() => restore.run()}
    />
  );
}
