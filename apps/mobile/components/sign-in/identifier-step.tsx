import { emailInput, phoneInput, type IdentifierInput } from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '@/components/forms/form-text-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Introduction } from '@/components/ui/introduction';
import { Screen } from '@/components/ui/screen';
import { useService } from '@/hooks/useService';
import { sendCode, type SentCode, type SignInMethod } from '@/hooks/useSignIn';
import { useWrite } from '@/hooks/useWrite';
import { CountryField } from './country-field';

const schemas: Record<SignInMethod, z.ZodType<IdentifierInput, IdentifierInput>> = {
  email: z.object({ email: emailInput }),
  phone: z.object({ phone: phoneInput, country: z.string().optional() }),
};

const keypads = {
  email: { inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
} as const;

interface IdentifierStepProps {
  firstMethod: SignInMethod;
  lastSent?: SentCode;
  onSent(sent: SentCode): void;
}

export function IdentifierStep({ firstMethod, lastSent, onSent }: IdentifierStepProps): ReactNode {
  const { t } = useTranslation();
  const service = useService();
  const [method, setMethod] = useState(firstMethod);
  const other = method === 'email' ? 'phone' : 'email';
  const form = useForm<IdentifierInput>({
    resolver: zodResolver(schemas[method]),
    defaultValues: {
      email: '',
      phone: '',
      country: getLocales()[0]?.regionCode ?? undefined,
      ...lastSent?.to,
    },
  });
  const send = useWrite(
    // Someone who only went back to check the address still has a code on its way.
    async (to: IdentifierInput) =>
      lastSent && JSON.stringify(to) === JSON.stringify(lastSent.to) ? lastSent : sendCode(to),
    { form, onSuccess: onSent },
  );
  const submit = form.handleSubmit((to) => send.run(to));
  const isAvailable = service?.[method] !== false;

  return (
    <Screen
      title={t('signIn.title')}
      footer={
        isAvailable && (
          <Button label={t('signIn.sendCode')} busy={send.isPending} onPress={submit} />
        )
      }
    >
      <Introduction title={t(`signIn.${method}.heading`)} body={t(`signIn.${method}.body`)} />
      {isAvailable ? (
        <>
          {method === 'phone' && <CountryField control={form.control} />}
          <FormTextField
            key={method}
            control={form.control}
            name={method}
            label={t(`signIn.${method}.label`)}
            placeholder={method === 'email' ? t('signIn.email.placeholder') : undefined}
            {...keypads[method]}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => submit()}
          />
        </>
      ) : (
        <Banner tone="warning" message={t(`errors.codes.${method}_unavailable`)} />
      )}
      {service?.[other] !== false && (
        <Button
          variant={isAvailable ? 'ghost' : 'primary'}
          label={t(`signIn.${other}.switchTo`)}
          onPress={() => setMethod(other)}
        />
      )}
    </Screen>
  );
}
