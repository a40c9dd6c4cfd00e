import type { HangCard } from '@crew-meetup/shared';
import { deepFreeze, isEqual } from 'es-toolkit';
import type { HangRecord } from '../hangs/records';

const cardsByHang = new WeakMap<HangRecord, HangCard[]>();

/** Compares every field, so a new one can't give a viewer another's value. */
function isSameCard(card: HangCard, other: HangCard): boolean {
  let name: keyof HangCard;
  for (name in card) {
    const value = card[name];
    if (value !== other[name] && !(typeof value === 'object' && isEqual(value, other[name]))) {
      return false;
    }
  }
  return true;
}

/** One frozen copy for all whose card is equal, so it is serialised once and compared by identity. */
export function sharedCard(hang: HangRecord, card: HangCard): HangCard {
  const cards = cardsByHang.get(hang) ?? [];
  const equal = cards.find((other) => isSameCard(card, other));
  if (!equal) cardsByHang.set(hang, [...cards, deepFreeze(card)]);
  return equal ?? card;
}
