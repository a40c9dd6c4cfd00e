import { personSchema, type PersonAtBlock } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/flex';
import { ItemRow } from '@/components/ui/item-row';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useBlockedPeople, useUnblock, type NamedPerson } from '@/hooks/people';
import { useCrewFacts } from '@/hooks/profile';
import { space } from '@/theme';
import { OnlineButton } from './online-button';

interface BlockedCardProps {
  person: PersonAtBlock;
  onUnblock: (person: NamedPerson) => void;
}

function BlockedCard({ person, onUnblock }: BlockedCardProps): ReactNode {
  const { t } = useTranslation();
  const describe = useCrewFacts();
  const facts = personSchema.safeParse(person).data;
  const name = facts?.firstName ?? t('people.formerMember');
  return (
    <Card rows>
      <Row wrap style={{ paddingVertical: space.xs }}>
        <ItemRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={facts ? describe(facts).join(' · ') : t('people.blocked.deleted')}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: 180 }}
        />
        <OnlineButton
          label={t('people.blocked.unblock')}
          aria-label={t('people.blocked.unblockName', { name })}
          onPress={() => onUnblock({ id: person.id, firstName: name })}
          style={{ marginLeft: 'auto' }}
        />
      </Row>
    </Card>
  );
}

export function BlockedScreen(): ReactNode {
  const { t } = useTranslation();
  const blocked = useBlockedPeople();
  const [chosen, setChosen] = useState<NamedPerson>();
  const unblock = useUnblock(() => setChosen(undefined));
  return (
    <>
      <PagedScreen
        spaced
        title={t('people.blocked.title')}
        header={blocked.items.length > 0 && <Text color="muted">{t('people.blocked.intro')}</Text>}
        list={blocked}
        renderItem={({ item }) => <BlockedCard person={item} onUnblock={setChosen} />}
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
