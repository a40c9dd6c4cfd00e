import { needsReview, type Me, type Profile } from '@crew-meetup/shared';
import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNote } from '@/components/data/draft-note';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { goBack } from '@/components/ui/frame';
import { Screen } from '@/components/ui/screen';
import { useMe } from '@/hooks/account';
import { useOnline } from '@/hooks/online';
import { useProfileForm } from '@/hooks/profile';
import { useStartReverification } from '@/hooks/verification';
import { showToast } from '@/stores/toasts';
import { ProfileChanges } from './profile-changes';
import { ProfileFields } from './profile-fields';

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
  const startReverification = useStartReverification();
  const [toReview, setToReview] = useState<Profile>();
  const { form, submit, isPending, draft } = useProfileForm({
    draftName: 'profile',
    initial: profile,
    shouldSend(next) {
      const isReviewed = isVerified && needsReview(profile, next);
      if (isReviewed) setToReview(next);
      return !isReviewed;
    },
    onSuccess: () => showToast(t('profile.edit.saved'), { tone: 'good' }),
    onDone: goBack,
  });

  function takePhotos(changed: Profile): void {
    // From here on the change is kept with its photos, and goes when they are sent.
    startReverification(changed);
    draft.discard();
    setToReview(undefined);
    router.push('/reverify');
  }

  return (
    <Screen
      title={t('profile.edit.title')}
      footer={
        <Button
          label={t('common.save')}
          busy={isPending}
          unavailable={!isOnline}
          onPress={submit}
        />
      }
    >
      <DraftNote draft={draft} />
      {isVerified && <Banner icon="shieldCheck" message={t('profile.edit.reviewed')} />}
      {status === 'pending' && <Banner icon="hourglass" message={t('profile.edit.pending')} />}
      <ProfileFields control={form.control} />
      <ConfirmSheet
        worksOffline
        open={toReview !== undefined}
        onClose={() => setToReview(undefined)}
        title={t('profile.edit.warningTitle')}
        message={t('profile.edit.warning')}
        confirmLabel={t('profile.edit.takePhotos')}
        cancelLabel={t('profile.edit.keepEditing')}
        onConfirm={() => toReview && takePhotos(toReview)}
      >
        {toReview && <ProfileChanges before={profile} after={toReview} />}
      </ConfirmSheet>
    </Screen>
  );
}
