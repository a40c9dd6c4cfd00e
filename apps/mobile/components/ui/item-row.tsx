import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/theme';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

export interface ItemRowProps extends Omit<TappableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In the icon's place: an avatar, say. */
  leading?: ReactNode;
  /** In the chevron's place. It may hold a button only if the row itself has no `onPress`. */
  trailing?: ReactNode;
  destructive?: boolean;
}

/** One line of a list. With `onPress` it is a button, and shows a chevron. */
export function ItemRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  destructive,
  style,
  ...rest
}: ItemRowProps): ReactNode {
  const Container = rest.onPress ? Tappable : View;
  const chevron = rest.onPress && <Icon name="chevronRight" color="faint" />;
  return (
    <Container {...(rest as object)} style={[styles.row, style]}>
      {icon ? <IconTile icon={icon} tone={destructive ? 'danger' : 'plain'} size={36} /> : leading}
      <View style={styles.words}>
        <Text preset="strong" color={destructive ? 'danger' : 'ink'} style={styles.title}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text preset="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
  },
  // Or a name in Arabic script would sit at the far end from its avatar.
  title: { textAlign: 'left' },
  words: { flex: 1, alignItems: 'stretch' },
});
