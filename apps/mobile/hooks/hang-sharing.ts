import type { HangCard } from '@crew-meetup/shared';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { describePlan } from '@/lib/hang-words';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toasts';

export async function copyText(text: string, done: string = t('hangs.copy.done')): Promise<void> {
  if (await setStringAsync(text)) showToast(done, { tone: 'good' });
  else showToast(t('hangs.copy.failed'), { tone: 'danger' });
}

/** Where there is no share sheet, as in a desktop browser, the plan is copied. */
export async function sharePlan(hang: HangCard): Promise<void> {
  const message = describePlan(hang);
  await Share.share({ message }).catch(async (error: Error) => {
    const wasDismissed = error.name === 'AbortError';
    if (!wasDismissed) await copyText(message, t('hangs.share.copied'));
  });
}
