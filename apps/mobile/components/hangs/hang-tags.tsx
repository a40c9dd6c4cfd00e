import { isLive, isOver, type HangCard } from '@crew-meetup/shared';
import type { ComponentProps, ReactNode } from 'react';
import { Row } from '@/components/ui/flex';
import { Tag } from '@/components/ui/tag';
import { describeFilters } from '@/lib/hang-words';
import { t } from '@/lib/i18n';

type TagProps = ComponentProps<typeof Tag>;

const STATE_TONES = { started: 'good', cancelled: 'danger', ended: 'neutral' } as const;

function statusOf({ state, waiting }: HangCard): TagProps[] {
  if (!isLive(state)) return [{ tone: STATE_TONES[state], label: t(`hangs.states.${state}`) }];
  const isWaiting = state === 'full' && waiting;
  return isWaiting ? [{ tone: 'warning', icon: 'bell', label: t('hangs.waiting.tag') }] : [];
}

/** The state once it has started, and the filters, after whatever tags are passed in. */
export function HangTags({ hang, children }: { hang: HangCard; children?: ReactNode }): ReactNode {
  const tags = [...statusOf(hang), ...describeFilters(hang)];
  if (tags.length === 0 && !children) return null;
  return (
    <Row wrap gap="xs">
      {children}
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}

export function RelationTag({ hang: { relation, state } }: { hang: HangCard }): ReactNode {
  if (!relation || isOver(state)) return null;
  return <Tag tone="lime" label={t(`hangs.relations.${relation}`)} />;
}
