import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/flex';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { LineKind } from '@/lib/thread-lines';
import { space } from '@/theme';

const ICONS: Record<LineKind, IconName> = {
  joined: 'userPlus',
  left: 'userMinus',
  moved: 'clock',
  resized: 'users',
  title_changed: 'edit',
  area_changed: 'mapMarker',
  note_changed: 'note',
  cancelled: 'closeCircle',
};

export function TimeHeading({ text }: { text: string }): ReactNode {
  return (
    <Text preset="overline" color="faint" center style={styles.heading}>
      {text}
    </Text>
  );
}

/** Something that happened to the hang or its group. */
export function ChangeLine({ kind, text }: { kind: LineKind; text: string }): ReactNode {
  return (
    <Row gap="xs" style={styles.line}>
      <Icon name={ICONS[kind]} size={15} color="muted" />
      <Text preset="caption" color="muted" style={styles.words}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg },
  line: { justifyContent: 'center', paddingTop: space.md, paddingBottom: 2 },
  words: { flexShrink: 1 },
});
