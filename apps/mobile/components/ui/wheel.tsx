import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type KeyboardEvent,
  type ReactNode,
} from 'react';
import { Platform, ScrollView, View, type ViewProps } from 'react-native';
import { playHaptic } from '@/services/haptics';
import { makeStyles, radius, size, textScales } from '@/theme';
import { isWithin } from './is-within';
import { Text } from './text';

interface WheelColumnProps<T> extends Pick<ViewProps, 'style'> {
  /** What a screen reader calls it. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

const ROW = size.touch;
const ROWS_EACH_SIDE = 2;
/** Browsers don't all report the end of a scroll, so a pause this long counts as one. */
const RESTED_MS = 120;
const KEY_STEPS: Record<string, number> = {
  ArrowUp: 1,
  ArrowDown: -1,
  PageUp: 5,
  PageDown: -5,
  Home: -Infinity,
  End: Infinity,
};
const IN_BROWSER = Platform.OS === 'web';

/** One column of a picker. It is turned by a swipe, a mouse wheel, a tap on a row, or the arrow keys. */
export function Wheel<T extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: WheelColumnProps<T>): ReactNode {
  const styles = useStyles();
  const scroll = useRef<ScrollView>(null);
  const scrolledAt = useRef(0);
  const nearestRow = (row: number): number => Math.min(options.length - 1, Math.max(0, row));
  const chosen = nearestRow(options.findIndex((option) => option.value === value));
  /** The row in the middle, while a scroll has taken that away from the chosen one. */
  const [passing, setPassing] = useState<number | null>(null);
  const [isTouched, setTouched] = useState(false);

  function choose(row: number): void {
    const option = options[nearestRow(row)];
    setPassing(null);
    if (option && option.value !== value) onChange(option.value);
  }
  const showChosen = (): void => scroll.current?.scrollTo({ y: chosen * ROW, animated: false });
  const returnToChosen = useEffectEvent(showChosen);
  const restOn = useEffectEvent(choose);
  useEffect(() => {
    if (isTouched) return;
    if (passing === null) return returnToChosen();
    const timer = setInterval(
      () => isWithin(RESTED_MS, scrolledAt.current) || restOn(passing),
      RESTED_MS / 2,
    );
    return () => clearInterval(timer);
  }, [chosen, passing, isTouched]);

  const spoken = { 'aria-label': label, 'aria-valuetext': options[chosen]?.label };
  const onPhone: ViewProps = {
    ...spoken,
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      choose(chosen + (nativeEvent.actionName === 'increment' ? 1 : -1)),
  };
  const inBrowser: object = {
    ...spoken,
    role: 'spinbutton',
    tabIndex: 0,
    'aria-valuemin': 0,
    'aria-valuemax': options.length - 1,
    'aria-valuenow': chosen,
    onTouchStart: () => setTouched(true),
    onTouchEnd: () => setTouched(false),
    onTouchCancel: () => setTouched(false),
    onKeyDown(event: KeyboardEvent) {
      const step = KEY_STEPS[event.key];
      if (!step) return;
      event.preventDefault();
      choose(chosen + step);
    },
  };
  const middle = passing ?? chosen;
  return (
    <View {...(!IN_BROWSER && onPhone)} style={[styles.wheel, style]}>
      <View style={styles.band} />
      <ScrollView
        ref={scroll}
        {...(IN_BROWSER && inBrowser)}
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        snapToInterval={ROW}
        decelerationRate="fast"
        scrollEventThrottle={16}
        style={
          IN_BROWSER && ({ scrollSnapType: 'y mandatory', overscrollBehavior: 'contain' } as object)
        }
        contentContainerStyle={styles.rows}
        onContentSizeChange={showChosen}
        onScrollBeginDrag={() => setTouched(true)}
        onScrollEndDrag={() => setTouched(false)}
        onScroll={({ nativeEvent }) => {
          scrolledAt.current = performance.now();
          const row = nearestRow(Math.round(nativeEvent.contentOffset.y / ROW));
          if (row === middle) return;
          playHaptic('choice');
          setPassing(row);
        }}
      >
        {options.map((option, row) => (
          <View
            key={option.value}
            aria-hidden
            style={[styles.row, IN_BROWSER && ({ scrollSnapAlign: 'center' } as object)]}
            // Not a Pressable, which would take the keyboard's focus from the wheel.
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => choose(row)}
          >
            <Text
              preset={row === middle ? 'heading' : 'input'}
              color={row === middle ? 'ink' : 'faint'}
              numberOfLines={1}
              maxFontSizeMultiplier={textScales.headline}
            >
              {option.label}
            </Text>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  wheel: { height: ROW * (2 * ROWS_EACH_SIDE + 1), minWidth: size.control },
  band: {
    position: 'absolute',
    top: ROW * ROWS_EACH_SIDE,
    width: '100%',
    height: ROW,
    borderRadius: radius.input,
    backgroundColor: colors.inset,
  },
  rows: { paddingVertical: ROW * ROWS_EACH_SIDE },
  row: { height: ROW, alignItems: 'center', justifyContent: 'center' },
}));
