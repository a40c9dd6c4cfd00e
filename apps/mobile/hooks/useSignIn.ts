import type { IdentifierInput } from '@crew-meetup/shared';
import { api } from '@/services/api';
import { serverNow } from '@/services/clock';
import { beginSession } from '@/stores/session';

export type SignInMethod = 'email' | 'phone';

export interface SentCode {
  to: IdentifierInput;
  /** By the server's clock. */
  resendAt: number;
}

export async function sendCode(to: IdentifierInput): Promise<SentCode> {
  const { resendAfterSeconds } = await api.startSignIn({ body: to });
  return { to, resendAt: serverNow().getTime() + resendAfterSeconds * 1000 };
}

export async function signInWithCode(to: IdentifierInput, code: string): Promise<void> {
  await beginSession(await api.finishSignIn({ body: { ...to, code } }));
}
