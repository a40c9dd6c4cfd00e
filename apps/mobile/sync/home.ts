import { limits, type Home, type Page } from '@crew-meetup/shared';
import type { QueryObserverOptions } from '@tanstack/react-query';
import { Failure } from '@/lib/failure';
import { keys } from '@/lib/query-keys';
import type { CachedHome } from '@/lib/saved-queries';
import type { AccountServices } from './account-services';

// One cache entry holds Home with every page that the member has scrolled to.

export type HomeList = 'crew' | 'hangs';

const LISTS = {
  crew: { route: 'listCrew', pageSize: limits.page.size },
  hangs: { route: 'listAirportHangs', pageSize: limits.page.homeHangs },
} as const;

export const pagesIn = (home: Home | undefined, list: HomeList): number =>
  Math.ceil((home?.[list].length || 1) / LISTS[list].pageSize);

export const nextCursorOf = (home: Home, list: HomeList): string | null =>
  pagesIn(home, list) < limits.socket.followedPages ? home[`${list}Cursor`] : null;

const fetchPage = (
  { api }: AccountServices,
  { airport }: Home,
  list: HomeList,
  cursor: string,
): Promise<Page<{ id: string }>> =>
  api[LISTS[list].route]({ airport: airport.iata, query: { cursor } });

function withPage(home: Home, list: HomeList, page: Page<{ id: string }>): Home {
  // An item that moved between two pages is listed once.
  const items = new Map([...home[list], ...page.items].map((item) => [item.id, item]));
  return { ...home, [list]: [...items.values()], [`${list}Cursor`]: page.nextCursor };
}

async function fetchHome(services: AccountServices, airport: string | null): Promise<CachedHome> {
  let home = await services.api.getHome({ airport });
  // The server still has a visible member at their last airport.
  if (home.airport.iata !== airport) {
    throw new Failure('refused', { code: 'not_at_airport', message: '' });
  }
  const shown = services.queryClient.getQueryData<Home>(keys.home(airport));
  for (const list of ['crew', 'hangs'] as const) {
    for (let page = 1; page < pagesIn(shown, list); page++) {
      const cursor = nextCursorOf(home, list);
      if (cursor) home = withPage(home, list, await fetchPage(services, home, list, cursor));
    }
  }
  return home;
}

export const homeQuery = (
  services: AccountServices,
  airport: string | null,
): QueryObserverOptions<CachedHome> => ({
  queryKey: keys.home(airport),
  queryFn: () => fetchHome(services, airport),
  // The socket sends only what has changed since, as soon as Home is shown again.
  staleTime: () => (services.socket.isOpen() ? Infinity : 0),
});

export async function addNextPage(
  services: AccountServices,
  home: Home,
  list: HomeList,
): Promise<void> {
  const cursor = nextCursorOf(home, list);
  if (!cursor) return;
  const page = await fetchPage(services, home, list, cursor);
  services.queryClient.setQueryData<Home>(
    keys.home(home.airport.iata),
    (latest) => latest && withPage(latest, list, page),
  );
}

/** So that pages which no screen shows cost nothing. The socket then gives the new cursor. */
export function dropFurtherCrew({ queryClient, socket }: AccountServices, airport: string): void {
  queryClient.setQueryData<Home>(keys.home(airport), (home) =>
    home && pagesIn(home, 'crew') > 1 && socket.isOpen()
      ? { ...home, crew: home.crew.slice(0, LISTS.crew.pageSize), crewCursor: null }
      : undefined,
  );
}
