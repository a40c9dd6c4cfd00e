import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { shownFirstName, useCrewFacts, type ProfileControl } from '@/hooks/profile';

/** The member as other crew will see them, once the form has those facts. */
export function ProfilePreview({ control }: { control: ProfileControl }): ReactNode {
  const { t } = useTranslation();
  const factsOf = useCrewFacts();
  const {
    displayName = '',
    firstName = null,
    airlineCode,
    role,
    homeBaseIata,
  } = useWatch({ control });
  const name = shownFirstName(firstName, displayName);
  if (!name || !airlineCode || !role || !homeBaseIata) return null;
  return (
    <Card variant="ink">
      <Text preset="overline" color="accent" level={2}>
        {t('profile.preview')}
      </Text>
      <Row gap="md">
        <Avatar name={name} size={52} tone="lime" />
        <Column grow gap="xs">
          <Text preset="title">{name}</Text>
          <Text preset="detail" color="muted">
            {factsOf({ airlineCode, role, homeBaseIata }).join('\n')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
