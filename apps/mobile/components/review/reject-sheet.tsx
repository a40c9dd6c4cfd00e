import { rejectionInput, type Decision, type ReviewItem } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Column, Divider } from '@/components/ui/flex';
import { ItemRow } from '@/components/ui/item-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useHotkeys } from '@/hooks/hotkeys';
import { requireOnline } from '@/hooks/online';
import { useRejectionWords } from '@/hooks/review';
import { composeReason, presetReasons, presetTitle, type PresetReason } from '@/lib/rejection';
import { size } from '@/theme';
import { KeyCap, useShowsKeys } from './key-cap';

interface RejectSheetProps {
  item: ReviewItem;
  onReject(decision: Decision): void;
  onClose(): void;
}

/** One tap on a reason sends it, with whatever was typed above. */
export function RejectSheet({ item, onReject, onClose }: RejectSheetProps): ReactNode {
  const { t } = useTranslation();
  const showsKeys = useShowsKeys();
  const { form, draft } = useRejectionWords(item.id);
  const [isWriting, setIsWriting] = useState(draft.kept !== null);

  function send(preset?: PresetReason): void {
    const { reason, note } = form.getValues();
    const { data, error } = rejectionInput.safeParse({
      reason: composeReason(preset, reason),
      note: note.trim() || undefined,
    });
    form.clearErrors();
    for (const { path, message } of error?.issues ?? []) {
      form.setError(path[0] as 'reason' | 'note', { message }, { shouldFocus: true });
    }
    if (!data || !requireOnline()) return;
    draft.discard();
    onReject({ state: 'rejected', ...data });
  }

  useHotkeys(
    Object.fromEntries(presetReasons.map((preset, index) => [index + 1, () => send(preset)])),
  );

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('review.reject.title', { name: item.profile.firstName })}
    >
      {isWriting ? (
        <>
          <FormTextField
            control={form.control}
            name="reason"
            label={t('review.reject.words')}
            multiline
            autoFocus
            style={{ minHeight: size.row }}
          />
          <FormTextField
            control={form.control}
            name="note"
            label={t('review.reject.note')}
            hint={t('review.reject.noteHint')}
          />
        </>
      ) : (
        <Button
          compact
          variant="secondary"
          icon="edit"
          label={t('review.reject.addWords')}
          onPress={() => setIsWriting(true)}
        />
      )}
      <Column style={{ gap: 0 }}>
        <Text preset="detail" color="muted">
          {t('review.reject.pick')}
        </Text>
        {presetReasons.map((preset, index) => (
          <Column key={preset} style={{ gap: 0 }}>
            {index > 0 && <Divider />}
            <ItemRow
              title={presetTitle(preset)}
              aria-label={presetTitle(preset)}
              trailing={showsKeys ? <KeyCap label={String(index + 1)} /> : undefined}
              onPress={() => send(preset)}
              style={{ minHeight: size.control }}
            />
          </Column>
        ))}
      </Column>
      {isWriting && (
        <Button variant="secondary" label={t('review.reject.otherSend')} onPress={() => send()} />
      )}
    </Sheet>
  );
}
