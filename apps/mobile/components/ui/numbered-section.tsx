import type { ReactNode } from 'react';
import { space } from '@/theme';
import { Column, Row } from './flex';
import { Text } from './text';

interface NumberedSectionProps {
  number: number;
  title: string;
  hint?: string;
  children?: ReactNode;
}

/** One part of a long form, or one rule of a short list: "01 What". */
export function NumberedSection({
  number,
  title,
  hint,
  children,
}: NumberedSectionProps): ReactNode {
  return (
    <Column style={{ paddingBottom: space.sm }}>
      <Column gap="xs">
        <Row style={{ alignItems: 'baseline' }}>
          <Text aria-hidden preset="code" color="accent" style={{ flexShrink: 0 }}>
            {String(number).padStart(2, '0')}
          </Text>
          <Text preset="title" level={2} style={{ flex: 1 }}>
            {title}
          </Text>
        </Row>
        {Boolean(hint) && (
          <Text preset="caption" color="muted">
            {hint}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}
