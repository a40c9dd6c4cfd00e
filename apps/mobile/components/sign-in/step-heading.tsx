import type { ReactNode } from 'react';
import { Column } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { space } from '@/theme';

export function StepHeading({ title, body }: { title: string; body: string }): ReactNode {
  return (
    <Column gap="sm" style={{ paddingVertical: space.sm }}>
      <Text preset="hero" level={2}>
        {title}
      </Text>
      <Text color="muted">{body}</Text>
    </Column>
  );
}
