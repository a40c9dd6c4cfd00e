import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { dismissToast, useToasts, type ToastMessage } from '@/stores/toasts';
import { makeStyles, radius, size, space, tones } from '@/theme';
import { TONE_ICONS } from './banner';
import { Button } from './button';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useGlide } from './motion';
import { Text } from './text';

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 9000;

// A sheet covers the whole app, so each brings a host of its own and the newest one draws.
const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Draws the toasts. The root layout holds one, after the navigator. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toasts = useToasts((state) => state.toasts);
  const id = useId();
  const onTop = useHosts(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return (
    <View aria-live="polite" style={[styles.host, { top: top + space.sm }]}>
      {onTop && toasts.map((toast) => <ToastCard key={toast.id} {...toast} />)}
    </View>
  );
}

function ToastCard({ id, message, tone = 'neutral', action }: ToastMessage): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const translateY = useGlide(0, -space.xl);
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dismissToast(id), action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [id, message, action]);
  return (
    <Animated.View role="status" style={[styles.toast, { transform: [{ translateY }] }]}>
      <Icon name={TONE_ICONS[tone]} color={tones[tone].text} />
      <Text preset="label" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          compact
          variant="ghost"
          label={action.label}
          style={styles.action}
          onPress={() => {
            dismissToast(id);
            action.onPress();
          }}
        />
      )}
      <IconButton
        icon="close"
        color="faint"
        label={t('common.dismiss')}
        onPress={() => dismissToast(id)}
      />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.rim,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingLeft: space.md, paddingVertical: space.md },
  action: { maxWidth: '35%', paddingHorizontal: space.sm },
}));
