import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space } from '@/theme';
import { guardMovedControls, guardUncoveredControls } from './deciding-controls';
import { EnclosingScroll } from './enclosing-scroll';
import { IconButton } from './icon-button';
import { KEYBOARD_SCROLLABLE } from './keyboard-scrollable';
import { useAnimatedTo } from './motion';
import { Text } from './text';
import { ToastHost } from './toast-host';
import { useRevealFocus } from './use-reveal-focus';
import { DefaultSubject, useTapGuard } from './use-tap-guard';
import { useWideWindow } from './use-wide-window';

export interface SheetPanelProps {
  /** Called for the close button, a tap outside, Android's back button and Escape. */
  onClose: () => void;
  title: string;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Keeps its full height whatever it holds, so that search results don't move it. */
  tall?: boolean;
  children?: ReactNode;
}

/** What a sheet draws: the backdrop, and the panel with its title, content and footer. */
export function SheetPanel({
  onClose,
  title,
  header,
  footer,
  tall,
  children,
}: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWideWindow();
  const translateY = useAnimatedTo(0, wide ? space.lg : 160);
  const scroll = useRef<ScrollView>(null);
  useRevealFocus(scroll);
  // Or the second half of a double tap would close what the first half opened.
  const isBackdropGuarded = useTapGuard(true);
  useLayoutEffect(() => guardUncoveredControls, []);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => !isBackdropGuarded && onClose()}
      />
      <View style={[styles.stage, wide && styles.centred, { paddingTop: insets.top + space.xl }]}>
        <ToastHost layer="sheets" style={styles.toasts} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            wide ? styles.dialog : { paddingBottom: insets.bottom + space.sm },
            tall && styles.tall,
            { transform: [{ translateY }] },
          ]}
        >
          <View style={styles.titleBar}>
            <Text preset="title" level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={() => onClose()} />
          </View>
          {header && <View style={styles.fixed}>{header}</View>}
          <ScrollView
            ref={scroll}
            onContentSizeChange={guardMovedControls}
            {...KEYBOARD_SCROLLABLE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <EnclosingScroll value={scroll}>{children}</EnclosingScroll>
          </ScrollView>
          {footer && (
            <View style={styles.fixed}>
              <DefaultSubject value={title}>{footer}</DefaultSubject>
            </View>
          )}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', alignItems: 'center', paddingBottom: space.xl },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
    // In the dark, the backdrop alone doesn't show the panel's edge.
    boxShadow: `0 0 0 1px ${colors.divider}`,
  },
  dialog: { width: 480, borderRadius: radius.sheet, padding: space.sm },
  toasts: { padding: space.sm },
  tall: { height: 720 },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.lg,
    paddingBottom: space.xs,
  },
  title: { flex: 1, minWidth: 0, paddingVertical: 9 },
  fixed: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  content: {
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
}));
