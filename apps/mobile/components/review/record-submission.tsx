import type { HistoryEntry, MemberRecord } from '@crew-meetup/shared';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/data/query-state';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Divider, Row } from '@/components/ui/flex';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/online';
import { useSubmissionPhotos, useUndoDecision } from '@/hooks/review';
import { DecisionWords, StateTag } from './decision-words';
import { EntryByline } from './history-row';
import { PhotoPair } from './photo-pair';
import { ProfileFacts } from './profile-facts';
import { RevokeSheet } from './revoke-sheet';
import { SkipNotes } from './staff-notes';

function KeptPhotos({ id, name }: { id: string; name: string }): ReactNode {
  return (
    <QueryState query={useSubmissionPhotos(id)}>
      {(photos) => <PhotoPair hotkeys {...{ name, photos }} />}
    </QueryState>
  );
}

function PastDecision(entry: HistoryEntry): ReactNode {
  const { t } = useTranslation();
  const action = t(`review.history.actionNames.${entry.action}`);
  return (
    <Column>
      <Divider />
      <Column style={{ gap: 2 }}>
        <Text preset="strong" color={entry.stands ? 'ink' : 'muted'}>
          {entry.stands ? action : t('review.record.takenBack', { action })}
        </Text>
        <DecisionWords {...entry} />
        <EntryByline {...entry} />
      </Column>
    </Column>
  );
}

/** One submission on a member's record, with each decision on it and what can still be done. */
export function RecordSubmission(submission: MemberRecord['submissions'][number]): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { id, state, decisions, hasPhotos } = submission;
  const name = submission.profile.displayName;
  const [showsPhotos, setShowsPhotos] = useState(false);
  const [isRevoking, setIsRevoking] = useState(false);
  const undo = useUndoDecision();
  const action = { compact: true, variant: 'tinted', style: { flexGrow: 1 } } as const;
  return (
    <Card>
      <Row wrap>
        <StateTag {...submission} />
        {submission.isRenewal && <Tag tone="verified" label={t('review.marks.isRenewal')} />}
      </Row>
      <ProfileFacts {...submission} />
      <SkipNotes notes={submission.skipNotes} />
      {decisions.map((entry) => (
        <PastDecision key={entry.id} {...entry} />
      ))}
      {hasPhotos && showsPhotos && <KeptPhotos {...{ id, name }} />}
      <Row wrap>
        {!hasPhotos && (
          <Text preset="caption" color="muted" style={{ width: '100%' }}>
            {t('review.record.photosGone')}
          </Text>
        )}
        {hasPhotos && !showsPhotos && (
          <Button
            {...action}
            icon="image"
            label={t('review.record.showPhotos')}
            onPress={() => setShowsPhotos(true)}
          />
        )}
        {state === 'pending' && (
          <Button
            {...action}
            label={t('review.record.review')}
            onPress={() => router.dismissTo({ pathname: '/staff/review', params: { id } })}
          />
        )}
        {decisions.some(({ canUndo }) => canUndo) && (
          <Button
            {...action}
            decides={id}
            label={t('common.undo')}
            aria-label={t('review.recent.undo', { name })}
            busy={undo.isPending}
            unavailable={!isOnline}
            onPress={() => undo.run(id)}
          />
        )}
        {decisions.some(({ canRevoke }) => canRevoke) && (
          <Button
            {...action}
            variant="ghostDestructive"
            label={t('review.revoke.open')}
            aria-label={t('review.revoke.openFor', { name })}
            onPress={() => setIsRevoking(true)}
          />
        )}
      </Row>
      {isRevoking && <RevokeSheet {...{ id, name }} onClose={() => setIsRevoking(false)} />}
    </Card>
  );
}
