import type { Author } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import type { NamedPerson } from '@/hooks/people';
import { timeAgo } from '@/lib/dates';
import { size, space } from '@/theme';

export const AVATAR_SIZE = 36;

interface BylineProps {
  writing: { author: Author; createdAt: string };
  now: Date;
  /** Makes it a button, except for a former member. */
  onOpen?: (author: NamedPerson) => void;
}

/** Who wrote a post or comment, and when. */
export function Byline({ writing: { author, createdAt }, now, onOpen }: BylineProps): ReactNode {
  const { t } = useTranslation();
  const content = (
    <>
      <Avatar name={author?.firstName} size={AVATAR_SIZE} />
      <View style={styles.words}>
        <Text preset="label" color={author ? 'ink' : 'muted'} numberOfLines={1}>
          {author?.firstName ?? t('people.formerMember')}
        </Text>
        <Text preset="caption" color="faint">
          {timeAgo(createdAt, now)}
        </Text>
      </View>
    </>
  );
  return author && onOpen ? (
    <Tappable onPress={() => onOpen(author)} style={styles.byline}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.byline}>{content}</View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexShrink: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flexShrink: 1 },
});
