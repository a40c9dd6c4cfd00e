import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { LoadingState } from '@/components/ui/states';

/** Shown until it is known who is signed in, so that no guard turns a deep link away too soon. */
export const StartingScreen = (): ReactNode => (
  <Screen>
    <LoadingState style={{ marginVertical: 'auto' }} />
  </Screen>
);
