import type { HangCard } from '@crew-meetup/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { makeStyles, radius, size, space } from '@/theme';

/** Where to meet, kept above the thread. It leads to the hang. */
export function PinnedArea({ hang: { id, areaText } }: { hang: HangCard }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable
      aria-label={t('thread.meetAt', { area: areaText ?? '' })}
      onPress={() => router.dismissTo(`/hangs/${id}`)}
      style={styles.row}
    >
      <Icon name="mapMarker" color="accent" />
      <Text preset="label" numberOfLines={1} style={styles.area}>
        {areaText}
      </Text>
      <Icon name="chevronRight" color="faint" />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  area: { flex: 1 },
}));
