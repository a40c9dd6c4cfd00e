import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space, textScales } from '@/theme';
import { Row } from './flex';
import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenTitleBarProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  /** A big title at the start, in place of a small centred one. */
  large?: boolean;
  onBack?: () => void;
}

export function ScreenTitleBar({
  title,
  subtitle,
  action,
  large,
  onBack,
}: ScreenTitleBarProps): ReactNode {
  const { t } = useTranslation();
  const [actionWidth, setActionWidth] = useState<number>(size.touch);
  const line = { center: !large, numberOfLines: 2, maxFontSizeMultiplier: textScales.headline };
  return (
    <Row style={[styles.bar, large && styles.largeBar]}>
      {!large && (
        <Row style={[styles.side, styles.start, { width: actionWidth }]}>
          {onBack && <IconButton icon="back" label={t('common.back')} onPress={() => onBack()} />}
        </Row>
      )}
      <View style={styles.words}>
        <Text preset={large ? 'hero' : 'heading'} level={1} {...line}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text preset="caption" color="muted" {...line}>
            {subtitle}
          </Text>
        )}
      </View>
      <Row
        style={styles.side}
        onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)}
      >
        {action}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.row, paddingVertical: space.sm },
  largeBar: { minHeight: size.row + space.xs, paddingTop: space.md },
  side: { minWidth: size.touch },
  // As wide as the action, which centres the title, until the title needs the room.
  start: { flexShrink: 10_000 },
  words: { flexGrow: 1, flexShrink: 1 },
});
