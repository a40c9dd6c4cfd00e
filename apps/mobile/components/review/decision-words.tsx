import type { Attempt } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { monthAndYear } from '@/lib/expiry-month';
import { describeRejection } from '@/lib/rejection';

const STATE_TONES = {
  pending: 'warning',
  approved: 'good',
  rejected: 'danger',
  replaced: 'neutral',
  expired: 'neutral',
} as const;

export function StateTag({ state, revoked }: Pick<Attempt, 'state' | 'revoked'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag tone={STATE_TONES[state]} label={t(`review.states.${revoked ? 'revoked' : state}`)} />
  );
}

type Details = Pick<Attempt, 'reason' | 'reasonCode' | 'message' | 'note' | 'badgeExpires'>;

/** What a reviewer entered with a decision. */
export function DecisionWords({ note, badgeExpires, ...explanation }: Details): ReactNode {
  const { t } = useTranslation();
  const lines = badgeExpires
    ? [t('review.expiry.validUntil', { month: monthAndYear(badgeExpires) })]
    : describeRejection(explanation).lines;
  return (
    <>
      {lines.length > 0 && <Text preset="detail">{lines.join('\n')}</Text>}
      {!!note && (
        <Text preset="detail" color="muted">
          {t('review.desk.note', { note })}
        </Text>
      )}
    </>
  );
}
