import { reportReasons } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DraftNote } from '@/components/data/draft-note';
import { FormPills } from '@/components/forms/form-pills';
import { FormTextField } from '@/components/forms/form-text-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/online';
import { useReportForm, type Reported } from '@/hooks/people';

interface ReportingSheetProps {
  /** Null while the sheet is closed. */
  target: Reported | null;
  /** Also called once the report is sent. */
  onClose: () => void;
}

export function ReportingSheet({ target, onClose }: ReportingSheetProps): ReactNode {
  return target && <ReportForm key={target.targetId} target={target} onClose={onClose} />;
}

function ReportForm({ target, onClose }: ReportingSheetProps & { target: Reported }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const {
    form: { control },
    submit,
    isPending,
    draft,
  } = useReportForm(target, onClose);
  const reason = useWatch({ control, name: 'reason' });
  return (
    <Sheet
      open
      title={t(`safety.report.titles.${target.targetType}`)}
      onClose={onClose}
      footer={
        <Button
          label={t('safety.report.send')}
          busy={isPending}
          unavailable={!isOnline}
          onPress={submit}
        />
      }
    >
      <DraftNote draft={draft} />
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
