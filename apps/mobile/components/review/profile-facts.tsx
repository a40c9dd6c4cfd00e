import { profileSchema, wholeYearsOld, type Profile } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useProfileWords } from '@/hooks/profile';
import { dateAndTime } from '@/lib/dates';

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <Text preset="detail" color="muted" style={{ flex: 1 }}>
        {label}
      </Text>
      <Text preset="label" style={{ flex: 2 }}>
        {value}
      </Text>
    </Row>
  );
}

/** A profile as it was submitted. */
export function ProfileFacts({
  profile,
  submittedAt,
}: {
  profile: Profile;
  submittedAt: string;
}): ReactNode {
  const { t } = useTranslation();
  const words = useProfileWords()(profile);
  const age = wholeYearsOld(profile.birthDate, new Date(submittedAt));
  const facts = { ...words, birthDate: t('review.desk.born', { date: words.birthDate, age }) };
  return (
    <Column gap="sm">
      {profileSchema.keyof().options.map((field) => (
        <Fact
          key={field}
          label={t(field === 'firstName' ? 'review.desk.firstName' : `profile.fields.${field}`)}
          value={facts[field]}
        />
      ))}
      <Fact label={t('review.desk.sent')} value={dateAndTime(submittedAt)} />
    </Column>
  );
}
