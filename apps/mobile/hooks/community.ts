import {
  commentInput,
  postInput,
  type Page,
  type Post,
  type PostComment,
  type PostType,
} from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import type { z } from 'zod';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import { showToast } from '@/stores/toasts';
import { useAccount } from './account';
import { useFormWrite, type FormWrite } from './form-write';
import { requireMembership } from './membership';
import { requireOnline } from './online';
import { usePagedQuery, type PagedQuery } from './paged-query';

export function useFeed(type?: PostType): PagedQuery<Page<Post>> {
  const { api } = useAccount();
  return usePagedQuery(keys.feed(type), (cursor) => api.listPosts({ query: { type, cursor } }));
}

export function usePost(id: string): UseQueryResult<Post> {
  const { api } = useAccount();
  return useQuery({ queryKey: keys.post(id), queryFn: () => api.getPost({ params: { id } }) });
}

/** Lets a post from the feed open at once, and offline. */
export function useRememberPost(): (post: Post, updatedAt?: number) => void {
  const { queryClient } = useAccount();
  return (post, updatedAt) =>
    void queryClient.setQueryData(keys.post(post.id), post, { updatedAt });
}

interface Comments extends PagedQuery<Page<PostComment>> {
  /** Of the comment sent last, or -1. It moves down as earlier pages arrive. */
  sentIndex: number;
  addSent(comment: PostComment): void;
}

/** A comment just sent is listed at once, even while earlier pages are still to come. */
export function useComments(id: string): Comments {
  const { api } = useAccount();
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

export function usePostForm(type: PostType): FormWrite<z.output<typeof postInput>> {
  const { api } = useAccount();
  const rememberPost = useRememberPost();
  return useFormWrite({
    draftName: 'post',
    resolver: zodResolver(postInput),
    defaultValues: { type, title: '', body: '' },
    shouldSend: () => requireOnline() && requireMembership(),
    send: (body, idempotencyKey) => api.createPost({ body, idempotencyKey }),
    onSuccess(post) {
      rememberPost(post);
      showToast(t('community.composer.published'), { tone: 'good' });
    },
    onDone: ({ id }) => router.replace(`/posts/${id}`),
  });
}

export function useCommentForm(
  id: string,
  onSent: (comment: PostComment) => void,
): FormWrite<{ body: string }> {
  const { api } = useAccount();
  const write: FormWrite<{ body: string }> = useFormWrite({
    draftName: `reply/${id}`,
    resolver: zodResolver(commentInput),
    defaultValues: { body: '' },
    shouldSend: () => requireOnline() && requireMembership(),
    send: (body, idempotencyKey) => api.createComment({ params: { id }, body, idempotencyKey }),
    refresh: [keys.comments(id), keys.post(id)],
    onSuccess(comment) {
      write.draft.discard();
      onSent(comment);
    },
  });
  return write;
}
