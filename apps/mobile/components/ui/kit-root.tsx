import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useFontsReady } from '@/theme/use-fonts-ready';
import { ToastHost } from './toast-host';

/** What the primitives need around every screen. */
export function KitRoot({ children }: { children: ReactNode }): ReactNode {
  const fontsReady = useFontsReady();
  return (
    <>
      <StatusBar style="auto" />
      {fontsReady && children}
      <ToastHost />
    </>
  );
}
