import type { Profile } from '@crew-meetup/shared';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { discardDraft, savedDraft, useFormDraft } from '@/hooks/useDraft';
import { useMe } from '@/hooks/useMe';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useWrite } from '@/hooks/useWrite';
import { api } from '@/services/api';
import { setMe, signOut } from '@/stores/session';
import { space } from '@/theme';
import { ProfileFields } from './profile-fields';

const DRAFT = 'profile-setup';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const scroll = useRef<ScrollView>(null);
  const form = useProfileForm(savedDraft<Profile>(DRAFT));
  useFormDraft(DRAFT, form);
  const save = useWrite((body: Profile) => api.putProfile({ body }), {
    form,
    onSuccess(account) {
      discardDraft(DRAFT);
      setMe(account);
    },
  });
  const submit = (): Promise<unknown> =>
    form.handleSubmit(
      (profile) => save.run(profile),
      // A wrong text field takes the focus. The choices below them have to be scrolled to.
      ({ displayName, birthDate }) => displayName ?? birthDate ?? scroll.current?.scrollToEnd(),
    )();

  return (
    <Screen
      title={t('profile.setup.title')}
      subtitle={t('profile.setup.step')}
      back={false}
      scrollRef={scroll}
      action={
        <IconButton
          icon="settings"
          label={t('profile.setup.settings')}
          onPress={() => router.push('/account')}
        />
      }
      footer={<Button label={t('common.continue')} busy={save.isPending} onPress={submit} />}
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
      <Banner tone="accent" icon="lock" message={t('profile.setup.privacy')} />
      <ProfileFields form={form} />
      <Column gap="xs" style={{ marginTop: space.lg }}>
        <Text preset="caption" color="muted" center>
          {t('profile.setup.signedInAs', { identifier: me.identifier })}
        </Text>
        <Button compact variant="ghost" label={t('signIn.signOut')} onPress={signOut} />
      </Column>
    </Screen>
  );
}
