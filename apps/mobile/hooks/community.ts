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
import { failureCode } from '@/lib/failure';
import { t } from '@/lib/i18n';
import { editPages, forgetPosts, isMissingFrom, seedFilter } from '@/lib/post-cache';
import { keys } from '@/lib/query-keys';
import { showToast } from '@/stores/toasts';
import type { AccountServices } from '@/sync/account-services';
import { useAccount } from './account';
import { useFormWrite, type FormWrite } from './form-write';
import { requireMembership } from './membership';
import { requireOnline } from './online';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { useRefreshOnFocus } from './refresh';
import { useWrite, type Write } from './write';

export function useFeed(): {
  feed: PagedQuery<Page<Post>>;
  type?: PostType;
  setType(type?: PostType): void;
} {
  const { api, queryClient } = useAccount();
  const [type, setType] = useState<PostType>();
  const feed = usePagedQuery(keys.feed(type), async (cursor) => {
    const page = await api.listPosts({ query: { type, cursor } });
    forgetPosts(queryClient, (post) => isMissingFrom(page, { type, cursor }, post));
    return page;
  });
  useRefreshOnFocus(keys.feeds);
  return {
    feed,
    type,
    setType(next) {
      if (next) seedFilter(queryClient, next);
      setType(next);
    },
  };
}

export function usePost(id: string): UseQueryResult<Post> {
  const { api, queryClient } = useAccount();
  return useQuery({
    queryKey: keys.post(id),
    queryFn: () =>
      api.getPost({ params: { id } }).catch((error: unknown) => {
        if (failureCode(error) === 'not_found') forgetPosts(queryClient, (post) => post.id === id);
        throw error;
      }),
  });
}

/** Lets a post from the feed open at once, and offline. */
export function useRememberPost(): (post: Post, updatedAt?: number) => void {
  const { queryClient } = useAccount();
  return (post, updatedAt) =>
    void queryClient.setQueryData(keys.post(post.id), post, { updatedAt });
}

export function useComments(id: string): PagedQuery<Page<PostComment>> {
  const { api } = useAccount();
  const list = usePagedQuery(keys.comments(id), (cursor) =>
    api.listComments({ params: { id }, query: { cursor } }),
  );
  // One that was just sent is in the cache before the pages that precede it.
  return {
    ...list,
    items: [...list.items].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
  };
}

export type Writing = Post | PostComment;

async function deleteWriting(
  { api, queryClient }: AccountServices,
  writing: Writing,
): Promise<undefined> {
  const { id } = writing;
  await ('postId' in writing ? api.deleteComment : api.deletePost)({ params: { id } }).catch(
    (error: unknown) => {
      // An earlier try deleted it, and its reply was lost.
      if (failureCode(error) !== 'not_found') throw error;
    },
  );
  if ('postId' in writing) {
    editPages<PostComment>(queryClient, keys.comments(writing.postId), (comments) =>
      comments.filter((comment) => comment.id !== id),
    );
  } else {
    forgetPosts(queryClient, (post) => post.id === id);
  }
}

export function useDeleteWriting(writing: Writing, onDone: () => void): Write<void, undefined> {
  const account = useAccount();
  return useWrite(() => deleteWriting(account, writing), {
    refresh: [keys.post('postId' in writing ? writing.postId : writing.id)],
    onSuccess: () => showToast(t('community.deletion.done')),
    onDone,
  });
}

export function usePostForm(type: PostType): FormWrite<z.output<typeof postInput>> {
  const account = useAccount();
  const rememberPost = useRememberPost();
  return useFormWrite({
    draftName: 'post',
    resolver: zodResolver(postInput),
    defaultValues: { type, title: '', body: '' },
    shouldSend: () => requireOnline() && requireMembership(),
    send: (body, idempotencyKey) => account.api.createPost({ body, idempotencyKey }),
    earlierVersion: {
      differs: (post, { type, title, body }) =>
        post.type !== type || post.title !== title || post.body !== body,
      replace: (post) => deleteWriting(account, post),
    },
    onSuccess(post) {
      rememberPost(post);
      showToast(t('community.composer.published'), { tone: 'good' });
    },
    onDone: ({ id }) => router.replace(`/posts/${id}`),
  });
}

export function useCommentForm(id: string, onDone: () => void): FormWrite<{ body: string }> {
  const account = useAccount();
  const write: FormWrite<{ body: string }> = useFormWrite({
    draftName: `reply/${id}`,
    resolver: zodResolver(commentInput),
    defaultValues: { body: '' },
    shouldSend: () => requireOnline() && requireMembership(),
    send: (body, idempotencyKey) =>
      account.api.createComment({ params: { id }, body, idempotencyKey }),
    earlierVersion: {
      differs: (comment, { body }) => comment.body !== body,
      replace: (comment) => deleteWriting(account, comment),
    },
    refresh: [keys.post(id)],
    onSuccess(comment) {
      write.draft.discard();
      editPages<PostComment>(account.queryClient, keys.comments(id), (comments, isLastPage) =>
        isLastPage && !comments.some((other) => other.id === comment.id)
          ? [...comments, comment]
          : comments,
      );
    },
    onDone,
  });
  return write;
}
