import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/form-text-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Introduction } from '@/components/ui/introduction';
import { Screen } from '@/components/ui/screen';
import { useService } from '@/hooks/service';
import { useIdentifierForm, type SignInMethod } from '@/hooks/sign-in';
import type { SentCode } from '@/services/sent-code';
import { CountryField } from './country-field';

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
  const { form, submit, isPending } = useIdentifierForm(method, lastSent, onSent);
  const isAvailable = service?.[method] !== false;

  return (
    <Screen
      title={t('signIn.title')}
      footer={
        isAvailable && <Button label={t('signIn.sendCode')} busy={isPending} onPress={submit} />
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
