import type { Author } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { makeStyles, size, space } from '@/theme';

interface MessageProps {
  body: string;
  /** It follows another from the same person. */
  continues?: boolean;
}

/** A time, or a change to the hang. */
export function ThreadLine({ text }: { text: string }): ReactNode {
  return (
    <Text preset="caption" color="muted" center style={useStyles().line}>
      {text}
    </Text>
  );
}

export function OwnMessage({
  body,
  continues,
  isUnsent,
}: MessageProps & { isUnsent?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.own, continues ? styles.close : styles.apart]}>
      <View style={[styles.bubble, isUnsent ? styles.unsentBubble : styles.ownBubble]}>
        <Text selectable color={isUnsent ? 'ink' : 'onFill'}>
          {body}
        </Text>
      </View>
      {isUnsent && (
        <Text preset="caption" color="muted">
          {t('thread.sending')}
        </Text>
      )}
    </View>
  );
}

interface OthersMessageProps extends MessageProps {
  author: Author;
  /** Tapping a message offers Report under it. */
  isSelected: boolean;
  onSelect(): void;
  onOpenAuthor(): void;
  onReport(): void;
}

export function OthersMessage({
  body,
  continues,
  author,
  isSelected,
  ...on
}: OthersMessageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = author?.firstName ?? t('people.formerMember');
  const avatar = <Avatar name={author?.firstName} size={34} />;
  return (
    <View style={[styles.others, continues ? styles.close : styles.apart]}>
      {author && !continues ? (
        <Tappable
          aria-label={t('thread.profileOf', { name })}
          onPress={on.onOpenAuthor}
          style={styles.avatar}
        >
          {avatar}
        </Tappable>
      ) : (
        <View style={styles.avatar}>{!continues && avatar}</View>
      )}
      <View style={styles.words}>
        <Tappable
          aria-label={t('thread.spoken', { name, body })}
          aria-expanded={isSelected}
          onPress={on.onSelect}
          onLongPress={on.onSelect}
          style={[styles.bubble, styles.othersBubble]}
        >
          {!continues && (
            <Text preset="tag" color="accent" numberOfLines={1}>
              {name}
            </Text>
          )}
          <Text>{body}</Text>
        </Tappable>
        {isSelected && (
          <Button
            compact
            variant="ghostDestructive"
            icon="flag"
            label={t('thread.report')}
            onPress={on.onReport}
            style={styles.report}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { paddingTop: space.lg, paddingBottom: space.xs },
  apart: { paddingTop: space.sm },
  close: { paddingTop: 2 },
  own: { alignItems: 'flex-end', gap: 2, paddingLeft: space.xxxl },
  others: { flexDirection: 'row', paddingRight: space.xxl },
  avatar: { width: size.touch, height: size.touch },
  words: { flex: 1, alignItems: 'flex-start' },
  bubble: {
    maxWidth: '100%',
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: 18,
  },
  ownBubble: { backgroundColor: colors.accent, borderTopRightRadius: space.xs },
  unsentBubble: { backgroundColor: colors.accentTint, borderTopRightRadius: space.xs },
  othersBubble: {
    backgroundColor: colors.inset,
    borderWidth: 1,
    borderColor: colors.divider,
    borderTopLeftRadius: space.xs,
  },
  report: { paddingHorizontal: space.sm },
}));
