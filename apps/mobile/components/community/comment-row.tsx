import type { PostComment } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import type { NamedPerson } from '@/hooks/people';
import { space } from '@/theme';
import { AVATAR_SIZE, Byline } from './byline';
import { WritingActionButton } from './writing-action';

interface CommentRowProps {
  comment: PostComment;
  now: Date;
  onOpenAuthor: (author: NamedPerson) => void;
  onAction: () => void;
}

export function CommentRow({ comment, now, onOpenAuthor, onAction }: CommentRowProps): ReactNode {
  return (
    <View style={styles.comment}>
      <Row style={styles.top}>
        <Byline writing={comment} now={now} onOpen={onOpenAuthor} />
        <WritingActionButton writing={comment} onPress={onAction} />
      </Row>
      <Text selectable style={styles.body}>
        {comment.body}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { paddingBottom: space.lg },
  top: { justifyContent: 'space-between' },
  body: { marginLeft: AVATAR_SIZE + space.md },
});
