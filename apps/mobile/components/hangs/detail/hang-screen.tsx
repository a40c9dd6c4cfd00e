import { isOver, type Hang, type HangCard } from '@crew-meetup/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '@/components/data/last-updated';
import { QueryState } from '@/components/data/query-state';
import { ReportingSheet } from '@/components/safety/reporting-sheet';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { ItemRow } from '@/components/ui/item-row';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { sharePlan } from '@/hooks/hang-sharing';
import { useKnownHang } from '@/hooks/hangs';
import { useNow } from '@/hooks/now';
import { requireOnline, useOnline } from '@/hooks/online';
import { space } from '@/theme';
import { FirstJoinAdvice } from '../first-join-advice';
import { LeaveSheet } from '../leave-sheet';
import { PushBackOffer } from '../push-back-offer';
import { HangHero } from './hang-hero';
import { HostCard } from './host-card';
import { MainAction } from './main-action';
import { Participants, SeatCount } from './participants';

export function HangScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const { hang, query } = useKnownHang(id, now);
  // A link can give this screen another hang, which must not inherit an open sheet.
  if (hang) return <HangDetail key={id} hang={hang} query={query} now={now} />;
  return (
    <Screen title={t('hangs.detail.fallbackTitle')}>
      <QueryState query={query} />
    </Screen>
  );
}

interface HangDetailProps {
  hang: HangCard;
  query: UseQueryResult<Hang>;
  now: Date;
}

function HangDetail({ hang, query, now }: HangDetailProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [sheet, setSheet] = useState<'leave' | 'report' | null>(null);
  const open = (name: typeof sheet) => (): void => void (requireOnline() && setSheet(name));
  const close = (): void => setSheet(null);

  const detail = query.data;
  const { id, state } = hang;
  const role = isOver(state) ? null : hang.relation;
  if (sheet === 'leave' && role !== 'guest') close();
  const category = t(`hangs.categories.${hang.category}`);
  return (
    <Screen
      title={t('hangs.detail.title', { category, airport: hang.airportIata })}
      action={
        hang.relation !== 'host' && (
          <IconButton
            icon="flag"
            iconSize={20}
            label={t('people.report')}
            unavailable={!isOnline}
            onPress={open('report')}
          />
        )
      }
      banner={<LastUpdated query={query} />}
      footer={<MainAction hang={hang} detail={detail} />}
      onRefresh={() => requireOnline() && query.refetch()}
    >
      {role === 'guest' && detail?.blockedGuest && (
        <Banner
          tone="warning"
          message={t('hangs.detail.blockedGuest')}
          action={{ label: t('hangs.leave.action'), onPress: open('leave') }}
        />
      )}
      <HangHero
        hang={hang}
        note={detail?.note}
        hostDeleted={detail?.hostDeleted === true}
        now={now}
      />
      <PushBackOffer hang={hang} now={now} />
      {role === 'host' ? (
        <HostCard hang={hang} detail={detail} />
      ) : (
        <Column gap="sm">
          <SectionHeading
            title={t(isOver(state) ? 'hangs.detail.pastPeople' : 'hangs.detail.people')}
          />
          <Card style={{ gap: space.xs }}>
            <SeatCount hang={hang} />
            <Participants hang={hang} members={detail?.members ?? []} />
          </Card>
        </Column>
      )}
      <QueryState query={query} />
      <Card rows>
        {role && (
          <ItemRow
            icon="share"
            title={t('hangs.share.action')}
            subtitle={t('hangs.share.hint')}
            onPress={() => sharePlan(hang)}
          />
        )}
        <ItemRow
          icon="shieldCheck"
          title={t('hangs.detail.safety')}
          subtitle={t('hangs.detail.safetyHint')}
          onPress={() => router.push('/safety')}
        />
        {role === 'guest' && (
          <ItemRow
            destructive
            icon="signOut"
            title={t('hangs.leave.action')}
            unavailable={!isOnline}
            onPress={open('leave')}
          />
        )}
      </Card>
      {sheet === 'leave' && (
        <LeaveSheet
          hangId={id}
          title={hang.title}
          hasStarted={state === 'started'}
          onClose={close}
        />
      )}
      <ReportingSheet
        target={sheet === 'report' ? { targetType: 'hang', targetId: id } : null}
        onClose={close}
      />
      <FirstJoinAdvice hangs={[hang]} />
    </Screen>
  );
}
