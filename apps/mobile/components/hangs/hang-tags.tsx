import { isLive, isOver, type HangCard } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/tag';
import { describeFilters } from '@/lib/hang-words';

const STATE_TONES = { started: 'good', cancelled: 'danger', ended: 'neutral' } as const;

/** The state once it has started, and the filters. They stand in a wrapping `Row`. */
export function HangTags({ hang }: { hang: HangCard }): ReactNode {
  const { t } = useTranslation();
  const { state } = hang;
  return (
    <>
      {!isLive(state) && <Tag tone={STATE_TONES[state]} label={t(`hangs.states.${state}`)} />}
      {state === 'full' && hang.waiting && (
        <Tag tone="warning" icon="bell" label={t('hangs.waiting.tag')} />
      )}
      {describeFilters(hang).map((filter) => (
        <Tag key={filter.icon} {...filter} />
      ))}
    </>
  );
}

export function RelationTag({ hang: { relation, state } }: { hang: HangCard }): ReactNode {
  const { t } = useTranslation();
  if (!relation || isOver(state)) return null;
  return (
    <Tag
      tone={relation === 'host' ? 'accent' : 'good'}
      icon={relation === 'host' ? 'star' : 'checkCircle'}
      label={t(`hangs.relations.${relation}`)}
    />
  );
}
