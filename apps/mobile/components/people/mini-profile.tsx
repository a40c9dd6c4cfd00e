import { personSchema, type Person, type SharedContext } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/data/query-state';
import { ReportingSheet } from '@/components/safety/reporting-sheet';
import { Avatar } from '@/components/ui/avatar';
import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Column, Row } from '@/components/ui/flex';
import { Sheet } from '@/components/ui/sheet';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/account';
import { useBlock, usePerson, type NamedPerson } from '@/hooks/people';
import { failureCode } from '@/lib/failure';
import { OnlineButton } from './online-button';
import { PersonFacts } from './person-facts';

/**
 * Someone with all that was shown of them, and the airport list, hang, post or comment in which they
 * were tapped. Without that context, nothing newer is fetched.
 */
export type PersonInContext = NamedPerson & Partial<Person & SharedContext>;

interface MiniProfileProps {
  /** Null while the sheet is closed. */
  person: PersonInContext | null;
  onClose: () => void;
  /** Called after `onClose`, once the block is stored. */
  onBlocked?: (person: NamedPerson) => void;
}

export function MiniProfile({ person, ...rest }: MiniProfileProps): ReactNode {
  return person && <OpenProfile key={person.id} person={person} {...rest} />;
}

function OpenProfile({
  person,
  onClose,
  onBlocked,
}: MiniProfileProps & { person: PersonInContext }): ReactNode {
  const { t } = useTranslation();
  const { id, firstName, via, viaId } = person;
  const isMe = useMe().id === id;
  const query = usePerson(id, via && { via, viaId });
  const facts = query.data ?? personSchema.safeParse(person).data;
  const [step, setStep] = useState<'report' | 'block'>();
  const block = useBlock(() => {
    onClose();
    onBlocked?.({ id, firstName });
  });

  // Someone who just went out of sight can still be reported and blocked.
  const actions = (
    <Row wrap>
      {(['report', 'block'] as const).map((action) => (
        <OnlineButton
          key={action}
          compact={false}
          icon={action === 'report' ? 'flag' : 'ban'}
          label={t(action === 'report' ? 'people.report' : 'people.block.action')}
          onPress={() => setStep(action)}
          style={{ flexGrow: 1, minWidth: '45%' }}
        />
      ))}
    </Row>
  );
  const steps = (
    <>
      <ReportingSheet
        target={step === 'report' ? { targetType: 'user', targetId: id } : null}
        onClose={() => setStep(undefined)}
      />
      <ConfirmSheet
        open={step === 'block'}
        destructive
        title={t('people.block.title', { name: firstName })}
        message={t('people.block.body')}
        confirmLabel={t('people.block.action')}
        busy={block.isPending}
        onConfirm={() => block.run({ id, firstName })}
        onClose={() => setStep(undefined)}
      />
    </>
  );
  return (
    <Sheet
      open
      title={t('people.title')}
      onClose={onClose}
      footer={!isMe && actions}
      above={step && steps}
    >
      <Column gap="sm" style={{ alignItems: 'center' }}>
        <Avatar name={firstName} size={72} />
        <Text preset="hero" level={3} center style={{ alignSelf: 'stretch' }}>
          {firstName}
        </Text>
        {query.data && <Tag tone="verified" icon="shieldCheck" label={t('people.verified')} />}
      </Column>
      {failureCode(query.error) === 'not_found' ? (
        <Banner message={t('people.gone')} />
      ) : (
        <QueryState query={{ ...query, data: facts }}>
          {(known) => <PersonFacts {...known} />}
        </QueryState>
      )}
      {isMe && <Banner tone="accent" icon="lock" message={t('people.you')} />}
    </Sheet>
  );
}
