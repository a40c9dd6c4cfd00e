import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space } from '@/theme';
import { IconButton } from './icon-button';
import { KEYBOARD_SCROLLABLE } from './keyboard-scrollable';
import { useGlide } from './motion';
import { PageColors } from './surfaces';
import { Text } from './text';
import { ToastHost } from './toast-host';
import { useWideWindow } from './use-wide-window';

export interface SheetProps {
  open: boolean;
  /** Called for the close button, a tap outside, Android's back button and Escape. */
  onClose: () => void;
  title: string;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Keeps its full height whatever it holds, so that search results don't move it. */
  tall?: boolean;
  /** A sheet that is open on top of this one. */
  above?: ReactNode;
  children?: ReactNode;
}

const IsAboveSheet = createContext(false);

/** A bottom sheet on a phone, and a centred dialog in a wide window. */
export function Sheet({ open, above, ...panel }: SheetProps): ReactNode {
  const isAboveSheet = use(IsAboveSheet);
  if (!open) return null;
  // Closing two stacked modals at once can leave the lower one on iOS's screen, deaf to every tap.
  if (isAboveSheet && Platform.OS === 'ios') {
    return (
      <View aria-modal style={StyleSheet.absoluteFill}>
        <Panel {...panel} />
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={panel.title}
      // In a browser the one above is a dialog of its own, beside this one.
      aria-hidden={Platform.OS === 'web' && Boolean(above)}
      onRequestClose={panel.onClose}
    >
      <PageColors>
        <Panel {...panel} />
      </PageColors>
      <IsAboveSheet value>{above}</IsAboveSheet>
    </Modal>
  );
}

function Panel({
  onClose,
  title,
  header,
  footer,
  tall,
  children,
}: Omit<SheetProps, 'open' | 'above'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWideWindow();
  const translateY = useGlide(0, wide ? space.lg : 160);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <View style={[styles.stage, wide && styles.centred, { paddingTop: insets.top + space.xl }]}>
        <ToastHost style={styles.toasts} />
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
            {...KEYBOARD_SCROLLABLE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.fixed}>{footer}</View>}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', alignItems: 'center', paddingBottom: space.xl },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
    boxShadow: shadows.floating,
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
