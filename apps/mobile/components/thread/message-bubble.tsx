import type { Author } from '@crew-meetup/shared';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { splitAtLinks } from '@/lib/thread-links';
import { makeStyles, size, space } from '@/theme';
import { MessageOptions } from './message-options';

interface MessageBubbleProps {
  body: string;
  /** Left out for the member's own message. */
  from?: { author: Author; onOpen(): void; onReport(): void };
  /** It follows another from the same person. */
  continues: boolean;
  /** Tapping a message shows under it what can be done with it. */
  isSelected: boolean;
  onToggle(): void;
}

export function MessageBubble({
  body,
  from,
  continues,
  isSelected,
  onToggle,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const parts = useMemo(() => splitAtLinks(body), [body]);
  const name = from ? (from.author?.firstName ?? t('people.formerMember')) : t('thread.you');
  const avatar = !continues && <Avatar name={from?.author?.firstName} size={34} />;
  return (
    <View style={continues ? styles.close : styles.apart}>
      <View style={from ? styles.others : styles.own}>
        {from?.author && avatar ? (
          <Tappable
            aria-label={t('thread.profileOf', { name })}
            onPress={from.onOpen}
            style={styles.avatar}
          >
            {avatar}
          </Tappable>
        ) : (
          from && <View style={styles.avatar}>{avatar}</View>
        )}
        <Tappable
          aria-label={t('thread.spoken', { name, body })}
          aria-expanded={isSelected}
          onPress={onToggle}
          onLongPress={onToggle}
          style={[styles.bubble, from ? styles.othersBubble : styles.ownBubble]}
        >
          {from && !continues && (
            <Text preset="smallLabel" color="accent" numberOfLines={1}>
              {name}
            </Text>
          )}
          <Text color={from ? 'ink' : 'onLime'}>
            {parts.map(({ text, link }, index) =>
              link ? (
                <Text key={index} color={from ? 'ink' : 'onLime'} style={styles.link}>
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
        </Tappable>
      </View>
      {isSelected && (
        <MessageOptions
          body={body}
          links={parts.flatMap(({ link }) => link ?? [])}
          onReport={from?.onReport}
          onChosen={onToggle}
          style={from ? styles.othersOptions : styles.ownOptions}
        />
      )}
    </View>
  );
}

export function UnsentBubble({ body }: { body: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.apart}>
      <View style={styles.own}>
        <View style={[styles.bubble, styles.ownBubble, styles.unsentBubble]}>
          <Text selectable>{body}</Text>
        </View>
      </View>
      <Text preset="caption" color="muted" style={styles.sending}>
        {t('thread.sending')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  apart: { paddingTop: space.sm + 2 },
  close: { paddingTop: 3 },
  own: { flexDirection: 'row', justifyContent: 'flex-end', paddingLeft: space.xxxl },
  others: { flexDirection: 'row', paddingRight: space.xxl },
  avatar: { width: size.touch, height: size.touch },
  bubble: {
    flexShrink: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: 18,
  },
  ownBubble: { backgroundColor: colors.lime, borderBottomRightRadius: space.xs },
  unsentBubble: { backgroundColor: colors.accentTint },
  othersBubble: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.divider,
    borderTopLeftRadius: space.xs,
  },
  link: { textDecorationLine: 'underline' },
  sending: { alignSelf: 'flex-end', paddingTop: 2 },
  ownOptions: { justifyContent: 'flex-end', paddingTop: space.xs },
  othersOptions: { paddingLeft: size.touch, paddingTop: space.xs },
}));
