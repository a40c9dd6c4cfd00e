import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Platform, View, type ViewProps } from 'react-native';
import { create } from 'zustand';
import { dismissToast, useToasts, type ToastMessage } from '@/stores/toasts';
import { makeStyles, radius, size, space, tones } from '@/theme';
import { TONE_ICONS } from './banner';
import { Button } from './button';
import { guardUncoveredControls } from './deciding-controls';
import { Column } from './flex';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useAnimatedTo } from './motion';
import { InkColors } from './surfaces';
import { Text } from './text';
import { useScreenInFront } from './use-screen-in-front';

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 9000;

// The screen in front and each open sheet have a host, and the one on top draws.
const useHosts = create(() => ({ screens: [] as string[], sheets: [] as string[] }));

interface ToastHostProps extends Pick<ViewProps, 'style'> {
  layer: 'screens' | 'sheets';
}

/** Draws the toasts in room of their own, which it takes from its siblings, so they cover nothing. */
export function ToastHost({ layer, style }: ToastHostProps): ReactNode {
  const id = useId();
  const isInFront = useScreenInFront();
  const isOnTop = useHosts(({ screens, sheets }) => (sheets.at(-1) ?? screens.at(-1)) === id);
  const toasts = useToasts((state) => state.toasts);
  useEffect(() => {
    if (!isInFront) return;
    useHosts.setState((hosts) => ({ [layer]: [...hosts[layer], id] }));
    return () =>
      useHosts.setState((hosts) => ({ [layer]: hosts[layer].filter((other) => other !== id) }));
  }, [id, layer, isInFront]);
  return (
    <View aria-live="polite" style={{ alignSelf: 'stretch' }}>
      {isOnTop && toasts.length > 0 && (
        <Column gap="sm" style={[{ alignItems: 'center', paddingTop: space.sm }, style]}>
          <InkColors>
            {toasts.map((toast) => (
              <ToastCard key={toast.id} {...toast} />
            ))}
          </InkColors>
        </Column>
      )}
    </View>
  );
}

function ToastCard({ id, message, tone = 'neutral', action }: ToastMessage): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const translateY = useAnimatedTo(0, space.sm);
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dismissToast(id), action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [id, message, action]);
  function dismiss(): void {
    dismissToast(id);
    guardUncoveredControls();
  }
  return (
    <Animated.View role="status" style={[styles.toast, { transform: [{ translateY }] }]}>
      <Icon name={TONE_ICONS[tone]} color={tone === 'good' ? 'accent' : tones[tone].text} />
      <Text preset="detail" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          compact
          variant="ghost"
          label={action.label}
          style={styles.action}
          onPress={() => {
            dismiss();
            action.onPress();
          }}
        />
      )}
      <IconButton
        icon="close"
        variant="plain"
        color="faint"
        label={t('common.dismiss')}
        onPress={dismiss}
      />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  message: { flex: 1, paddingLeft: space.md, paddingVertical: space.md },
  action: { maxWidth: '35%', paddingHorizontal: space.sm },
}));
