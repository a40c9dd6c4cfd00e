import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Platform, View, type ViewProps } from 'react-native';
import { create } from 'zustand';
import { dismissToast, useToasts, type ToastMessage } from '@/stores/toasts';
import { makeStyles, radius, size, space, tones } from '@/theme';
import { TONE_ICONS } from './banner';
import { Button } from './button';
import { Column } from './flex';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useGlide } from './motion';
import { InkColors } from './surfaces';
import { Text } from './text';
import { useScreenInFront } from './use-screen-in-front';

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 9000;

// The screen in front and each open sheet have a host, and the newest one draws.
const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Draws the toasts in room of their own, which it takes from its siblings, so they cover nothing. */
export function ToastHost({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const id = useId();
  const isInFront = useScreenInFront();
  const isNewest = useHosts(({ ids }) => ids.at(-1) === id);
  const toasts = useToasts((state) => state.toasts);
  useEffect(() => {
    if (!isInFront) return;
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, isInFront]);
  return (
    <View aria-live="polite" style={{ alignSelf: 'stretch' }}>
      {isNewest && toasts.length > 0 && (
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
  const translateY = useGlide(0, space.sm);
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dismissToast(id), action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [id, message, action]);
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
            dismissToast(id);
            action.onPress();
          }}
        />
      )}
      <IconButton
        icon="close"
        variant="plain"
        color="faint"
        label={t('common.dismiss')}
        onPress={() => dismissToast(id)}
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
