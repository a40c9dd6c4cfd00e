import type { Unsubscribe } from '@/lib/emitter';
import { describeFailure } from '@/lib/failure-words';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toasts';
import type { AccountServices } from '../account-services';
import { createPresenceMachine, type PresenceMachine } from './machine';
import { findPlace } from './place-finder';
import { runPresence } from './schedule';

export interface Presence extends PresenceMachine {
  start(): Unsubscribe;
}

function onShowFailed(error: unknown): void {
  const cause = error ? describeFailure(error) : t('home.visibility.overtaken');
  showToast(t('home.visibility.showFailed', { cause }), { tone: 'danger' });
}

/** The machine with the phone's location and toasts. */
export function createPresence(services: AccountServices): Presence {
  const machine = createPresenceMachine(services, { findPlace, onShowFailed });
  return { ...machine, start: () => runPresence(machine, services) };
}
