import type { Me, Profile } from '@crew-meetup/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { TONE_ICONS } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useReference } from '@/hooks/reference';

const STATUS_TONES: Record<Me['status'], keyof typeof TONE_ICONS> = {
  unverified: 'neutral',
  pending: 'accent',
  verified: 'verified',
  rejected: 'warning',
  suspended: 'danger',
};

interface ProfileCardProps {
  profile: Profile;
  status: Me['status'];
}

export function ProfileCard({ profile, status }: ProfileCardProps): ReactNode {
  const { displayName, airlineCode, role, homeBaseIata } = profile;
  const { t } = useTranslation();
  const airline = useReference('airlines')?.airlineByCode(airlineCode)?.name ?? airlineCode;
  const tone = STATUS_TONES[status];
  return (
    <Card variant="ink">
      <Row gap="md" style={{ alignItems: 'flex-start' }}>
        <Avatar name={displayName} size={56} />
        <Column grow gap="xs">
          <Text preset="title">{displayName}</Text>
          <Text preset="detail" color="muted">
            {[t(`profile.roles.${role}`), airline, homeBaseIata].join(' · ')}
          </Text>
          <Row>
            <Tag tone={tone} icon={TONE_ICONS[tone]} label={t(`settings.statuses.${status}`)} />
          </Row>
        </Column>
      </Row>
      <Button
        compact
        variant="secondary"
        icon="edit"
        label={t('settings.editProfile')}
        onPress={() => router.push('/account/profile')}
      />
    </Card>
  );
}
