import type { Page } from '@crew-meetup/shared';
import type { ComponentProps, ReactNode } from 'react';
import { ListScreen } from '@/components/ui/list-screen';
import { requireOnline } from '@/hooks/online';
import type { PagedQuery } from '@/hooks/paged-query';
import { LastUpdated } from './last-updated';
import { QueryState } from './query-state';

type PagedScreenProps<Item extends { id: string }> = Omit<
  ComponentProps<typeof ListScreen<Item>>,
  'data'
> & { list: PagedQuery<Page<Item>> };

/** A paged list with its loading, offline and error states. `empty` shows when it has no rows. */
export function PagedScreen<Item extends { id: string }>({
  list: { query, items, loadMore },
  empty,
  ...rest
}: PagedScreenProps<Item>): ReactNode {
  return (
    <ListScreen
      data={items}
      keyExtractor={({ id }) => id}
      banner={<LastUpdated query={query} />}
      empty={<QueryState query={query}>{empty}</QueryState>}
      onEndReached={loadMore}
      loadingMore={query.isFetchingNextPage}
      // Offline the fetch waits for a connection, and the spinner shouldn't.
      onRefresh={() => requireOnline() && query.refetch()}
      {...rest}
    />
  );
}
