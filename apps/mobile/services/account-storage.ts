import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseJson } from '@/lib/json';
import { reportCrash } from './crash-reports';

const ROOT = 'account/';
const FORMAT = 'v1';

async function storedKeys(start: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(start));
}

/** What the device keeps for one account, as JSON. */
export interface AccountStorage {
  read<Value>(name: string): Value | undefined;
  names(): string[];
  /** `undefined` removes the entry. */
  write(name: string, value: unknown): void;
  /** From here on writes go nowhere, so that a late one can't outlive a wipe. */
  close(): void;
}

/** Reads it all into memory, so that a screen's first render has it. */
export async function openAccountStorage(accountId: string): Promise<AccountStorage> {
  const prefix = `${ROOT}${FORMAT}/${accountId}/`;
  const stored = await storedKeys(prefix)
    .then((keys) => AsyncStorage.multiGet(keys))
    .catch(reportCrash);
  const texts = new Map(stored ?? []);
  let isOpen = true;
  return {
    read: <Value>(name: string) => parseJson(texts.get(prefix + name)) as Value | undefined,
    names: () => [...texts].flatMap(([key, text]) => (text ? key.slice(prefix.length) : [])),
    write(name, value) {
      const key = prefix + name;
      const text = value === undefined ? null : JSON.stringify(value);
      if (!isOpen || text === (texts.get(key) ?? null)) return;
      texts.set(key, text);
      (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text)).catch(
        reportCrash,
      );
    },
    close() {
      isOpen = false;
      texts.clear();
    },
  };
}

/** Every account's entries go, so that an interrupted sign-out leaves nothing for long. */
export async function wipeAccountStorage(): Promise<void> {
  const stored = await storedKeys(ROOT);
  if (stored.length > 0) await AsyncStorage.multiRemove(stored);
}
