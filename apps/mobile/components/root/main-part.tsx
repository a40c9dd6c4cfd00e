import { QueryClientProvider } from '@tanstack/react-query';
import { createElement, type ReactNode } from 'react';
import * as screens from '@/components/screens';
import { queryClient } from '@/stores/query-client';

export type ScreenName = keyof typeof screens;

/** All that talks to the server. A browser gets it as a second download, after Welcome. */
export const MainPart = ({ name }: { name: ScreenName }): ReactNode => (
  <QueryClientProvider client={queryClient}>{createElement(screens[name])}</QueryClientProvider>
);
