import type { ReactNode } from 'react';
import { Column, Row } from './flex';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface PointProps {
  icon: IconName;
  title: string;
  body: string;
}

/** One point of an explanation: an icon beside a title and a few lines. */
export function Point({ icon, title, body }: PointProps): ReactNode {
  return (
    <Row gap="md" style={{ alignItems: 'flex-start' }}>
      <IconTile icon={icon} />
      <Column gap="xs" style={{ flexShrink: 1 }}>
        <Text preset="strong">{title}</Text>
        <Text preset="detail" color="muted">
          {body}
        </Text>
      </Column>
    </Row>
  );
}
