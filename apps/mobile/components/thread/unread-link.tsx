import type { MyHang } from '@crew-meetup/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { makeStyles, radius, size, space } from '@/theme';

interface UnreadLinkProps {
  hang: MyHang;
  /** For where nothing else says which hang it is. */
  namesHang?: boolean;
}

/** How much others have written since the member last looked, as a way into the thread. */
export function UnreadLink({ hang: { id, title, unread }, namesHang }: UnreadLinkProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!unread) return null;
  return (
    <Tappable onPress={() => router.push(`/hangs/${id}/thread`)} style={styles.row}>
      <Icon name="comment" size={18} color="accent" />
      <Text preset="label" color="accent" numberOfLines={2} style={styles.words}>
        {t('thread.unread', { count: unread })}
        {namesHang && ` · ${title}`}
      </Text>
      <Icon name="chevronRight" color="accent" />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    backgroundColor: colors.accentTint,
  },
  words: { flex: 1 },
}));
