import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useExpiryForm } from '@/hooks/review-forms';
import { monthAndYear, parseExpiryMonth } from '@/lib/expiry-month';
import type { DecisionSheetProps } from './reject-sheet';

/** An approval that lapses with the badge. */
export function ExpirySheet({ item, lossNote, onDecide, onClose }: DecisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { form, submit } = useExpiryForm(onDecide);
  const month = parseExpiryMonth(useWatch({ control: form.control, name: 'badgeExpires' }));
  return (
    <Sheet
      open
      onClose={onClose}
      title={t('review.expiry.title', { name: item.profile.displayName })}
      header={lossNote}
      footer={
        <Button
          icon="check"
          label={t('review.expiry.confirm')}
          disabled={Boolean(lossNote)}
          onPress={submit}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="badgeExpires"
        label={t('review.expiry.label')}
        placeholder={t('review.expiry.placeholder')}
        hint={
          month
            ? t('review.expiry.validUntil', { month: monthAndYear(month) })
            : t('review.expiry.hint')
        }
        inputMode="numeric"
        blurOnSubmit={false}
        onSubmitEditing={submit}
        autoFocus
      />
    </Sheet>
  );
}
