import { limits, type IdentifierInput } from '@crew-meetup/shared';
import { parseJson } from '@/lib/json';
import { reportCrash } from './crash-reports';
import { vault } from './vault';

const KEY = 'sign-in.v1';

/** Its times are by the phone's clock, since after a restart the server's isn't known yet. */
export interface SentCode {
  to: IdentifierInput;
  /** As the server read it: what was typed, tidied, or a number in E.164. */
  address: string;
  sentAt: number;
  resendAt: number;
}

export const expiryOf = ({ sentAt }: SentCode): number => sentAt + limits.code.lifetimeMs;

/** Where a code went, never the code. A phone may close the app while its owner reads their mail. */
export const awaitedCode = {
  keep: (sent: SentCode): Promise<void> =>
    vault.write(KEY, JSON.stringify(sent)).catch(reportCrash),
  forget: (): Promise<void> => vault.remove(KEY).catch(reportCrash),
  async restore(): Promise<SentCode | null> {
    const sent = parseJson(await vault.read(KEY).catch(() => null)) as SentCode | undefined;
    if (sent && Date.now() < expiryOf(sent)) return sent;
    if (sent) await awaitedCode.forget();
    return null;
  },
};
