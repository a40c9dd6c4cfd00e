import { commentInput, countCharacters, limits, type PostComment } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Counter } from '@/components/ui/counter';
import { Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { useDraft } from '@/hooks/useDraft';
import { requireMembership } from '@/hooks/useMembership';
import { requireOnline, useOnline } from '@/hooks/useOnline';
import { useWrite } from '@/hooks/useWrite';
import { describeProblem } from '@/lib/failure';
import { keys } from '@/lib/query-keys';
import { api } from '@/services/api';
import { size, space } from '@/theme';

const LIMIT = limits.length.comment.max;

interface CommentBoxProps {
  postId: string;
  onSent: (comment: PostComment) => void;
}

export function CommentBox({ postId: id, onSent }: CommentBoxProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [text, setText] = useDraft(`comment/${id}`, '');
  const [problem, setProblem] = useState<string>();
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
  function send(): void {
    const { data, error } = commentInput.safeParse({ body: text });
    setProblem(error?.issues[0]?.message);
    if (data && requireOnline() && requireMembership()) void write.run(data.body);
  }

  const used = countCharacters(text);
  return (
    <Row style={styles.box}>
      <TextField
        label={t('community.post.comment')}
        hideLabel
        placeholder={t('community.post.comment')}
        multiline
        // What is typed while it is being sent would be cleared with it.
        readOnly={write.isPending}
        value={text}
        onChangeText={(next) => {
          setText(next || undefined);
          setProblem(undefined);
        }}
        error={problem && describeProblem(problem)}
        counter={used > LIMIT * 0.8 && <Counter used={used} limit={LIMIT} />}
        fieldStyle={styles.field}
        style={styles.input}
      />
      <IconButton
        icon="send"
        variant="filled"
        label={t('community.post.send')}
        aria-busy={write.isPending}
        unavailable={!isOnline || write.isPending || used === 0}
        onPress={send}
        style={styles.send}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'flex-start' },
  field: { flex: 1 },
  input: { minHeight: size.control - 2, maxHeight: 120 },
  send: { marginTop: space.xs },
});
