import type { Page, Post, PostType } from '@crew-meetup/shared';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { keys } from './query-keys';

type Pages<Item> = InfiniteData<Page<Item>>;

/** Rewrites the cached lists under a key, each keeping the time at which it was fetched. */
export function editPages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  edit: (items: Item[], isLastPage: boolean) => Item[],
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    queryClient.setQueryData<Pages<Item>>(
      query.queryKey,
      (list) =>
        list && {
          ...list,
          pages: list.pages.map((page) => ({
            ...page,
            items: edit(page.items, page === list.pages.at(-1)),
          })),
        },
      { updatedAt: query.state.dataUpdatedAt },
    );
  }
}

/** Takes posts out of the feed under every filter, with what is kept of their own screens. */
export function forgetPosts(queryClient: QueryClient, isGone: (post: Post) => boolean): void {
  editPages<Post>(queryClient, keys.feeds, (posts) => {
    for (const { id } of posts.filter(isGone)) {
      queryClient.removeQueries({ queryKey: keys.post(id), type: 'inactive' });
      queryClient.removeQueries({ queryKey: keys.comments(id), type: 'inactive' });
    }
    return posts.filter((post) => !isGone(post));
  });
}

/** Whether a page of the feed would have held this post, had it not been hidden or deleted. */
export function isMissingFrom(
  { items, nextCursor }: Page<Post>,
  { type, cursor }: { type?: PostType; cursor?: string },
  post: Post,
): boolean {
  const isAfterStart = cursor === undefined || post.createdAt < (items[0]?.createdAt ?? '');
  const isBeforeEnd = nextCursor === null || post.createdAt > (items.at(-1)?.createdAt ?? '');
  return (
    (type ?? post.type) === post.type &&
    isAfterStart &&
    isBeforeEnd &&
    !items.some(({ id }) => id === post.id)
  );
}

/** Starts a filter that has never loaded with the posts already read, so that it works offline. */
export function seedFilter(queryClient: QueryClient, type: PostType): void {
  const all = queryClient.getQueryState<Pages<Post>>(keys.feed());
  const items = all?.data?.pages.flatMap((page) => page.items).filter((post) => post.type === type);
  if (!items?.length || queryClient.getQueryData(keys.feed(type))) return;
  queryClient.setQueryData(
    keys.feed(type),
    { pages: [{ items, nextCursor: null }], pageParams: [null] },
    { updatedAt: all?.dataUpdatedAt },
  );
}
