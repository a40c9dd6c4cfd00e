import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { space } from '@/theme';
import { guardMovedControls } from './deciding-controls';
import { Column } from './flex';
import { Frame, useFrameScroll, type FrameProps } from './frame';
import { KEYBOARD_SCROLLABLE } from './keyboard-scrollable';
import { LoadingState } from './states';
import { useKeptListPlace } from './use-kept-list-place';
import { usePullToRefresh } from './use-pull-to-refresh';
import { useScreenInFront } from './use-screen-in-front';

interface ListScreenProps<T> extends FrameProps, Omit<FlashListProps<T>, 'onRefresh'> {
  /** Scrolls with the list, above its first row. */
  header?: ReactNode;
  /** Shown while there are no rows: an empty, loading or error state. */
  empty?: ReactNode;
  onRefresh?: () => unknown;
  loadingMore?: boolean;
  /** Leaves a gap between rows, for cards. */
  spaced?: boolean;
  listRef?: Ref<FlashListRef<T>>;
}

const Gap = (): ReactNode => <View style={{ height: space.md }} />;

/** A screen around a list of any length: only the rows in view are mounted. */
export function ListScreen<T>(props: ListScreenProps<T>): ReactNode {
  const { title, subtitle, action, back, tab, wide, banner, footer, ...own } = props;
  const { header, empty, onRefresh, loadingMore, spaced, listRef, ...list } = own;
  const frame = { title, subtitle, action, back, tab, wide, banner, footer };
  const scroll = useFrameScroll(frame);
  const refreshControl = usePullToRefresh(onRefresh);
  const ref = useRef<FlashListRef<T>>(null);
  useImperativeHandle(listRef, () => ref.current as FlashListRef<T>);
  const isInFront = useScreenInFront();
  const keepPlace = useKeptListPlace(ref);
  return (
    <Frame {...frame}>
      <FlashList
        ref={ref}
        {...scroll}
        onScroll={(event) => {
          scroll.onScroll?.(event);
          keepPlace(event.nativeEvent.contentOffset.y);
        }}
        {...KEYBOARD_SCROLLABLE}
        refreshControl={refreshControl}
        onCommitLayoutEffect={guardMovedControls}
        onEndReachedThreshold={0.5}
        // Otherwise a new first row arrives out of sight, above the old one.
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={spaced ? Gap : undefined}
        ListHeaderComponent={
          header ? (
            <Column gap="lg" style={{ paddingBottom: space.md }}>
              {header}
            </Column>
          ) : null
        }
        ListEmptyComponent={<>{empty}</>}
        ListFooterComponent={loadingMore ? <LoadingState /> : null}
        {...list}
        // In a browser a covered list has no height, and would take that for its end.
        onEndReached={isInFront ? list.onEndReached : undefined}
      />
    </Frame>
  );
}
