import { z } from 'zod';
import { parseJson } from '@/lib/json';
import { vault } from './vault';

const KEY = 'session.v1';
const credentialsSchema = z.object({ token: z.string(), accountId: z.string() });
export type Credentials = z.output<typeof credentialsSchema>;

let current: Credentials | null = null;

export const credentials = {
  current: (): Credentials | null => current,

  async restore(): Promise<Credentials | null> {
    // Android throws when its keystore has lost the key; signing in again replaces the entry.
    const stored = await vault.read(KEY).catch(() => null);
    current = credentialsSchema.safeParse(parseJson(stored)).data ?? null;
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
