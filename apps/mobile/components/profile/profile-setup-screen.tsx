import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNote } from '@/components/data/draft-note';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { ItemRow } from '@/components/ui/item-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { signOut, useMe } from '@/hooks/account';
import { useProfileForm } from '@/hooks/profile';
import { space, textScales } from '@/theme';
import { ProfileFields } from './profile-fields';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const { form, submit, isPending, draft } = useProfileForm({ draftName: 'profile-setup' });

  return (
    <Screen
      title={t('profile.setup.title')}
      subtitle={t('profile.setup.step')}
      back={false}
      action={
        <IconButton
          icon="settings"
          label={t('profile.setup.settings')}
          onPress={() => router.push('/account')}
        />
      }
      footer={
        <>
          <Button label={t('common.continue')} busy={isPending} onPress={submit} />
          <Text preset="caption" color="muted" center maxFontSizeMultiplier={textScales.headline}>
            {t('profile.setup.accepting')}
          </Text>
        </>
      }
    >
      {me.isStaff && (
        <Banner
          tone="verified"
          icon="shield"
          title={t('profile.setup.staffTitle')}
          message={t('profile.setup.staffBody')}
          action={{ label: t('profile.setup.staffConsole'), onPress: () => router.push('/staff') }}
        />
      )}
      <DraftNote draft={draft} />
      <ProfileFields control={form.control} />
      <Card rows>
        <ItemRow
          icon="document"
          title={t('profile.setup.rules')}
          subtitle={t('profile.setup.rulesHint')}
          onPress={() => router.push('/rules')}
        />
      </Card>
      <Column gap="xs" style={{ marginTop: space.lg }}>
        <Text preset="caption" color="muted" center>
          {t('profile.setup.signedInAs', { identifier: me.identifier })}
        </Text>
        <Button compact variant="ghost" label={t('signIn.signOut')} onPress={signOut} />
      </Column>
    </Screen>
  );
}
