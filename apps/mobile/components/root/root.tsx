import '@/lib/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { KitRoot } from '@/components/ui/kit-root';
import { deviceSession, useAccountIfAny, useSessionPhase } from '@/hooks/account';
import { useIsOutdated } from '@/hooks/service';
import { startCrashReports } from '@/services/crash-reports';
import { configureNetworkProbe } from '@/services/network';
import { GuardedStack } from './guarded-stack';
import { OutdatedScreen } from './outdated-screen';
import { StartingScreen } from './starting-screen';
import { UnreachableScreen } from './unreachable-screen';

configureNetworkProbe();
startCrashReports();

const screensByPhase = {
  starting: StartingScreen,
  unreachable: UnreachableScreen,
  known: GuardedStack,
};

export function Root(): ReactNode {
  useEffect(() => deviceSession.start(), []);
  const { queryClient } = useAccountIfAny() ?? deviceSession.publicCache;
  const phase = useSessionPhase();
  const Screens = useIsOutdated() ? OutdatedScreen : screensByPhase[phase];
  return (
    <QueryClientProvider client={queryClient}>
      <KitRoot>
        <Screens />
      </KitRoot>
    </QueryClientProvider>
  );
}
