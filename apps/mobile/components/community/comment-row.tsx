import type { PostComment } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { NamedPerson } from '@/hooks/people';
import { space } from '@/theme';
import { AVATAR_SIZE, Byline } from './byline';

interface CommentRowProps {
  comment: PostComment;
  now: Date;
  onOpenAuthor: (author: NamedPerson) => void;
  /** Absent for the member's own. */
  onReport?: () => void;
}

export function CommentRow({ comment, now, onOpenAuthor, onReport }: CommentRowProps): ReactNode {
  const { t } = useTranslation();
  const name = comment.author?.firstName ?? t('people.formerMember');
  return (
    <View style={styles.comment}>
      <Row style={styles.top}>
        <Byline writing={comment} now={now} onOpen={onOpenAuthor} />
        {onReport && (
          <IconButton
            icon="flag"
            iconSize={18}
            color="faint"
            label={t('community.post.reportComment', { name })}
            onPress={onReport}
          />
        )}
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
