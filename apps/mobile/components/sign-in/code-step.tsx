import { codeInput, limits, MINUTE_MS } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Introduction } from '@/components/ui/introduction';
import { Screen } from '@/components/ui/screen';
import { useBackButton } from '@/hooks/back-button';
import { useCodeForm, useCodeTimes, useResend } from '@/hooks/sign-in';
import type { SentCode } from '@/services/sent-code';
import { SupportLink } from '@/components/data/support-link';

interface CodeStepProps {
  sent: SentCode;
  onResent(sent: SentCode): void;
  onBack(): void;
  /** Above the field. */
  children?: ReactNode;
}

export function CodeStep({ sent, onResent, onBack, children }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  useBackButton(onBack);
  const { form, submit, isPending } = useCodeForm(sent);
  const { secondsToResend, hasExpired } = useCodeTimes(sent);
  const resend = useResend(sent, (next) => {
    onResent(next);
    form.reset();
  });

  return (
    <Screen
      title={t('signIn.title')}
      back={onBack}
      footer={<Button label={t('signIn.code.submit')} busy={isPending} onPress={submit} />}
    >
      <Introduction
        title={t('signIn.code.heading')}
        body={t(hasExpired ? 'signIn.code.expired' : 'signIn.code.body', {
          address: sent.address,
          minutes: limits.code.lifetimeMs / MINUTE_MS,
        })}
      />
      {children}
      <FormTextField
        control={form.control}
        name="code"
        label={t('signIn.code.label')}
        code
        placeholder={'•'.repeat(limits.code.digits)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        onChangeText={(code) => codeInput.safeParse(code).success && submit()}
        onSubmitEditing={() => submit()}
      />
      <Button
        variant="ghost"
        label={
          secondsToResend > 0
            ? t('signIn.code.resendIn', { seconds: secondsToResend })
            : t('signIn.code.resend')
        }
        disabled={secondsToResend > 0}
        busy={resend.isPending}
        onPress={() => resend.run()}
      />
      {secondsToResend <= 0 && <SupportLink lead={t('signIn.code.support')} />}
    </Screen>
  );
}
