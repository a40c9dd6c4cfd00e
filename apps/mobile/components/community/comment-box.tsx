import { commentInput, type PostComment } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SendBox } from '@/components/forms/send-box';
import { useDraft } from '@/hooks/useDraft';
import { requireMembership } from '@/hooks/useMembership';
import { requireOnline, useOnline } from '@/hooks/useOnline';
import { useWrite } from '@/hooks/useWrite';
import { keys } from '@/lib/query-keys';
import { api } from '@/services/api';

interface CommentBoxProps {
  postId: string;
  onSent: (comment: PostComment) => void;
}

export function CommentBox({ postId: id, onSent }: CommentBoxProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [text, setText] = useDraft(`comment/${id}`, '');
  const write = useWrite(
    (body: string, idempotencyKey) =>
      api.createComment({ params: { id }, body: { body }, idempotencyKey }),
    {
      refresh: [keys.comments(id), keys.post(id)],
      onSuccess(comment) {
        setText(undefined);
        onSent(comment);
      },
    },
  );
  return (
    <SendBox
      label={t('community.post.comment')}
      sendLabel={t('community.post.send')}
      schema={commentInput.shape.body}
      limit="comment"
      value={text}
      onChangeText={(next) => setText(next || undefined)}
      // What is typed while it is being sent would be cleared with it.
      readOnly={write.isPending}
      unavailable={!isOnline || write.isPending}
      onSend={(body) => requireOnline() && requireMembership() && write.run(body)}
    />
  );
}
