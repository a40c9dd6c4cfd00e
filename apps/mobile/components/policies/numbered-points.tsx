import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { space } from '@/theme/metrics';

export function NumberedPoints({
  points,
}: {
  points: { title: string; body: string }[];
}): ReactNode {
  return (
    <Card rows>
      {points.map(({ title, body }, index) => (
        <Row key={title} gap="md" style={{ alignItems: 'baseline', paddingVertical: space.md }}>
          <Text aria-hidden preset="code" color="accent" style={{ flexShrink: 0 }}>
            {String(index + 1).padStart(2, '0')}
          </Text>
          <Column grow gap="xs">
            <Text preset="heading" level={3}>
              {title}
            </Text>
            <Text preset="detail" color="muted">
              {body}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
