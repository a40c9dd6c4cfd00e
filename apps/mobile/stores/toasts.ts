import { create } from 'zustand';
import { playHaptic } from '@/services/haptics';

export interface ToastOptions {
  tone?: 'neutral' | 'good' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
}

export interface ToastMessage extends ToastOptions {
  id: number;
  message: string;
}

const MOST_AT_ONCE = 3;
let lastId = 0;

export const useToasts = create<{ toasts: ToastMessage[] }>(() => ({ toasts: [] }));

/** Shows a message at the bottom of the screen. Saying the same again replaces it. Returns its id. */
export function showToast(message: string, options: ToastOptions = {}): number {
  if (options.tone && options.tone !== 'neutral') playHaptic(options.tone);
  useToasts.setState(({ toasts }) => ({
    toasts: [
      ...toasts.filter((toast) => toast.message !== message),
      { ...options, id: ++lastId, message },
    ].slice(-MOST_AT_ONCE),
  }));
  return lastId;
}

export function dismissToast(id: number): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}

export function clearToasts(): void {
  useToasts.setState({ toasts: [] });
}
