import type { QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useAccount } from './account';
import { requireOnline } from './online';

/** A tab stays mounted behind other screens, so coming back to it fetches nothing by itself. */
export function useRefreshOnFocus(queryKey: QueryKey): void {
  const { refresh } = useAccount();
  const wasShown = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasShown.current) void refresh(queryKey);
      wasShown.current = true;
    }, [queryKey, refresh]),
  );
}

/** For a screen's `onRefresh`. */
export function usePullRefresh(...queryKeys: QueryKey[]): () => Promise<void> {
  const { refresh } = useAccount();
  return async () => void (requireOnline() && (await refresh(...queryKeys)));
}
