import type { ReviewItem } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNote } from '@/components/data/draft-note';
import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useOnline } from '@/hooks/online';
import { useBadgeWords } from '@/hooks/review';
import { useAirlineNoteForm, useSkipForm, type NoteForm } from '@/hooks/review-forms';

interface NoteSheetProps {
  kind: 'skip' | 'airlineNote';
  title: string;
  write: NoteForm;
  onClose(): void;
}

function NoteSheet({ kind, write, ...sheet }: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const save = (
    <Button
      variant="ink"
      label={t(`review.${kind}.save`)}
      busy={write.isPending}
      unavailable={!isOnline}
      onPress={write.submit}
    />
  );
  return (
    <Sheet open {...sheet} footer={save}>
      <DraftNote draft={write.draft} />
      <FormTextField
        control={write.form.control}
        name="note"
        label={t(`review.${kind}.label`)}
        hint={t(`review.${kind}.hint`)}
        limit="note"
        multiline
        autoFocus
      />
    </Sheet>
  );
}

interface ItemSheetProps {
  item: ReviewItem;
  onClose(): void;
}

export function SkipSheet({
  item,
  onSkip,
  onClose,
}: ItemSheetProps & { onSkip(): void }): ReactNode {
  const { t } = useTranslation();
  const write = useSkipForm(item.id, onSkip);
  const title = t('review.skip.title', { name: item.profile.displayName });
  return <NoteSheet kind="skip" {...{ title, write, onClose }} />;
}

export function AirlineNoteSheet({ item, onClose }: ItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { airlineCode } = item.profile;
  const write = useAirlineNoteForm(airlineCode, item.airlineNote?.text ?? '', onClose);
  const title = t('review.airlineNote.title', {
    airline: useBadgeWords().airlineName(airlineCode),
  });
  return <NoteSheet kind="airlineNote" {...{ title, write, onClose }} />;
}
