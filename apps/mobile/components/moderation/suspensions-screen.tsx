import type { Suspension } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { OnlineButton } from '@/components/people/online-button';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { ItemRow } from '@/components/ui/item-row';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useSuspensions } from '@/hooks/moderation';
import { useNow } from '@/hooks/now';
import { timeAgo } from '@/lib/dates';
import { space } from '@/theme';
import { openRecord } from './open-record';
import { LiftSheet } from './suspension-sheets';

export function SuspensionsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [asked, setAsked] = useState<Suspension>();
  const nameOf = ({ displayName, deleted }: Suspension): string =>
    displayName ?? t(deleted ? 'moderation.deletedAccount' : 'moderation.suspensions.unnamed');
  return (
    <>
      <PagedScreen
        spaced
        title={t('moderation.suspensions.title')}
        list={useSuspensions()}
        renderItem={({ item }) => (
          <Card style={{ gap: space.sm, paddingTop: space.xs }}>
            <ItemRow
              leading={<Avatar name={nameOf(item)} />}
              title={nameOf(item)}
              subtitle={t('moderation.suspensions.since', { when: timeAgo(item.suspendedAt, now) })}
              onPress={() => openRecord(item.id)}
            />
            {item.reason !== null && <Text preset="detail">{item.reason}</Text>}
            <OnlineButton
              label={t('moderation.suspensions.lift')}
              aria-label={t('moderation.suspensions.liftName', { name: nameOf(item) })}
              decides={item.id}
              onPress={() => setAsked(item)}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="userCheck"
            title={t('moderation.suspensions.emptyTitle')}
            message={t('moderation.suspensions.emptyBody')}
          />
        }
      />
      {asked && (
        <LiftSheet userId={asked.id} name={asked.displayName} onClose={() => setAsked(undefined)} />
      )}
    </>
  );
}
