import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import type { Leased } from '@/sync/review-leases';
import { space } from '@/theme';
import { ApplicantFacts } from './applicant-facts';
import { ApplicantSummary } from './applicant-summary';
import type { DeskSheetKind } from './desk-sheet';
import { KeyLegend } from './key-legend';
import { PhotoPair } from './photo-pair';
import { ReviewWarnings } from './review-warnings';
import { AirlineNote } from './staff-notes';
import type { PhotoViews } from './use-photos-seen';

/** From this width on, the facts fit beside both photos. */
const TWO_COLUMN_WIDTH = 1024;

interface SubmissionViewProps {
  leased: Leased;
  /** Its photos are mounted out of sight, so that they show at once when its turn comes. */
  next?: Leased;
  photoViews: PhotoViews;
  hotkeys: boolean;
  onRenew(): void;
  onOpen(sheet: DeskSheetKind): void;
  /** At the end of the main column. */
  children: ReactNode;
}

export function SubmissionView(props: SubmissionViewProps): ReactNode {
  const { leased, next, photoViews, hotkeys, onRenew, onOpen, children } = props;
  const { item } = leased;
  const hasAside = useWindowDimensions().width >= TWO_COLUMN_WIDTH;
  const warnings = <ReviewWarnings leased={leased} onRenew={onRenew} />;
  const facts = (
    <>
      <AirlineNote item={item} onEdit={() => onOpen('airlineNote')} />
      <ApplicantFacts item={item} onSkipWithNote={() => onOpen('skip')} />
    </>
  );
  // With an aside the warnings go beside the photos, which then stay put from one applicant to the next.
  return (
    <Row gap="xl" style={styles.columns}>
      <Column grow gap="sm">
        <Card variant="ink" aria-live="polite" style={styles.summary}>
          <ApplicantSummary entry={item} nameStyle={{ preset: 'title', level: 2 }} />
        </Card>
        {!hasAside && warnings}
        {(next ? [leased, next] : [leased]).map((one) => (
          <View key={one.item.id} style={one === next && styles.hidden}>
            <PhotoPair
              name={one.item.profile.displayName}
              photos={one}
              isLoading={one.photoFailure === undefined}
              {...(one === leased && { hotkeys, views: photoViews })}
            />
          </View>
        ))}
        <KeyLegend />
        {!hasAside && facts}
        {children}
      </Column>
      {hasAside && (
        <Column gap="sm" style={styles.aside}>
          {warnings}
          {facts}
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  summary: { paddingVertical: space.md },
  aside: { width: 340 },
  hidden: { display: 'none' },
});
