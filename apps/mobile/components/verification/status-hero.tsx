import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { space, type Tone } from '@/theme';

interface StatusHeroProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  body: string;
  children?: ReactNode;
}

/** The ink card that says where things stand. */
export function StatusHero({ icon, tone, title, body, children }: StatusHeroProps): ReactNode {
  return (
    <Card variant="ink" style={{ gap: space.lg, padding: space.lg + space.xs }}>
      {icon && <IconTile icon={icon} tone={tone} size={44} />}
      <Column gap="xs">
        <Text preset="hero" level={2}>
          {title}
        </Text>
        <Text color="muted">{body}</Text>
      </Column>
      {children}
    </Card>
  );
}
