import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { space } from '@/theme';
import { Row } from './flex';
import { Text } from './text';

interface SectionHeadingProps extends ViewProps {
  title: string;
  action?: ReactNode;
}

export function SectionHeading({ title, action, style, ...rest }: SectionHeadingProps): ReactNode {
  return (
    <Row {...rest} style={[{ paddingTop: space.sm }, style]}>
      <Text preset="overline" color="muted" level={2} style={{ flex: 1 }}>
        {title}
      </Text>
      {action}
    </Row>
  );
}
