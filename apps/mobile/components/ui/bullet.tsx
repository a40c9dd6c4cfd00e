import type { ReactNode } from 'react';
import { Row } from './flex';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import type { ColorName } from '@/theme';

interface BulletProps {
  icon: IconName;
  color?: ColorName;
  children: string;
}

/** One line of a short list, with an icon for its bullet. */
export function Bullet({ icon, color = 'muted', children }: BulletProps): ReactNode {
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <Icon name={icon} color={color} />
      <Text preset="detail" style={{ flex: 1 }}>
        {children}
      </Text>
    </Row>
  );
}
