import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, useTheme, type ColorName, type Tone } from '@/theme';
import { Icon } from './icon';
import { Text } from './text';

const AVATAR_TONES = ['lime', 'ink', 'other'] as const;

/** A name always gets the same tone, so that a person looks alike on every screen. */
function toneOf(name: string): Tone | undefined {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return name ? AVATAR_TONES[sum % AVATAR_TONES.length] : undefined;
}

interface DiscProps {
  size?: number;
  tone?: Tone;
}

function Disc({ size = 40, tone = 'neutral', text }: DiscProps & { text?: string }): ReactNode {
  const { colors } = useTheme();
  const { text: color, surface } = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[surface] }]}
    >
      {text ? (
        <Text
          preset="strong"
          color={color}
          maxFontSizeMultiplier={1}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
        >
          {text}
        </Text>
      ) : (
        <Icon name="user" size={size / 2} color={color} />
      )}
    </View>
  );
}

/** Without a name, as for a hidden or former member, it shows a figure. */
export function Avatar({ name, size, tone }: DiscProps & { name?: string | null }): ReactNode {
  const tidy = name?.trim().normalize() ?? '';
  const [initial] = tidy;
  return <Disc size={size} tone={tone ?? toneOf(tidy)} text={initial?.toUpperCase()} />;
}

interface AvatarGroupProps {
  names: readonly (string | null | undefined)[];
  size?: number;
  /** The most discs drawn. With more people than that, the last one counts the rest. */
  most?: number;
  /** The surface behind it, which rings each disc. */
  on?: ColorName;
}

/** Overlapping avatars. Screen readers skip them, so say who is going in words beside them. */
export function AvatarGroup({
  names,
  size = 28,
  most = 4,
  on = 'card',
}: AvatarGroupProps): ReactNode {
  const { colors } = useTheme();
  const shown = names.length > most ? names.slice(0, most - 1) : names;
  const overlap = size / 4;
  const ring = [styles.ring, { backgroundColor: colors[on], marginLeft: -overlap }];
  return (
    <View aria-hidden style={{ flexDirection: 'row', paddingLeft: overlap - styles.ring.padding }}>
      {shown.map((name, place) => (
        <View key={place} style={ring}>
          <Avatar name={name} size={size} />
        </View>
      ))}
      {shown.length < names.length && (
        <View style={ring}>
          <Disc size={size} text={`+${names.length - shown.length}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  ring: { padding: 2, borderRadius: radius.round },
});
