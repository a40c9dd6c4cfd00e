import type { ServerFrame } from '@crew-meetup/shared';
import { isEqual } from 'es-toolkit';
import type { HangRecord } from '../features/hangs/records';
import { detailFor } from '../features/hangs/views';
import type { AirportView, ViewedList } from '../features/home/airport-view';
import type { Subscription } from './connection';

function* shownIn<Item>(viewed: ViewedList<Item, object> | undefined): Generator<object> {
  for (const { item } of viewed?.list.sorted ?? []) {
    const shown = viewed?.show(item);
    if (shown) yield shown;
  }
}

function differ<Item>(...[before, after]: (ViewedList<Item, object> | undefined)[]): boolean {
  const earlier = shownIn(before);
  for (const item of shownIn(after)) {
    const { value } = earlier.next();
    if (value !== item && JSON.stringify(value) !== JSON.stringify(item)) return true;
  }
  return !earlier.next().done;
}

/** With their details, since `hangs_changed` also has an open hang fetched again. */
const hangsIn = (view: AirportView | null): ViewedList<HangRecord, object> | undefined =>
  view ? { list: view.hangs.list, show: (hang) => detailFor(hang, view.hangViewer) } : undefined;

function hintsBetween(before: AirportView | null, after: AirportView | null): ServerFrame[] {
  const isSameCrew =
    before?.crew.list === after?.crew.list &&
    isEqual(before?.hangViewer.viewer, after?.hangViewer.viewer);
  const isSameAirport = isSameCrew && before?.hangs.list === after?.hangs.list;
  const hints: ServerFrame[] = [];
  if (before?.iata !== after?.iata || (!isSameCrew && differ(before?.crew, after?.crew))) {
    hints.push({ type: 'presence_changed' });
  }
  if (!isSameAirport && differ(hangsIn(before), hangsIn(after))) {
    hints.push({ type: 'hangs_changed' });
  }
  return hints;
}

/** What a socket gets until it follows or unfollows Home: word that its own lists have changed. */
export function refetchHints(): Subscription {
  let last: AirportView | null | undefined;
  return async (_, airport) => {
    const hints = last === undefined ? [] : hintsBetween(last, airport);
    last = airport;
    return hints;
  };
}
