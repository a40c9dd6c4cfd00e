import type { SharedContext } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/data/query-state';
import { ReportingSheet } from '@/components/safety/reporting-sheet';
import { Avatar } from '@/components/ui/avatar';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Column, Row } from '@/components/ui/flex';
import { Sheet } from '@/components/ui/sheet';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/account';
import { requireOnline, useOnline } from '@/hooks/online';
import { useBlock, usePerson, type NamedPerson } from '@/hooks/people';
import { failureCode } from '@/lib/failure';
import { PersonFacts } from './person-facts';

/** Someone, and the airport list, hang, post or comment in which they were tapped. */
export type PersonInContext = NamedPerson & SharedContext;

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
  person: { id, firstName, via, viaId },
  onClose,
  onBlocked,
}: MiniProfileProps & { person: PersonInContext }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const isMe = useMe().id === id;
  const query = usePerson(id, { via, viaId });
  const [step, setStep] = useState<'report' | 'block'>();
  const block = useBlock(() => {
    onClose();
    onBlocked?.({ id, firstName });
  });

  // Someone who just went out of sight can still be reported and blocked.
  const actions = (
    <Row wrap>
      {(['report', 'block'] as const).map((action) => (
        <Button
          key={action}
          variant="secondary"
          icon={action === 'report' ? 'flag' : 'ban'}
          label={t(action === 'report' ? 'people.report' : 'people.block.action')}
          unavailable={!isOnline}
          onPress={() => requireOnline() && setStep(action)}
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
        <QueryState query={query}>{(found) => <PersonFacts {...found} />}</QueryState>
      )}
      {isMe && <Banner tone="accent" icon="lock" message={t('people.you')} />}
    </Sheet>
  );
}
