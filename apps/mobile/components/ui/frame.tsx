import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { currentMe } from '@/hooks/account';
import { startPathOf } from '@/lib/stage';
import { followScroll } from '@/stores/tab-bar';
import { makeStyles, size, space } from '@/theme';
import { guardMovedControls } from './deciding-controls';
import { ScreenTitleBar } from './screen-title-bar';
import { ToastHost } from './toast-host';

export interface FrameProps {
  /** Without one there is no header. */
  title?: string;
  subtitle?: string;
  /** At the header's end. */
  action?: ReactNode;
  /** `false` hides the back button; a function replaces what it does. */
  back?: boolean | (() => void);
  /** A tab's own screen: a large title, no back button, and room for the tab bar. */
  tab?: boolean;
  /** Lets the content use a desktop's width. */
  wide?: boolean;
  /** Stays under the header: an offline note, say. */
  banner?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** A link may have opened this screen with nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(startPathOf(currentMe()));
}

/** The padding that centres a column and keeps it clear of notches, the home bar and the tab bar. */
function useMargins({ tab, wide }: FrameProps): { side: number; bottom: number } {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return {
    side: Math.max(
      space.lg + Math.max(insets.left, insets.right),
      (width - (wide ? size.wideColumn : size.column)) / 2,
    ),
    bottom: insets.bottom + (tab ? size.tabBar + space.md : 0),
  };
}

/** What a scroll view or list inside a `Frame` needs. */
export function useFrameScroll(
  frame: FrameProps,
): Pick<
  ScrollViewProps,
  | 'contentContainerStyle'
  | 'keyboardShouldPersistTaps'
  | 'onScroll'
  | 'onContentSizeChange'
  | 'scrollEventThrottle'
> {
  const { side, bottom } = useMargins(frame);
  return {
    contentContainerStyle: {
      paddingHorizontal: side,
      paddingTop: space.sm,
      paddingBottom: space.xl + (frame.footer ? 0 : bottom),
    },
    keyboardShouldPersistTaps: 'handled',
    onContentSizeChange: guardMovedControls,
    scrollEventThrottle: 32,
    onScroll: frame.tab
      ? ({ nativeEvent }) => followScroll(nativeEvent.contentOffset.y)
      : undefined,
  };
}

/** The header and footer of every screen. `Screen` and `ListScreen` fill it. */
export function Frame({ children, ...frame }: FrameProps & { children: ReactNode }): ReactNode {
  const { title, subtitle, action, tab, back = !tab, banner, footer } = frame;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { side, bottom } = useMargins(frame);
  const column = { paddingHorizontal: side };
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottom : 0}
      style={[styles.page, { paddingTop: top }]}
    >
      {title !== undefined && (
        <View style={column}>
          <ScreenTitleBar
            {...{ title, subtitle, action }}
            large={tab}
            onBack={back === true ? goBack : back || undefined}
          />
        </View>
      )}
      {banner && <View style={column}>{banner}</View>}
      <View style={styles.fill} onLayout={guardMovedControls}>
        {children}
      </View>
      <ToastHost
        layer="screens"
        style={[column, { paddingBottom: space.sm + (footer ? 0 : bottom) }]}
      />
      {footer && (
        <View style={[styles.footer, column, { paddingBottom: bottom + space.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  footer: { gap: space.sm, paddingTop: space.md },
}));
