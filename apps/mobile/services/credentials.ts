import { parseJson } from '@/lib/json';
import { vault } from './vault';

const KEY = 'session.v1';
export interface Credentials {
  token: string;
  accountId: string;
}

export const credentials = {
  async restore(): Promise<Credentials | undefined> {
    // Android throws when its keystore has lost the key; signing in again replaces the entry.
    const stored = await vault.read(KEY).catch(() => null);
    return parseJson(stored) as Credentials | undefined;
  },
  save: (next: Credentials): Promise<void> => vault.write(KEY, JSON.stringify(next)),
  clear: (): Promise<void> => vault.remove(KEY),
};
