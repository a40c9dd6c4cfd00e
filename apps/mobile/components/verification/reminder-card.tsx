import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/theme';

interface ReminderCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  children?: ReactNode;
}

export function ReminderCard({
  icon,
  tone = 'warning',
  title,
  body,
  children,
}: ReminderCardProps): ReactNode {
  return (
    <Card role="group" aria-label={title}>
      <Row gap="md" style={{ alignItems: 'flex-start' }}>
        <IconTile icon={icon} tone={tone} />
        <Column grow gap="xs">
          <Text preset="strong">{title}</Text>
          <Text preset="detail" color="muted" aria-live="polite">
            {body}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
