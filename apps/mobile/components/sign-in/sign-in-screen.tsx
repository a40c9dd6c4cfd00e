import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { SentCode } from '@/hooks/sign-in';
import { CodeStep } from './code-step';
import { IdentifierStep } from './identifier-step';

/** Two steps in one route, so that the address never enters a URL or the browser's history. */
export function SignInScreen(): ReactNode {
  const params = useLocalSearchParams<{ method?: string }>();
  const [sent, setSent] = useState<SentCode>();
  const [isEditing, setIsEditing] = useState(false);
  if (sent && !isEditing) {
    return <CodeStep sent={sent} onResent={setSent} onBack={() => setIsEditing(true)} />;
  }
  return (
    <IdentifierStep
      firstMethod={(sent ? sent.to.phone : params.method === 'phone') ? 'phone' : 'email'}
      lastSent={sent}
      onSent={(next) => {
        setSent(next);
        setIsEditing(false);
      }}
    />
  );
}
