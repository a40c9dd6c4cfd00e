import { codeInput, limits, MINUTE_MS } from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Introduction } from '@/components/ui/introduction';
import { Screen } from '@/components/ui/screen';
import { useBackButton } from '@/hooks/back-button';
import { useNow } from '@/hooks/now';
import { sendCode, signInWithCode, type SentCode } from '@/hooks/sign-in';
import { useWrite } from '@/hooks/write';
import { describeFailure } from '@/lib/failure-words';
import { showToast } from '@/stores/toasts';
import { textPresets } from '@/theme';

const schema = z.object({ code: codeInput });
const digits = { ...textPresets.figure, fontSize: 26, lineHeight: 32, letterSpacing: 8 };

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
  const { to, resendAt } = sent;
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const signIn = useWrite((code: string) => signInWithCode(to, code), {
    onFailure(failure) {
      if (failure.kind !== 'refused') return false;
      form.setError('code', { message: describeFailure(failure) }, { shouldFocus: true });
      return true;
    },
  });
  const resend = useWrite(() => sendCode(to), {
    onSuccess(next) {
      onResent(next);
      form.reset();
      showToast(t('signIn.code.resent'), { tone: 'good' });
    },
  });
  const submit = form.handleSubmit(({ code }) => signIn.run(code));
  const secondsLeft = Math.ceil((resendAt - useNow(1000).getTime()) / 1000);

  function enter(code: string): void {
    form.clearErrors();
    if (codeInput.safeParse(code).success) void submit();
  }

  return (
    <Screen
      title={t('signIn.title')}
      back={onBack}
      footer={<Button label={t('signIn.code.submit')} busy={signIn.isPending} onPress={submit} />}
    >
      <Introduction
        title={t('signIn.code.heading')}
        body={t('signIn.code.body', {
          address: to.email ?? to.phone ?? '',
          minutes: limits.code.lifetimeMs / MINUTE_MS,
        })}
      />
      {children}
      <FormTextField
        control={form.control}
        name="code"
        label={t('signIn.code.label')}
        hideLabel
        placeholder={'•'.repeat(limits.code.digits)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        onChangeText={enter}
        onSubmitEditing={() => submit()}
        style={[digits, { textAlign: 'center' }]}
      />
      <Button
        variant="ghost"
        label={
          secondsLeft > 0
            ? t('signIn.code.resendIn', { seconds: secondsLeft })
            : t('signIn.code.resend')
        }
        disabled={secondsLeft > 0}
        busy={resend.isPending}
        onPress={() => resend.run()}
      />
    </Screen>
  );
}
