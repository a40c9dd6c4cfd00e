import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { makeStyles, radius, space } from '@/theme';
import { DashedLine } from './dashed-line';

const NOTCH = 18;
export const PASS_MARGIN = 20;

/** An ink card, with its `stub` below a perforation. */
export function Ticket({ stub, children }: { stub?: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card variant="ink" style={styles.ticket}>
      <View style={styles.face}>{children}</View>
      {stub && (
        <>
          <Row style={styles.perforation}>
            <View style={styles.notch} />
            <DashedLine />
            <View style={styles.notch} />
          </Row>
          <View style={styles.stub}>{stub}</View>
        </>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ticket: { gap: 0, padding: 0 },
  face: { paddingHorizontal: PASS_MARGIN, paddingTop: PASS_MARGIN, paddingBottom: space.lg },
  perforation: { margin: -NOTCH / 2 },
  notch: { width: NOTCH, height: NOTCH, borderRadius: radius.round, backgroundColor: colors.page },
  stub: { paddingHorizontal: PASS_MARGIN, paddingVertical: 2 },
}));
