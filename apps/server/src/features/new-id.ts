import { randomUUID } from 'node:crypto';
import type { Keys } from '../adapters/keys';

/**
 * With a key, the id follows from the caller, the action and that key. A repeated request then
 * meets its own row's primary key, on any process and at any later time.
 */
export function newIdFor(keys: Keys, userId: string, action: string, key?: string): string {
  if (!key) return randomUUID();
  return keys
    .hash('request', `${userId} ${action} ${key}`)
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
