import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSignInStep } from '@/hooks/sign-in';
import type { SentCode } from '@/services/sent-code';
import { CodeStep } from './code-step';
import { IdentifierStep } from './identifier-step';

/** Two steps in one route, so that the address never enters a URL or the browser's history. */
export function SignInScreen(): ReactNode {
  const params = useLocalSearchParams<{ method?: string }>();
  const [step, goTo] = useSignInStep();
  const askForCode = (sent: SentCode): void => goTo({ name: 'code', sent });
  if (step.name === 'restoring') return null;
  if (step.name === 'code') {
    const onBack = (): void => goTo({ name: 'identifier', sent: step.sent });
    return <CodeStep sent={step.sent} onResent={askForCode} onBack={onBack} />;
  }
  const isByPhone = step.sent ? step.sent.to.phone : params.method === 'phone';
  return (
    <IdentifierStep
      firstMethod={isByPhone ? 'phone' : 'email'}
      lastSent={step.sent}
      onSent={askForCode}
    />
  );
}
