import { parseJson } from '@/lib/json';
import { vault } from './vault';

const KEY = 'session.v1';
export interface Credentials {
  token: string;
  accountId: string;
}

let current: Credentials | null = null;

export const credentials = {
  current: (): Credentials | null => current,

  async restore(): Promise<Credentials | null> {
    // Android throws when its keystore has lost the key; signing in again replaces the entry.
    const stored = await vault.read(KEY).catch(() => null);
    current = (parseJson(stored) ?? null) as Credentials | null;
    return current;
  },

  async save(next: Credentials): Promise<void> {
    await vault.write(KEY, JSON.stringify(next));
    current = next;
  },

  async clear(): Promise<void> {
    current = null;
    await vault.remove(KEY);
  },
};
