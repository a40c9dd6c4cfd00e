import {
  hangCardSchema,
  type Hang,
  type HangCard,
  type Home,
  type Page,
} from '@crew-meetup/shared';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { keys } from '@/lib/query-keys';

type Pages = InfiniteData<Page<HangCard>>;

/** Everything that shows a hang, for a write to fetch again. */
export const HANG_VIEWS = [keys.airport, keys.hangs, keys.allMyHangs];

/** Shows a write's answer at once, on the detail and on Home's card. */
export async function cacheHang(queryClient: QueryClient, hang: Hang): Promise<void> {
  const [detail, home, more] = [
    keys.hang(hang.id),
    keys.home(hang.airportIata),
    keys.moreHangs(hang.airportIata),
  ];
  // An answer on its way may predate the write.
  await Promise.all(
    [detail, home, more].map((queryKey) => queryClient.cancelQueries({ queryKey })),
  );
  const card = hangCardSchema.parse(hang);
  const swap = (cards: HangCard[]): HangCard[] =>
    cards.map((other) => (other.id === card.id ? card : other));
  queryClient.setQueryData(detail, hang);
  queryClient.setQueryData<Home>(home, (data) => data && { ...data, hangs: swap(data.hangs) });
  queryClient.setQueryData<Pages>(
    more,
    (data) =>
      data && { ...data, pages: data.pages.map((page) => ({ ...page, items: swap(page.items) })) },
  );
}

/** The hang as a list last showed it, so that its detail opens at once, and offline. */
export function listedHang(
  queryClient: QueryClient,
  id: string,
  airport: string | null,
): HangCard | undefined {
  const paged = [keys.myHangs('upcoming'), keys.myHangs('past'), keys.moreHangs(airport)].flatMap(
    (key) => queryClient.getQueryData<Pages>(key)?.pages.flatMap((page) => page.items) ?? [],
  );
  const onHome = queryClient.getQueryData<Home>(keys.home(airport))?.hangs ?? [];
  return [...onHome, ...paged].find((hang) => hang.id === id);
}
