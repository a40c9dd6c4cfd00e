import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { loadAppearance, useAppearance } from '@/stores/appearance';
import { setSystemAppearance } from '@/theme/system-appearance';
import { useFontsReady } from '@/theme/use-fonts-ready';
import { PageColors } from './surfaces';

/** What the primitives need around every screen. */
export function KitRoot({ children }: { children: ReactNode }): ReactNode {
  const fontsReady = useFontsReady();
  const appearance = useAppearance();
  useEffect(() => void loadAppearance(), []);
  useEffect(() => setSystemAppearance(appearance ?? 'system'), [appearance]);
  return (
    <PageColors>
      <StatusBar style="auto" />
      {fontsReady && appearance && children}
    </PageColors>
  );
}
