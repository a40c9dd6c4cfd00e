import { hangFields, type Hang } from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { discardDraft, savedDraft, useFormDraft } from '@/hooks/useDraft';
import { requireOnline, useOnline } from '@/hooks/useOnline';
import { useWrite } from '@/hooks/useWrite';
import { api } from '@/services/api';
import { HANG_VIEWS, showHang } from '@/stores/hang-cache';
import { AreaField, NoteField } from '../place-fields';

const editable = hangFields.pick({ areaText: true, note: true });
type Edits = z.output<typeof editable>;

export function EditHang({ hang }: { hang: Hang }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="ghost"
        icon="edit"
        label={t('common.edit')}
        unavailable={!isOnline}
        onPress={() => requireOnline() && setOpen(true)}
        style={{ paddingHorizontal: 0 }}
      />
      {isOpen && <EditSheet hang={hang} onClose={() => setOpen(false)} />}
    </>
  );
}

function EditSheet({ hang, onClose }: { hang: Hang; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const draft = `hang-edit/${hang.id}`;
  const form = useForm<Edits>({
    resolver: zodResolver(editable),
    defaultValues: {
      areaText: hang.areaText ?? '',
      note: hang.note ?? '',
      ...savedDraft<Edits>(draft),
    },
  });
  useFormDraft(draft, form);
  const save = useWrite((body: Edits) => api.changeHang({ params: { id: hang.id }, body }), {
    form,
    refresh: HANG_VIEWS,
    async onSuccess(changed) {
      discardDraft(draft);
      await showHang(changed);
      onClose();
    },
  });
  return (
    <Sheet
      open
      title={t('hangs.detail.edit')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          busy={save.isPending}
          unavailable={!isOnline}
          onPress={form.handleSubmit((edits) => save.run(edits))}
        />
      }
    >
      <Text color="muted">{t('hangs.detail.editHint')}</Text>
      <AreaField control={form.control} name="areaText" />
      <NoteField control={form.control} name="note" />
    </Sheet>
  );
}
