import { commentInput } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNote } from '@/components/data/draft-note';
import { SendBox } from '@/components/forms/send-box';
import { useCommentForm } from '@/hooks/community';
import { useFormField } from '@/hooks/form-field';
import { useOnline } from '@/hooks/online';

interface CommentBoxProps {
  postId: string;
  onSent: () => void;
}

export function CommentBox({ postId: id, onSent }: CommentBoxProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { form, submit, isPending, draft } = useCommentForm(id, onSent);
  const { value, onChange } = useFormField({ control: form.control, name: 'body' });
  return (
    <>
      <DraftNote draft={draft} />
      <SendBox
        label={t('community.post.comment')}
        sendLabel={t('community.post.send')}
        schema={commentInput.shape.body}
        limit="comment"
        value={value}
        onChangeText={onChange}
        // What is typed while it is being sent would be cleared with it.
        readOnly={isPending}
        unavailable={!isOnline || isPending}
        onSend={submit}
      />
    </>
  );
}
