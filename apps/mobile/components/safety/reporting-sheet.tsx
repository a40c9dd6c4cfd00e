import { reportInput, reportReasons, type ReportTarget } from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormPills } from '@/components/forms/form-pills';
import { FormTextField } from '@/components/forms/form-text-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { discardDraft, savedDraft, useFormDraft } from '@/hooks/useDraft';
import { useOnline } from '@/hooks/useOnline';
import { useWrite } from '@/hooks/useWrite';
import { api } from '@/services/api';
import { showToast } from '@/stores/toasts';

export interface Reported {
  targetType: ReportTarget;
  targetId: string;
}

interface ReportingSheetProps {
  /** Null while the sheet is closed. */
  target: Reported | null;
  /** Also called once the report is sent. */
  onClose: () => void;
}

const answers = reportInput.pick({ reason: true, note: true });
type Answers = z.output<typeof answers>;

export function ReportingSheet({ target, onClose }: ReportingSheetProps): ReactNode {
  return target && <ReportForm key={target.targetId} target={target} onClose={onClose} />;
}

function ReportForm({ target, onClose }: ReportingSheetProps & { target: Reported }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const draft = `report/${target.targetId}`;
  const form = useForm<Answers>({
    resolver: zodResolver(answers),
    defaultValues: { note: '', ...savedDraft<Answers>(draft) },
  });
  const { control } = form;
  useFormDraft(draft, form);
  const reason = useWatch({ control, name: 'reason' });
  const send = useWrite(
    (values: Answers, idempotencyKey) =>
      api.createReport({ body: { ...target, ...values }, idempotencyKey }),
    {
      form,
      onSuccess() {
        discardDraft(draft);
        showToast(t('safety.report.sent'), { tone: 'good' });
        onClose();
      },
    },
  );
  return (
    <Sheet
      open
      title={t(`safety.report.titles.${target.targetType}`)}
      onClose={onClose}
      footer={
        <Button
          label={t('safety.report.send')}
          busy={send.isPending}
          unavailable={!isOnline}
          onPress={form.handleSubmit((values) => send.run(values))}
        />
      }
    >
      <Text color="muted">{t('safety.report.intro')}</Text>
      <FormPills
        control={control}
        name="reason"
        label={t('safety.report.reason')}
        options={reportReasons.map((value) => ({
          value,
          label: t(`safety.report.reasons.${value}`),
        }))}
      />
      {reason === 'unsafe' && <Banner tone="warning" message={t('safety.report.emergency')} />}
      <FormTextField
        control={control}
        name="note"
        limit="note"
        label={t('safety.report.note')}
        multiline
      />
    </Sheet>
  );
}
