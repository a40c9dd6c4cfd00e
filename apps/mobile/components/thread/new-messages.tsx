import { isOver, type HangCard } from '@crew-meetup/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/account';
import { useReadUpTo, useThread } from '@/hooks/thread';
import { makeStyles, radius, space } from '@/theme';

interface NewMessagesProps {
  hang: HangCard;
  /** For where nothing else says which hang it is. */
  namesHang?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** What others have written since the member last looked, as a way into the thread. */
export function NewMessages({ hang, ...look }: NewMessagesProps): ReactNode {
  const isFollowed = hang.relation !== null && !isOver(hang.state);
  // A list reuses its rows, and what one hang's row has heard must not show on another's.
  return isFollowed && <Unread key={hang.id} hang={hang} {...look} />;
}

function Unread({ hang: { id, title }, namesHang, style }: NewMessagesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useMe();
  const readUpTo = useReadUpTo(id);
  const unread = useThread(id).messages.filter(
    ({ kind, seq, userId }) => kind === 'text' && seq > readUpTo && userId !== me.id,
  );
  const latest = unread.at(-1);
  if (!latest) return null;
  const name = latest.author?.firstName ?? t('people.formerMember');
  return (
    <Tappable onPress={() => router.push(`/hangs/${id}/thread`)} style={[styles.row, style]}>
      <Icon name="comment" color="accent" />
      <View style={styles.words}>
        <Text preset="tag" color="accent">
          {t('thread.unread', { count: unread.length })}
          {namesHang && ` · ${title}`}
        </Text>
        <Text preset="detail" numberOfLines={2}>
          {t('thread.spoken', { name, body: latest.body })}
        </Text>
      </View>
      <Icon name="chevronRight" color="accent" />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.input,
    backgroundColor: colors.accentTint,
  },
  words: { flex: 1 },
}));
