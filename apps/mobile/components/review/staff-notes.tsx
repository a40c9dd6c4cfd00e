import type { ReviewItem, StaffNote } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useBadgeWords } from '@/hooks/review';
import { longDate } from '@/lib/dates';
import { space } from '@/theme';

export function SkipNotes({ notes }: { notes: StaffNote[] }): ReactNode {
  const { t } = useTranslation();
  return notes.map(({ text, staffName, at }) => (
    <Banner
      key={`${staffName} ${at}`}
      icon="note"
      title={t('review.skip.by', { name: staffName ?? t('review.history.formerStaff') })}
      message={text}
    />
  ));
}

export function AirlineNote({ item, onEdit }: { item: ReviewItem; onEdit(): void }): ReactNode {
  const { t } = useTranslation();
  const airline = useBadgeWords().airlineName(item.profile.airlineCode);
  const note = item.airlineNote;
  return (
    <Card style={{ gap: space.xs }}>
      <SectionHeading
        title={t('review.airlineNote.title', { airline })}
        style={{ paddingTop: 0 }}
        action={
          <Button
            compact
            variant="ghost"
            label={t(note ? 'review.airlineNote.edit' : 'review.airlineNote.add')}
            onPress={onEdit}
            style={{ marginVertical: -space.md, marginRight: -space.sm }}
          />
        }
      />
      <Text preset="detail" color={note ? 'ink' : 'muted'}>
        {note?.text ?? t('review.airlineNote.none')}
      </Text>
      {note && (
        <Text preset="caption" color="muted">
          {`${note.staffName ?? t('review.history.formerStaff')} · ${longDate(note.at)}`}
        </Text>
      )}
    </Card>
  );
}
