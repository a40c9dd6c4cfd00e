import type { Decision, ReviewItem } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import type { DeskView } from '@/hooks/review-desk';
import { describeLoss } from '@/lib/review-loss';
import { ExpirySheet } from './expiry-sheet';
import { AirlineNoteSheet, SkipSheet } from './note-sheets';
import { RejectSheet } from './reject-sheet';

const SHEETS = {
  reject: RejectSheet,
  expiry: ExpirySheet,
  skip: SkipSheet,
  airlineNote: AirlineNoteSheet,
};

export type DeskSheetKind = keyof typeof SHEETS;

export interface OpenSheet {
  kind: DeskSheetKind;
  /** The applicant that it was opened for. */
  item: ReviewItem;
}

/** Only the reviewer closes one, or the rest of what they were typing would run as hotkeys. */
export function DeskSheet(props: OpenSheet & { view: DeskView; onClose(): void }): ReactNode {
  const { kind, item, view, onClose } = props;
  const loss = view.current?.loss;
  const lossNote = loss && (
    <Banner role="alert" tone="warning" message={describeLoss(loss, item.profile.displayName)} />
  );

  function onDecide(decision: Decision): void {
    onClose();
    view.desk.decide(item.id, decision);
  }

  function onSkip(): void {
    onClose();
    view.desk.skip(item.id);
  }

  const Chosen = SHEETS[kind];
  return <Chosen {...{ item, lossNote, onDecide, onSkip, onClose }} />;
}
