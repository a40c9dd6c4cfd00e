import { codeInput, emailInput, phoneInput, type IdentifierInput } from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { describeFailure } from '@/lib/failure-words';
import { t } from '@/lib/i18n';
import { toServerTime } from '@/services/clock';
import { awaitedCode, expiryOf, type SentCode } from '@/services/sent-code';
import { showToast } from '@/stores/toasts';
import { deviceSession, useAccount } from './account';
import { useFormWrite, type FormWrite } from './form-write';
import { useNow } from './now';
import { useWrite, type Write } from './write';

export type SignInMethod = 'email' | 'phone';

async function sendCode(to: IdentifierInput): Promise<SentCode> {
  const answer = await deviceSession.publicApi.startSignIn({ body: to });
  const sentAt = Date.now();
  const resendAt = sentAt + answer.resendAfterSeconds * 1000;
  // Nobody would know an international domain by the server's ASCII spelling.
  return { to, address: to.email ?? answer.identifier, sentAt, resendAt };
}

export async function signInWithCode(to: IdentifierInput, code: string): Promise<void> {
  const signedIn = await deviceSession.publicApi.finishSignIn({ body: { ...to, code } });
  await awaitedCode.forget();
  await deviceSession.begin(signedIn);
}

/** For Welcome: someone who was entering a code when the app closed goes on with it. */
export function useResumeSignIn(): void {
  useEffect(() => {
    void awaitedCode.restore().then((sent) => sent && router.navigate('/sign-in'));
  }, []);
}

type SignInStep =
  | { name: 'restoring' }
  | { name: 'identifier'; sent?: SentCode }
  | { name: 'code'; sent: SentCode };

/** The code step outlives a restart. */
export function useSignInStep(): [SignInStep, (next: SignInStep) => void] {
  const [step, setStep] = useState<SignInStep>({ name: 'restoring' });
  useEffect(() => {
    void awaitedCode
      .restore()
      .then((sent) => setStep(sent ? { name: 'code', sent } : { name: 'identifier' }));
  }, []);
  function goTo(next: SignInStep): void {
    void (next.name === 'code' ? awaitedCode.keep(next.sent) : awaitedCode.forget());
    setStep(next);
  }
  return [step, goTo];
}

const schemas: Record<SignInMethod, z.ZodType<IdentifierInput, IdentifierInput>> = {
  email: z.object({ email: emailInput }),
  phone: z.object({ phone: phoneInput, country: z.string().optional() }),
};

export const useIdentifierForm = (
  method: SignInMethod,
  lastSent: SentCode | undefined,
  onSent: (sent: SentCode) => void,
): FormWrite<IdentifierInput> =>
  useFormWrite<IdentifierInput, IdentifierInput, SentCode>({
    resolver: zodResolver(schemas[method]),
    defaultValues: {
      email: '',
      phone: '',
      country: getLocales()[0]?.regionCode ?? undefined,
      ...lastSent?.to,
    },
    // Until another may be sent, the last code is still on its way.
    send: async (to) =>
      lastSent &&
      Date.now() < lastSent.resendAt &&
      JSON.stringify(to) === JSON.stringify(lastSent.to)
        ? lastSent
        : sendCode(to),
    onSuccess: onSent,
  });

const typedCode = z.object({ code: codeInput });

export function useCodeForm({ to }: SentCode): FormWrite<{ code: string }> {
  const write: FormWrite<{ code: string }> = useFormWrite({
    resolver: zodResolver(typedCode),
    defaultValues: { code: '' },
    send: ({ code }) => signInWithCode(to, code),
    onFailure(failure) {
      if (failure.kind !== 'refused') return false;
      write.form.setError('code', { message: describeFailure(failure) }, { shouldFocus: true });
      return true;
    },
  });
  return write;
}

export function useCodeTimes(sent: SentCode): { secondsToResend: number; hasExpired: boolean } {
  const now = useNow(1000).getTime();
  return {
    secondsToResend: Math.ceil((toServerTime(sent.resendAt) - now) / 1000),
    hasExpired: now >= toServerTime(expiryOf(sent)),
  };
}

export const useResend = (
  { to }: SentCode,
  onResent: (sent: SentCode) => void,
): Write<void, SentCode> =>
  useWrite(() => sendCode(to), {
    onSuccess(sent) {
      onResent(sent);
      showToast(t('signIn.code.resent'), { tone: 'good' });
    },
  });

export function useEndOtherSessions(): Write<void, unknown> {
  const { api } = useAccount();
  return useWrite(() => api.endOtherSessions(), {
    onSuccess: () => showToast(t('signIn.otherDevices.done'), { tone: 'good' }),
  });
}
