// Apart from session.ts, so that the guards and Welcome don't wait for the API client.
import type { Me } from '@crew-meetup/shared';
import { create } from 'zustand';
import { credentials } from '@/services/credentials';

interface SessionState {
  /** `unreachable`: there is a token, but no saved account and no answer yet. */
  phase: 'starting' | 'resuming' | 'unreachable' | 'signedOut' | 'signedIn';
  me: Me | null;
}

export const useSessionStore = create<SessionState>(() => ({ phase: 'starting', me: null }));

export const currentMe = (): Me | null => useSessionStore.getState().me;

export async function lookForSession(): Promise<void> {
  // The root layout mounts again after a crash.
  if (useSessionStore.getState().phase !== 'starting') return;
  useSessionStore.setState({ phase: (await credentials.restore()) ? 'resuming' : 'signedOut' });
}
