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

export function ProfileEditorScreen(): ReactNode {
  const { profile, status, verification } = useMe();
  const [wasVerified] = useState(status === 'verified');
  if (!profile) return <Redirect href="/profile-setup" />;
  // Sending a change closes the screens around this one, but applicants may be here too.
  if (wasVerified && status !== 'verified') return <Redirect href="/verification" />;
  // A draft belongs to one submission, so a change that was sent doesn't come back as unsaved.
  const draft = `profile/${verification?.submittedAt}`;
  return <ProfileEditor {...{ profile, status, draft }} />;
}

interface ProfileEditorProps {
  profile: Profile;
  status: Me['status'];
  draft: string;
}

function ProfileEditor({ profile, status, draft }: ProfileEditorProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [unsaved, setUnsaved] = useState(() => savedDraft<Profile>(draft));
  const [toReview, setToReview] = useState<Profile>();
  const form = useProfileForm({ ...profile, ...unsaved });
  useFormDraft(draft, form);

  const save = useWrite((body: Profile) => api.putProfile({ body }), {
    form,
    refresh: [keys.me, keys.content],
    onSuccess(me) {
      discardDraft(draft);
      setMe(me);
      showToast(t('profile.edit.saved'), { tone: 'good' });
      goBack();
    },
  });
  const submit = form.handleSubmit((next) =>
    status === 'verified' && needsReview(profile, next) ? setToReview(next) : save.run(next),
  );

  function discard(): void {
    form.reset(profile);
    discardDraft(draft);
    if (status === 'verified') photoDraft.discard();
    setUnsaved(undefined);
  }

  function takePhotos(): void {
    photoDraft.write('profile', toReview);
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
      {status === 'verified' && <Banner icon="shieldCheck" message={t('profile.edit.reviewed')} />}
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
