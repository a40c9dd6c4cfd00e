import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ItemRow } from '@/components/ui/item-row';
import { useMe } from '@/hooks/account';
import { useProfileWords } from '@/hooks/profile';

/** What stays open while the rest of the app is locked. Settings is in the header. */
export function ApplicantLinks(): ReactNode {
  const { t } = useTranslation();
  const { profile, isStaff } = useMe();
  const wordsFor = useProfileWords();
  const words = profile && wordsFor(profile);
  return (
    <Card rows>
      <ItemRow
        icon="user"
        title={t('verification.links.profile')}
        subtitle={words ? [words.airlineCode, words.role].join(' · ') : undefined}
        onPress={() => router.push('/account/profile')}
      />
      <ItemRow
        icon="shieldCheck"
        title={t('verification.links.safety')}
        onPress={() => router.push('/safety')}
      />
      {isStaff && (
        <ItemRow
          icon="inbox"
          title={t('profile.setup.staffConsole')}
          onPress={() => router.push('/staff')}
        />
      )}
    </Card>
  );
}
