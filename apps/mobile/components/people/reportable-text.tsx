import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { requireOnline } from '@/hooks/online';

interface ReportableTextProps {
  caption: string;
  text: string;
  reportLabel: string;
  onReport: () => void;
}

export function ReportableText({
  caption,
  text,
  reportLabel,
  onReport,
}: ReportableTextProps): ReactNode {
  return (
    <Card>
      <Row style={{ alignItems: 'flex-start' }}>
        <Column grow gap="xs">
          <Text preset="caption" color="muted">
            {caption}
          </Text>
          <Text selectable>{text}</Text>
        </Column>
        <IconButton icon="flag" label={reportLabel} onPress={() => requireOnline() && onReport()} />
      </Row>
    </Card>
  );
}
