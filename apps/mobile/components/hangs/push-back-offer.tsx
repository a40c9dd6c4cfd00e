import { latestStart, MINUTE_MS, type HangCard } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useMoveStart } from '@/hooks/hangs';
import { useOnline } from '@/hooks/online';
import { startOf } from '@/lib/hang-start';
import { describeSpan } from '@/lib/hang-time';
import { headcountOf } from '@/lib/hang-words';
import { makeStyles, radius, space } from '@/theme';

const OFFERED_WITHIN_MS = 10 * MINUTE_MS;
const DELAY_MINUTES = 30;

interface PushBackOfferProps {
  /** Only the detail has `createdAt`, which limits how far a start can move. */
  hang: HangCard & { createdAt?: string };
  now: Date;
}

/** For the host of a hang that is about to start, and so to close, with no guests. */
export function PushBackOffer({ hang, now }: PushBackOfferProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useOnline();
  const move = useMoveStart(hang.id);
  const start = new Date(hang.startAt);
  const later = startOf(DELAY_MINUTES, start);
  const isAlone = hang.relation === 'host' && hang.state === 'open' && headcountOf(hang) === 1;
  const isNear = start.getTime() - now.getTime() <= OFFERED_WITHIN_MS;
  if (!isAlone || !isNear || later > latestStart(now, new Date(hang.createdAt ?? now))) return null;
  return (
    <Row wrap style={styles.offer}>
      <Text preset="caption" style={styles.reason}>
        {t('hangs.pushBack.reason')}
      </Text>
      <Button
        compact
        variant="ink"
        decides={hang.id}
        label={t('hangs.pushBack.action', { span: describeSpan(DELAY_MINUTES) })}
        busy={move.isPending}
        unavailable={!isOnline}
        onPress={() => move.run(later)}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  offer: { padding: space.md, borderRadius: radius.input, backgroundColor: colors.warningTint },
  reason: { flexGrow: 1, flexBasis: 120 },
}));
