import type { Hang } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useHangEditForm } from '@/hooks/hang-form';
import { requireOnline, useOnline } from '@/hooks/online';
import { AreaField, NoteField } from '../place-fields';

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
  const { form, submit, isPending } = useHangEditForm(hang, onClose);
  return (
    <Sheet
      open
      title={t('hangs.detail.edit')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          busy={isPending}
          unavailable={!isOnline}
          onPress={submit}
        />
      }
    >
      <Text color="muted">{t('hangs.detail.editHint')}</Text>
      <AreaField control={form.control} name="areaText" />
      <NoteField control={form.control} name="note" />
    </Sheet>
  );
}
