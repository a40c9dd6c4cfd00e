import type { ReactNode } from 'react';
import { Avatar, AvatarGroup } from '@/components/ui/avatar';
import { Banner } from '@/components/ui/banner';
import { BrandMark } from '@/components/ui/brand-mark';
import { CalendarTile } from '@/components/ui/calendar-tile';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Icon, type IconName } from '@/components/ui/icon';
import { iconOutlines } from '@/components/ui/icons.generated';
import { ItemRow } from '@/components/ui/item-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SectionHeading } from '@/components/ui/section-heading';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { showToast } from '@/stores/toasts';
import { textPresets, tones, type TextPreset, type Tone } from '@/theme';

const GUESTS = ['Ana', 'Omar', null, 'Jamie', 'Cleo'];

const pressed = (): void => void showToast('Pressed');

export function ContentSamples(): ReactNode {
  return (
    <>
      <SectionHeading title="Text" />
      <Column gap="xs">
        {(Object.keys(textPresets) as TextPreset[]).map((preset) => (
          <Text key={preset} preset={preset}>
            {preset} 18:40
          </Text>
        ))}
      </Column>
      <SectionHeading title="Marks" />
      <Row wrap>
        <BrandMark />
        <Avatar name="Émilie" size={56} />
        <Avatar name="さくら" />
        <Avatar />
        <AvatarGroup on="page" names={GUESTS} />
        <CalendarTile month="Oct" day={8} variant="ink" />
        <CalendarTile month="Oct" day={11} />
      </Row>
      <Row wrap>
        {(Object.keys(tones) as Tone[]).map((tone) => (
          <Tag key={tone} tone={tone} label={tone} icon="check" />
        ))}
      </Row>
      <Row wrap gap="md">
        {(Object.keys(iconOutlines) as IconName[]).map((name) => (
          <Icon key={name} name={name} size={24} color="muted" />
        ))}
      </Row>
      <SectionHeading title="Cards and rows" />
      <Card variant="ink">
        <Row wrap>
          <Tag tone="lime" label="Hosting" />
          <Tag label="Open" />
        </Row>
        <Text preset="hero">Sunrise run</Text>
        <Text color="muted">Tomorrow, 06:30</Text>
        <AvatarGroup names={GUESTS} most={5} />
      </Card>
      <Card onPress={pressed}>
        <Text preset="heading">Ramen after landing</Text>
        <ProgressBar label="Seats taken" value={0.75} />
      </Card>
      <Card rows>
        <ItemRow
          leading={<Avatar name="Jamie" />}
          title="Jamie"
          subtitle="Cabin crew · HKG"
          onPress={pressed}
        />
        <ItemRow icon="trash" title="Delete account" destructive onPress={pressed} />
      </Card>
      <SectionHeading title="States" />
      <Banner icon="offline" message="You’re offline. Last updated 5 minutes ago." />
      <Banner
        tone="danger"
        title="Upload failed"
        message="Your photos are still on this phone."
        action={{ label: 'Retry', onPress: pressed }}
      />
      <EmptyState
        icon="users"
        title="No crew visible here right now"
        message="Post a hang, and crew who land later will see it."
        action={{ label: 'Create Hang', onPress: pressed }}
      />
      <ErrorState message="The server took too long to answer." onRetry={pressed} />
      <LoadingState />
    </>
  );
}
