import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, Row } from '@/components/ui/flex';
import type { ReviewDesk } from '@/stores/review-desk';
import type { Leased } from '@/stores/review-line';
import { ApplicantFacts } from './applicant-facts';
import { ApplicantSummary } from './applicant-summary';
import { KeyLegend } from './key-legend';
import { PhotoPair } from './photo-pair';
import { ReviewWarnings } from './review-warnings';

/** From this width on, the facts fit beside both photos. */
const DESK_WIDTH = 1024;

interface SubmissionViewProps {
  leased: Leased;
  /** Its photos are mounted out of sight, so that they show at once when its turn comes. */
  next?: Leased;
  desk: ReviewDesk;
  hotkeys: boolean;
}

export function SubmissionView({ leased, next, desk, hotkeys }: SubmissionViewProps): ReactNode {
  const isDesk = useWindowDimensions().width >= DESK_WIDTH;
  const summary = (
    <ApplicantSummary entry={leased.item} nameStyle={{ preset: 'title', level: 2 }} />
  );
  const warnings = <ReviewWarnings leased={leased} desk={desk} />;
  const facts = <ApplicantFacts item={leased.item} />;
  // On a desk the warnings go beside the photos, which then stay put from one applicant to the next.
  return (
    <Row gap="xl" style={styles.columns}>
      <Column grow>
        {summary}
        {!isDesk && warnings}
        {(next ? [leased, next] : [leased]).map((one) => (
          <View key={one.item.id} style={one === next && styles.hidden}>
            <PhotoPair leased={one} hotkeys={hotkeys && one === leased} />
          </View>
        ))}
        <KeyLegend />
        {!isDesk && facts}
      </Column>
      {isDesk && (
        <Column style={styles.aside}>
          {warnings}
          {facts}
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  aside: { width: 320 },
  hidden: { display: 'none' },
});
