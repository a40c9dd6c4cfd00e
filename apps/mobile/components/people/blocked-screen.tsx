import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useBlockedPeople, useUnblock, type NamedPerson } from '@/hooks/people';
import { PersonActionRow } from './person-action-row';

export function BlockedScreen(): ReactNode {
  const { t } = useTranslation();
  const blocked = useBlockedPeople();
  const [chosen, setChosen] = useState<NamedPerson>();
  const unblock = useUnblock(() => setChosen(undefined));
  return (
    <>
      <PagedScreen
        title={t('people.blocked.title')}
        header={blocked.items.length > 0 && <Text color="muted">{t('people.blocked.intro')}</Text>}
        list={blocked}
        renderItem={({ item }) => (
          <PersonActionRow
            name={item.firstName}
            label={t('people.blocked.unblock')}
            spokenLabel={t('people.blocked.unblockName', { name: item.firstName })}
            onPress={() => setChosen(item)}
          />
        )}
        empty={
          <EmptyState
            icon="shieldCheck"
            title={t('people.blocked.emptyTitle')}
            message={t('people.blocked.emptyBody')}
          />
        }
      />
      {chosen && (
        <ConfirmSheet
          open
          title={t('people.blocked.confirmTitle', { name: chosen.firstName })}
          message={t('people.blocked.confirmBody')}
          confirmLabel={t('people.blocked.unblock')}
          busy={unblock.isPending}
          onConfirm={() => unblock.run(chosen)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
