import type { Person, ShownHangDetail } from '@crew-meetup/shared';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '@/components/data/last-updated';
import { QueryState } from '@/components/data/query-state';
import { ReportingSheet } from '@/components/safety/reporting-sheet';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { ItemRow } from '@/components/ui/item-row';
import { ListScreen } from '@/components/ui/list-screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/now';
import { useShownHang, type Reported } from '@/hooks/people';
import { useCrewFacts } from '@/hooks/profile';
import { timeAgo } from '@/lib/dates';
import { MiniProfile } from './mini-profile';
import { OnlineButton } from './online-button';
import { ReportableText } from './reportable-text';
import { describeHeading } from './shown-hang-row';

interface HeaderProps {
  hang: ShownHangDetail;
  onPerson: (person: Person) => void;
  onReport: (target: Reported) => void;
}

function HangAndPeople({ hang, onPerson, onReport }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const describe = useCrewFacts();
  return (
    <Column>
      <Card variant="ink">
        <Text preset="overline" color="accent">
          {describeHeading(hang, now)}
        </Text>
        <Text preset="title" level={2}>
          {hang.title}
        </Text>
        <Text preset="detail" color="muted">
          {t('people.met.hangIntro')}
        </Text>
        <OnlineButton
          icon="flag"
          label={t('people.met.reportHang')}
          onPress={() => onReport({ targetType: 'hang', targetId: hang.id })}
        />
      </Card>
      {hang.people.length > 0 && (
        <>
          <SectionHeading title={t('people.met.people')} />
          <Card rows>
            {hang.people.map((person) => (
              <ItemRow
                key={person.id}
                leading={<Avatar name={person.firstName} />}
                title={person.firstName}
                subtitle={describe(person).join(' · ')}
                onPress={() => onPerson(person)}
              />
            ))}
          </Card>
        </>
      )}
      <SectionHeading title={t('people.met.messages')} />
    </Column>
  );
}

export function ShownHangScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const query = useShownHang(useLocalSearchParams<{ id: string }>().id);
  const [person, setPerson] = useState<Person | null>(null);
  const [reported, setReported] = useState<Reported | null>(null);
  return (
    <>
      <ListScreen
        spaced
        title={t('people.met.hangTitle')}
        banner={<LastUpdated query={query} />}
        header={
          query.data && (
            <HangAndPeople hang={query.data} onPerson={setPerson} onReport={setReported} />
          )
        }
        data={query.data?.messages ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, author, body, sentAt } }) => (
          <ReportableText
            caption={`${author?.firstName ?? t('people.formerMember')} · ${timeAgo(sentAt, now)}`}
            text={body}
            reportLabel={t('people.met.reportMessage', { text: body })}
            onReport={() => setReported({ targetType: 'message', targetId: id })}
          />
        )}
        empty={
          <QueryState query={query}>
            <Text color="muted">{t('people.met.noMessages')}</Text>
          </QueryState>
        }
      />
      <MiniProfile person={person} onClose={() => setPerson(null)} />
      <ReportingSheet target={reported} onClose={() => setReported(null)} />
    </>
  );
}
