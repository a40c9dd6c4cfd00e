import '@/lib/i18n';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { fromMainPart } from '@/components/root/from-main-part';
import { GuardedStack } from '@/components/root/guarded-stack';
import { StartingScreen } from '@/components/root/starting-screen';
import { ToastHost } from '@/components/ui/toast-host';
import { startCrashReports } from '@/services/crash-reports';
import { lookForSession, useSessionStore } from '@/stores/session-state';
import { useFontsReady } from '@/theme/use-fonts-ready';

export { CrashScreen as ErrorBoundary } from '@/components/root/crash-screen';

startCrashReports();

const AppServices = fromMainPart('AppServices', null);
const screensByPhase = {
  starting: StartingScreen,
  resuming: StartingScreen,
  unreachable: fromMainPart('UnreachableScreen'),
  signedOut: GuardedStack,
  signedIn: GuardedStack,
};

export default function RootLayout(): ReactNode {
  const fontsReady = useFontsReady();
  const phase = useSessionStore((session) => session.phase);
  useEffect(() => void lookForSession(), []);
  const Screens = screensByPhase[phase];
  return (
    <>
      <StatusBar style="auto" />
      {phase !== 'starting' && <AppServices />}
      {fontsReady && <Screens />}
      <ToastHost />
    </>
  );
}
