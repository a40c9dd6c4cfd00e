import { isOver, type HangCard, type Seat } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MiniProfile, type PersonInContext } from '@/components/people/mini-profile';
import { Avatar } from '@/components/ui/avatar';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { ItemRow } from '@/components/ui/item-row';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/account';
import { useRemoveGuest } from '@/hooks/hangs';
import { requireOnline, useOnline } from '@/hooks/online';
import type { NamedPerson } from '@/hooks/people';
import { useCrewFacts } from '@/hooks/profile';
import { describeSpots, headcountOf } from '@/lib/hang-words';
import { Seats } from '../seats';

export function SeatCount({ hang }: { hang: HangCard }): ReactNode {
  const { state, maxSize } = hang;
  return (
    <Row wrap style={{ justifyContent: 'space-between' }}>
      <Seats large taken={headcountOf(hang)} size={maxSize} faded={isOver(state)} />
      <Text preset="label" color={state === 'full' ? 'warning' : 'muted'} aria-live="polite">
        {describeSpots(hang)}
      </Text>
    </Row>
  );
}

interface ParticipantsProps {
  hang: HangCard;
  members: Seat[];
}

export function Participants({
  hang: { id: hangId, state, relation },
  members,
}: ParticipantsProps): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const isOnline = useOnline();
  const factsOf = useCrewFacts();
  const [opened, setOpened] = useState<PersonInContext | null>(null);
  const [removing, setRemoving] = useState<NamedPerson | null>(null);
  const removal = useRemoveGuest(hangId);
  if (members.length === 0) return null;

  const canRemove = relation === 'host' && !isOver(state);
  const hostTag = <Tag tone="accent" label={t('hangs.detail.host')} />;
  return (
    <View>
      {members.map((seat, index) =>
        seat.id === null ? (
          <ItemRow
            key={index}
            leading={<Avatar />}
            title={t('hangs.detail.hidden')}
            trailing={seat.isHost && hostTag}
          />
        ) : (
          <Row key={seat.id}>
            <ItemRow
              leading={<Avatar name={seat.firstName} />}
              title={
                seat.id === me.id ? t('hangs.detail.you', { name: seat.firstName }) : seat.firstName
              }
              subtitle={factsOf(seat).join(' · ')}
              trailing={seat.isHost && hostTag}
              onPress={() => setOpened({ ...seat, via: 'hang', viaId: hangId })}
              style={{ flex: 1 }}
            />
            {canRemove && !seat.isHost && (
              <IconButton
                icon="userMinus"
                color="muted"
                label={t('hangs.remove.action', { name: seat.firstName })}
                unavailable={!isOnline}
                onPress={() => requireOnline() && setRemoving(seat)}
              />
            )}
          </Row>
        ),
      )}
      <MiniProfile person={opened} onClose={() => setOpened(null)} />
      {removing && (
        <ConfirmSheet
          open
          destructive
          title={t('hangs.remove.title', { name: removing.firstName })}
          message={t('hangs.remove.body')}
          confirmLabel={t('hangs.remove.confirm')}
          busy={removal.isPending}
          onConfirm={() => removal.run(removing.id).then(() => setRemoving(null))}
          onClose={() => setRemoving(null)}
        />
      )}
    </View>
  );
}
