import { reasonCodes, type Decision, type ReasonCode, type ReviewItem } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNote } from '@/components/data/draft-note';
import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { ItemRow } from '@/components/ui/item-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useHotkeys } from '@/hooks/hotkeys';
import { useRejectionForm } from '@/hooks/review-forms';
import { size, space } from '@/theme';
import { KeyCap, useShowsKeys } from './key-cap';

export interface DecisionSheetProps {
  item: ReviewItem;
  /** Says that the applicant needs no decision any more. */
  lossNote?: ReactNode;
  onDecide(decision: Decision): void;
  onClose(): void;
}

/** One tap on a reason sends it, with whatever was typed above. */
export function RejectSheet({ item, lossNote, onDecide, onClose }: DecisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const showsKeys = useShowsKeys();
  const { form, draft, submit } = useRejectionForm(item.id, onDecide);
  const [isWriting, setIsWriting] = useState(draft.kept !== null);
  const deciding = { decides: isWriting, disabled: Boolean(lossNote) };

  function send(reasonCode?: ReasonCode): void {
    form.setValue('reasonCode', reasonCode);
    void submit();
  }

  useHotkeys(
    Object.fromEntries(reasonCodes.map((code, index) => [index + 1, () => send(code)])),
    !lossNote,
  );

  return (
    <Sheet
      open
      onClose={onClose}
      header={lossNote}
      title={t('review.reject.title', { name: item.profile.displayName })}
    >
      <DraftNote draft={draft} />
      {isWriting ? (
        <>
          <FormTextField
            control={form.control}
            name="reason"
            label={t('review.reject.words')}
            limit="reason"
            multiline
            autoFocus
          />
          <FormTextField
            control={form.control}
            name="note"
            label={t('review.reject.note')}
            hint={t('review.reject.noteHint')}
            limit="note"
          />
        </>
      ) : (
        <Button
          compact
          variant="tinted"
          icon="edit"
          label={t('review.reject.addWords')}
          onPress={() => setIsWriting(true)}
        />
      )}
      <Column gap="sm">
        <Text preset="overline" color="muted">
          {t('review.reject.pick')}
        </Text>
        <Card rows>
          {reasonCodes.map((code, index) => (
            <ItemRow
              key={code}
              {...deciding}
              title={t(`verification.reasons.${code}.title`)}
              aria-label={t(`verification.reasons.${code}.title`)}
              trailing={showsKeys ? <KeyCap label={String(index + 1)} /> : undefined}
              onPress={() => send(code)}
              style={{ minHeight: size.touch + space.xs }}
            />
          ))}
        </Card>
      </Column>
      {isWriting && (
        <Button
          {...deciding}
          variant="secondary"
          label={t('review.reject.otherSend')}
          onPress={() => send()}
        />
      )}
    </Sheet>
  );
}
