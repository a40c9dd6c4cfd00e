import '@/lib/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GuardedStack } from '@/components/root/guarded-stack';
import { StartingScreen } from '@/components/root/starting-screen';
import { ToastHost } from '@/components/ui/toast-host';
import { useAppServices } from '@/hooks/useAppServices';
import { startCrashReports } from '@/services/crash-reports';
import { queryClient } from '@/stores/query-client';
import { useSessionStore } from '@/stores/session';
import { useFontsReady } from '@/theme/use-fonts-ready';

export { CrashScreen as ErrorBoundary } from '@/components/root/crash-screen';

startCrashReports();

export default function RootLayout(): ReactNode {
  useAppServices();
  const fontsReady = useFontsReady();
  const phase = useSessionStore((session) => session.phase);
  if (!fontsReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="auto" />
      {phase === 'starting' || phase === 'unreachable' ? (
        <StartingScreen unreachable={phase === 'unreachable'} />
      ) : (
        <GuardedStack />
      )}
      <ToastHost />
    </QueryClientProvider>
  );
}
