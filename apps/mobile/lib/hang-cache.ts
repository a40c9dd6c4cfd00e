import {
  hangCardSchema,
  type Hang,
  type HangCard,
  type Home,
  type MyHang,
  type Page,
} from '@crew-meetup/shared';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { keys } from '@/lib/query-keys';

type MyHangPages = InfiniteData<Page<MyHang>>;

/** Everything that shows a hang, for a write to fetch again. */
export const HANG_VIEWS = [keys.airport, keys.hangs, keys.allMyHangs];

const withChange = <Card extends HangCard>(
  cards: Card[],
  id: string,
  change: Partial<Card>,
): Card[] => cards.map((card) => (card.id === id ? { ...card, ...change } : card));

function changeInMyHangs(queryClient: QueryClient, id: string, change: Partial<MyHang>): void {
  queryClient.setQueriesData<MyHangPages>(
    { queryKey: keys.allMyHangs },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: withChange(page.items, id, change) })),
      },
  );
}

/** Shows a write's answer at once, on the detail and on every card. */
export async function cacheHang(queryClient: QueryClient, hang: Hang): Promise<void> {
  const [detail, home] = [keys.hang(hang.id), keys.home(hang.airportIata)];
  // An answer on its way may predate the write.
  await Promise.all(
    [detail, home, keys.allMyHangs].map((queryKey) => queryClient.cancelQueries({ queryKey })),
  );
  const card = hangCardSchema.parse(hang);
  queryClient.setQueryData(detail, hang);
  queryClient.setQueryData<Home>(
    home,
    (data) => data && { ...data, hangs: withChange(data.hangs, card.id, card) },
  );
  changeInMyHangs(queryClient, card.id, card);
}

export function cacheUnread(queryClient: QueryClient, id: string, unread: number): void {
  queryClient.setQueryData<Hang>(keys.hang(id), (hang) => hang && { ...hang, unread });
  changeInMyHangs(queryClient, id, { unread });
}

/** The hang as a list last showed it, so that its detail opens at once, and offline. */
export function listedHang(
  queryClient: QueryClient,
  id: string,
  airport: string | null,
): HangCard | undefined {
  const own = queryClient
    .getQueriesData<MyHangPages>({ queryKey: keys.allMyHangs })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []);
  const onHome = queryClient.getQueryData<Home>(keys.home(airport))?.hangs ?? [];
  return [...own, ...onHome].find((hang) => hang.id === id);
}
