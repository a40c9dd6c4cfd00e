import type { QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { refresh } from '@/stores/query-client';

/** A tab stays mounted behind other screens, so coming back to it fetches nothing by itself. */
export function useRefreshOnFocus(queryKey: QueryKey): void {
  const wasShown = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasShown.current) void refresh(queryKey);
      wasShown.current = true;
    }, [queryKey]),
  );
}
