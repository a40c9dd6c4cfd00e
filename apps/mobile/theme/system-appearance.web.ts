import type { Scheme } from './palette';

export function setSystemAppearance(choice: Scheme | 'system'): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
}
