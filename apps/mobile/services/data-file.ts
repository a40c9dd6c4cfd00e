import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * Hands a JSON file to the member, through the share sheet. Returns how to delete the app's copy:
 * on Android the app that they chose may still be reading it after the sheet has closed.
 */
export async function offerJsonFile(name: string, json: string): Promise<() => void> {
  const file = new File(Paths.cache, name);
  const discard = (): void => void (file.exists && file.delete());
  file.write(json);
  try {
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  } catch (error) {
    discard();
    throw error;
  }
  return discard;
}
