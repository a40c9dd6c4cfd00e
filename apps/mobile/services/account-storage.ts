import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseJson } from '@/lib/json';
import { reportCrash } from './crash-reports';

const ROOT = 'account/';
const FORMAT = 'v1';

let prefix: string | null = null;
const values = new Map<string, string>();

async function storedKeys(start: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(start));
}

/**
 * What the device keeps for the signed-in account, as JSON. It is read into memory once, so that a
 * screen's first render has it. While no account is open, writes go nowhere.
 */
export const accountStorage = {
  async open(accountId: string): Promise<void> {
    const start = `${ROOT}${FORMAT}/${accountId}/`;
    values.clear();
    try {
      for (const [key, text] of await AsyncStorage.multiGet(await storedKeys(start))) {
        if (text !== null) values.set(key.slice(start.length), text);
      }
    } catch (error) {
      reportCrash(error);
    }
    prefix = start;
  },

  read: <Value>(name: string): Value | undefined =>
    parseJson(values.get(name)) as Value | undefined,

  /** `undefined` removes the entry. */
  write(name: string, value: unknown): void {
    if (prefix === null) return;
    if (value === undefined) {
      values.delete(name);
      AsyncStorage.removeItem(prefix + name).catch(reportCrash);
    } else {
      const text = JSON.stringify(value);
      if (text === values.get(name)) return;
      values.set(name, text);
      AsyncStorage.setItem(prefix + name, text).catch(reportCrash);
    }
  },

  close(): void {
    prefix = null;
    values.clear();
  },

  /** Every account's entries go, so that an interrupted sign-out leaves nothing for long. */
  async wipe(): Promise<void> {
    values.clear();
    const stored = await storedKeys(ROOT);
    if (stored.length > 0) await AsyncStorage.multiRemove(stored);
  },
};
