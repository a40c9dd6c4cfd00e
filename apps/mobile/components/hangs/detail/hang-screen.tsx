import { isLive, isOver } from '@crew-meetup/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '@/components/data/last-updated';
import { QueryState } from '@/components/data/query-state';
import { ReportingSheet } from '@/components/safety/reporting-sheet';
import { NewMessages } from '@/components/thread/new-messages';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ItemRow } from '@/components/ui/item-row';
import { Screen } from '@/components/ui/screen';
import { useHang, useListedHang } from '@/hooks/hangs';
import { useNow } from '@/hooks/now';
import { requireOnline, useOnline } from '@/hooks/online';
import { usePlace } from '@/hooks/presence';
import { failureCode } from '@/lib/failure';
import { hangAsOf } from '@/lib/hang-time';
import { FirstJoinAdvice } from '../first-join-advice';
import { EditHang } from './edit-hang';
import { CancelHang, LeaveHang } from './ending-buttons';
import { GroupSize, HostGroupSize } from './group-size';
import { HangFacts } from './hang-facts';
import { MainAction } from './main-action';
import { Participants } from './participants';

export function HangScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const isOnline = useOnline();
  const { airport } = usePlace();
  const query = useHang(id);
  const [isReporting, setReporting] = useState(false);

  const detail = query.data;
  const isGone = failureCode(query.error) === 'not_found';
  const listed = useListedHang(id, airport);
  const known = detail ?? (isGone ? undefined : listed);
  if (!known) {
    return (
      <Screen title={t('hangs.detail.fallbackTitle')}>
        <QueryState query={query} />
      </Screen>
    );
  }

  const hang = hangAsOf(known, now);
  const { state, relation } = hang;
  const isHosting = relation === 'host' && !isOver(state);
  const category = t(`hangs.categories.${hang.category}`);
  return (
    <Screen
      title={t('hangs.detail.title', { category, airport: hang.airportIata })}
      action={
        isHosting
          ? detail && <EditHang hang={detail} />
          : relation !== 'host' && (
              <Button
                compact
                variant="ghost"
                icon="flag"
                label={t('people.report')}
                unavailable={!isOnline}
                onPress={() => requireOnline() && setReporting(true)}
                style={{ paddingHorizontal: 0 }}
              />
            )
      }
      banner={<LastUpdated query={query} />}
      footer={<MainAction hang={hang} canWait={detail?.canWait === true} />}
      onRefresh={() => requireOnline() && query.refetch()}
    >
      {detail?.blockedGuest && !isOver(state) && <LeaveHang hang={hang} hasBlockedGuest />}
      <HangFacts hang={hang} note={detail?.note} now={now} />
      <NewMessages hang={hang} />
      {isHosting && isLive(state) ? (
        <HostGroupSize hang={hang} waitingCount={detail?.waitingCount ?? 0} />
      ) : (
        <GroupSize hang={hang} />
      )}
      <QueryState query={query}>
        {({ members }) => <Participants hang={hang} members={members} />}
      </QueryState>
      <Card rows>
        <ItemRow
          icon="shieldCheck"
          title={t('hangs.detail.safety')}
          subtitle={t('hangs.detail.safetyHint')}
          onPress={() => router.push('/safety')}
        />
      </Card>
      {isHosting && <CancelHang id={id} />}
      {relation === 'guest' && !isOver(state) && <LeaveHang hang={hang} />}
      <FirstJoinAdvice hangs={[hang]} />
      <ReportingSheet
        target={isReporting ? { targetType: 'hang', targetId: id } : null}
        onClose={() => setReporting(false)}
      />
    </Screen>
  );
}
