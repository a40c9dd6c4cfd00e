import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useAppearance } from '@/stores/appearance';
import { CurrentTheme, inkThemes, pageThemes, useTheme } from '@/theme';
import { useScreenInFront } from './use-screen-in-front';

/** Gives its children the page's colours, in the appearance that the member chose. */
export function PageColors({ children }: PropsWithChildren): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const choice = useAppearance() ?? 'system';
  return (
    <CurrentTheme value={pageThemes[choice === 'system' ? system : choice]}>
      {children}
    </CurrentTheme>
  );
}

/** Gives its children the colours for an ink surface, which they paint with `colors.card`. */
export function InkColors({ children }: PropsWithChildren): ReactNode {
  return <CurrentTheme value={inkThemes[useTheme().scheme]}>{children}</CurrentTheme>;
}

/** Makes the screen inside it ink in both appearances. */
export function InkScreen({ children }: PropsWithChildren): ReactNode {
  return (
    <CurrentTheme value={pageThemes.dark}>
      {useScreenInFront() && <StatusBar style="light" />}
      {children}
    </CurrentTheme>
  );
}
