import type { Suspension } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { PersonActionRow } from '@/components/people/person-action-row';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/states';
import { useLiftSuspension, useSuspensions } from '@/hooks/moderation';
import { useNow } from '@/hooks/now';
import { timeAgo } from '@/lib/dates';
import { showToast } from '@/stores/toasts';

export function SuspensionsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [asked, setAsked] = useState<Suspension>();
  const nameOf = ({ displayName }: Suspension): string =>
    displayName ?? t('moderation.suspensions.unnamed');
  const lift = useLiftSuspension((lifted) => {
    showToast(t('moderation.suspensions.done', { name: nameOf(lifted) }), { tone: 'good' });
    setAsked(undefined);
  });
  return (
    <>
      <PagedScreen
        title={t('moderation.suspensions.title')}
        list={useSuspensions()}
        renderItem={({ item }) => (
          <PersonActionRow
            name={nameOf(item)}
            subtitle={t('moderation.suspensions.since', { when: timeAgo(item.suspendedAt, now) })}
            label={t('moderation.suspensions.lift')}
            spokenLabel={t('moderation.suspensions.liftName', { name: nameOf(item) })}
            onPress={() => setAsked(item)}
          />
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
        <ConfirmSheet
          open
          title={t('moderation.suspensions.confirmTitle', { name: nameOf(asked) })}
          message={t('moderation.suspensions.confirmBody')}
          confirmLabel={t('moderation.suspensions.confirm')}
          busy={lift.isPending}
          onConfirm={() => lift.run(asked)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
