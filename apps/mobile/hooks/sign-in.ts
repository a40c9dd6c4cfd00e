import { emailInput, phoneInput, type IdentifierInput } from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { serverNow } from '@/services/clock';
import { deviceSession } from './account';
import { useFormWrite, type FormWrite } from './form-write';

export type SignInMethod = 'email' | 'phone';

export interface SentCode {
  to: IdentifierInput;
  /** By the server's clock. */
  resendAt: number;
}

export async function sendCode(to: IdentifierInput): Promise<SentCode> {
  const { resendAfterSeconds } = await deviceSession.publicApi.startSignIn({ body: to });
  return { to, resendAt: serverNow().getTime() + resendAfterSeconds * 1000 };
}

export async function signInWithCode(to: IdentifierInput, code: string): Promise<void> {
  await deviceSession.begin(await deviceSession.publicApi.finishSignIn({ body: { ...to, code } }));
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
    // Someone who only went back to check the address still has a code on its way.
    send: async (to) =>
      lastSent && JSON.stringify(to) === JSON.stringify(lastSent.to) ? lastSent : sendCode(to),
    onSuccess: onSent,
  });
