import type { FlashListProps } from '@shopify/flash-list';
import { lazy, Suspense, type ReactNode } from 'react';
import { LoadingState } from './states';

// Whatever two routes import goes into the first download, unless it is imported like this.
const LoadedList = lazy(async () => ({ default: (await import('@shopify/flash-list')).FlashList }));

export function FlashList(props: FlashListProps<unknown>): ReactNode {
  return (
    <Suspense fallback={<LoadingState />}>
      <LoadedList {...props} />
    </Suspense>
  );
}
