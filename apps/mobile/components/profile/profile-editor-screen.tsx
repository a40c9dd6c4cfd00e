import { needsReview, type Me, type Profile } from '@crew-meetup/shared';
import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { goBack } from '@/components/ui/frame';
import { Screen } from '@/components/ui/screen';
import { discardDraft, savedDraft, useFormDraft } from '@/hooks/useDraft';
import { useMe } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useWrite } from '@/hooks/useWrite';
import { keys } from '@/lib/query-keys';
import { api } from '@/services/api';
import { photoDraft } from '@/stores/photo-draft';
import { setMe } from '@/stores/session';
import { showToast } from '@/stores/toasts';
import { ProfileChanges } from './profile-changes';
import { ProfileFields } from './profile-fields';

const DRAFT = 'profile';

export function ProfileEditorScreen(): ReactNode {
  const { profile, status } = useMe();
  const [wasVerified] = useState(status === 'verified');
  if (!profile) return <Redirect href="/profile-setup" />;
  // Sending a change closes the screens around this one, but applicants may be here too.
  if (wasVerified && status !== 'verified') return <Redirect href="/verification" />;
  return <ProfileEditor profile={profile} status={status} />;
}

function ProfileEditor({ profile, status }: { profile: Profile; status: Me['status'] }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const isVerified = status === 'verified';
  const [unsaved, setUnsaved] = useState(
    () => savedDraft<Profile>(DRAFT) ?? (isVerified ? photoDraft.read('profile') : undefined),
  );
  const [toReview, setToReview] = useState<Profile>();
  const form = useProfileForm({ ...profile, ...unsaved });
  useFormDraft(DRAFT, form);

  function forgetUnsaved(): void {
    discardDraft(DRAFT);
    if (isVerified) photoDraft.discard();
    setUnsaved(undefined);
  }

  const save = useWrite((body: Profile) => api.putProfile({ body }), {
    form,
    refresh: [keys.me, keys.content],
    onSuccess(me) {
      forgetUnsaved();
      setMe(me);
      showToast(t('profile.edit.saved'), { tone: 'good' });
      goBack();
    },
  });
  const submit = form.handleSubmit((next) =>
    isVerified && needsReview(profile, next) ? setToReview(next) : save.run(next),
  );

  function discard(): void {
    form.reset(profile);
    forgetUnsaved();
  }

  function takePhotos(): void {
    // From here on the change is kept with its photos, and goes when they are sent.
    photoDraft.write('profile', toReview);
    discardDraft(DRAFT);
    setToReview(undefined);
    router.push('/reverify');
  }

  return (
    <Screen
      title={t('profile.edit.title')}
      footer={
        <Button
          label={t('common.save')}
          busy={save.isPending}
          unavailable={!isOnline}
          onPress={submit}
        />
      }
    >
      {unsaved && (
        <Banner
          tone="warning"
          icon="edit"
          message={t('profile.edit.unsaved')}
          action={{ label: t('profile.edit.discard'), onPress: discard }}
        />
      )}
      {isVerified && <Banner icon="shieldCheck" message={t('profile.edit.reviewed')} />}
      {status === 'pending' && <Banner icon="hourglass" message={t('profile.edit.pending')} />}
      <ProfileFields form={form} />
      <ConfirmSheet
        open={toReview !== undefined}
        onClose={() => setToReview(undefined)}
        title={t('profile.edit.warningTitle')}
        message={t('profile.edit.warning')}
        confirmLabel={t('profile.edit.takePhotos')}
        cancelLabel={t('profile.edit.keepEditing')}
        onConfirm={takePhotos}
      >
        {toReview && <ProfileChanges before={profile} after={toReview} />}
      </ConfirmSheet>
    </Screen>
  );
}
