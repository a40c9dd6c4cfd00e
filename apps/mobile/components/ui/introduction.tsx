import type { ReactNode } from 'react';
import { Column } from './flex';
import { Text } from './text';
import { space } from '@/theme';

/** The large title and few lines that a screen starts with. */
export function Introduction({ title, body }: { title: string; body: string }): ReactNode {
  return (
    <Column gap="sm" style={{ paddingVertical: space.sm }}>
      <Text preset="hero" level={2}>
        {title}
      </Text>
      <Text color="muted">{body}</Text>
    </Column>
  );
}
