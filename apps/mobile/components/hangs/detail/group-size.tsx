import { isLive, isOver, limits, type HangCard } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useResize } from '@/hooks/hangs';
import { Seats } from '../seats';
import { SizeField } from '../size-field';

export function GroupSize({ hang: { state, maxSize, spotsLeft } }: { hang: HangCard }): ReactNode {
  const { t } = useTranslation();
  const taken = maxSize - spotsLeft;
  return (
    <Card variant="inset">
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Text preset="strong">
          {t(isOver(state) ? 'hangs.seats.spoken' : 'hangs.seats.going', { taken, size: maxSize })}
        </Text>
        {isLive(state) && (
          <Text preset="label" color={state === 'full' ? 'warning' : 'accent'} aria-live="polite">
            {state === 'full'
              ? t('hangs.states.full')
              : t('hangs.seats.left', { count: spotsLeft })}
          </Text>
        )}
      </Row>
      <Seats large taken={taken} size={maxSize} faded={isOver(state)} />
    </Card>
  );
}

/** The host changes the size in place, and sees how many are waiting but not who. */
export function HostGroupSize({
  hang,
  waitingCount,
}: {
  hang: HangCard;
  waitingCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const { size: wanted, resize } = useResize(hang);
  const taken = hang.maxSize - hang.spotsLeft;
  const size = Math.max(wanted, taken);
  const addSeat = { label: t('hangs.waiting.addSeat'), onPress: () => resize(size + 1) };
  return (
    <Card>
      <SizeField size={size} taken={taken} onChange={resize} />
      {waitingCount > 0 && size === taken && (
        <Banner
          tone="accent"
          icon="bell"
          message={t('hangs.waiting.count', { count: waitingCount })}
          action={size < limits.hang.size.max ? addSeat : undefined}
        />
      )}
    </Card>
  );
}
