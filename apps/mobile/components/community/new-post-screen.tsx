import { postInput, postTypes } from '@crew-meetup/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DraftNote } from '@/components/data/draft-note';
import { FormPills } from '@/components/forms/form-pills';
import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useMe } from '@/hooks/account';
import { usePostForm } from '@/hooks/community';
import { useOnline } from '@/hooks/online';
import { POST_LOOKS } from './post-type';

export function NewPostScreen(): ReactNode {
  const { t } = useTranslation();
  const base = useMe().profile?.homeBaseIata ?? '';
  const isOnline = useOnline();
  const asked = postInput.shape.type.catch('tip').parse(useLocalSearchParams().type);
  const { form, submit, isPending, draft } = usePostForm(asked);
  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  return (
    <Screen
      title={t('community.newPost')}
      subtitle={t('community.composer.audience', { base })}
      footer={
        <Button
          label={t('community.composer.publish')}
          busy={isPending}
          unavailable={!isOnline}
          onPress={submit}
        />
      }
    >
      <DraftNote draft={draft} />
      <FormPills
        control={control}
        name="type"
        label={t('community.composer.type')}
        options={postTypes.map((value) => ({
          value,
          label: t(`community.types.${value}`),
          icon: POST_LOOKS[value].icon,
        }))}
      />
      <FormTextField
        control={control}
        name="title"
        limit="postTitle"
        label={t('community.composer.title')}
        placeholder={t(`community.composer.examples.${type}`)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        limit="postBody"
        label={t('community.composer.body')}
        hint={t('community.composer.privacy')}
        multiline
        // A fixed height keeps the line being typed above the keyboard.
        style={{ height: 200 }}
      />
    </Screen>
  );
}
