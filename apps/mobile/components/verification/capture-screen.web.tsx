import { lazy, Suspense, type ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { LoadingState } from '@/components/ui/states';
import type { CaptureStepsProps } from './capture-steps';

// Two routes take photos, and a plain import from both would add all this to the first download.
const Steps = lazy(async () => ({ default: (await import('./capture-steps')).CaptureSteps }));

export function CaptureScreen(props: CaptureStepsProps): ReactNode {
  const { title, subtitle, back } = props;
  return (
    <Suspense
      fallback={
        <Screen {...{ title, subtitle, back }}>
          <LoadingState />
        </Screen>
      }
    >
      <Steps {...props} />
    </Suspense>
  );
}
