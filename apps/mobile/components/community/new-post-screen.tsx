import { postInput, postTypes } from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormPills } from '@/components/forms/form-pills';
import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { rememberPost } from '@/hooks/useCommunity';
import { discardDraft, savedDraft, useFormDraft } from '@/hooks/useDraft';
import { useMe } from '@/hooks/useMe';
import { requireMembership } from '@/hooks/useMembership';
import { requireOnline, useOnline } from '@/hooks/useOnline';
import { useWrite } from '@/hooks/useWrite';
import { api } from '@/services/api';
import { showToast } from '@/stores/toasts';
import { POST_LOOKS } from './post-type';

const DRAFT = 'post';
type PostValues = z.output<typeof postInput>;

export function NewPostScreen(): ReactNode {
  const { t } = useTranslation();
  const base = useMe().profile?.homeBaseIata ?? '';
  const isOnline = useOnline();
  const navigation = useNavigation();
  const asked = postInput.shape.type.catch('tip').parse(useLocalSearchParams().type);
  const form = useForm<PostValues>({
    resolver: zodResolver(postInput),
    defaultValues: { type: asked, title: '', body: '', ...savedDraft<PostValues>(DRAFT) },
  });
  const { control } = form;
  useFormDraft(DRAFT, form);
  const type = useWatch({ control, name: 'type' });
  const publish = useWrite(
    (body: PostValues, idempotencyKey) => api.createPost({ body, idempotencyKey }),
    {
      form,
      onSuccess(post) {
        discardDraft(DRAFT);
        rememberPost(post);
        showToast(t('community.composer.published'), { tone: 'good' });
        if (navigation.isFocused()) router.replace(`/posts/${post.id}`);
      },
    },
  );
  const send = form.handleSubmit(
    (values) => requireOnline() && requireMembership() && publish.run(values),
  );

  return (
    <Screen
      title={t('community.newPost')}
      subtitle={t('community.composer.audience', { base })}
      footer={
        <Button
          label={t('community.composer.publish')}
          busy={publish.isPending}
          unavailable={!isOnline}
          onPress={send}
        />
      }
    >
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
