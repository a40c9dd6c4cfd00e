import type { Page, Post, PostComment, PostType } from '@crew-meetup/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { keys } from '@/lib/query-keys';
import { api } from '@/services/api';
import { queryClient } from '@/stores/query-client';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export const useFeed = (type?: PostType): PagedQuery<Page<Post>> =>
  usePagedQuery(keys.feed(type), (cursor) => api.listPosts({ query: { type, cursor } }));

export const usePost = (id: string): UseQueryResult<Post> =>
  useQuery({ queryKey: keys.post(id), queryFn: () => api.getPost({ params: { id } }) });

/** Lets a post from the feed open at once, and offline. */
export const rememberPost = (post: Post, updatedAt?: number): void =>
  void queryClient.setQueryData(keys.post(post.id), post, { updatedAt });

interface Comments extends PagedQuery<Page<PostComment>> {
  /** Of the comment sent last, or -1. It moves down as earlier pages arrive. */
  sentIndex: number;
  addSent(comment: PostComment): void;
}

/** A comment just sent is listed at once, even while earlier pages are still to come. */
export function useComments(id: string): Comments {
  const list = usePagedQuery(keys.comments(id), (cursor) =>
    api.listComments({ params: { id }, query: { cursor } }),
  );
  const [sent, setSent] = useState<PostComment[]>([]);
  const notFetchedYet = sent.filter((own) => !list.items.some((item) => item.id === own.id));
  const items = notFetchedYet.length > 0 ? [...list.items, ...notFetchedYet] : list.items;
  return {
    ...list,
    items,
    sentIndex: items.findIndex((item) => item.id === sent.at(-1)?.id),
    addSent: (comment) => setSent((earlier) => [...earlier, comment]),
  };
}
