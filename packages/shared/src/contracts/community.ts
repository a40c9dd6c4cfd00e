import { z } from 'zod';
import { done, idParams, instant, line, pageOf, pageQuery, paragraphs } from './fields';
import { authorSchema } from './profile';
import type { Route } from './route';

export const postTypes = ['tip', 'question', 'trip_report'] as const;
export type PostType = (typeof postTypes)[number];

const postSchema = z.object({
  id: z.string(),
  baseIata: z.string(),
  type: z.enum(postTypes),
  title: z.string(),
  body: z.string(),
  author: authorSchema,
  commentCount: z.number(),
  createdAt: instant,
});
export type Post = z.output<typeof postSchema>;

const commentSchema = z.object({
  id: z.string(),
  postId: z.string(),
  body: z.string(),
  author: authorSchema,
  createdAt: instant,
});
export type PostComment = z.output<typeof commentSchema>;

export const postInput = z.object({
  type: z.enum(postTypes),
  title: line('postTitle'),
  body: paragraphs('postBody'),
});
export const commentInput = z.object({ body: paragraphs('comment') });

export const communityRoutes = {
  listPosts: {
    method: 'GET',
    path: '/posts',
    summary: 'Your base’s feed, newest first.',
    access: 'member',
    query: pageQuery.extend({
      type: z
        .enum([...postTypes, ''])
        .transform((type) => type || undefined)
        .optional(),
    }),
    output: pageOf(postSchema),
  },
  createPost: {
    method: 'POST',
    path: '/posts',
    summary: 'Post to your base.',
    access: 'paying',
    body: postInput,
    creates: true,
    rate: 'posts',
    output: postSchema,
  },
  getPost: {
    method: 'GET',
    path: '/posts/:id',
    summary: 'One post of your base.',
    access: 'member',
    params: idParams,
    output: postSchema,
  },
  deletePost: {
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete your own post, and its comments with it.',
    access: 'member',
    params: idParams,
    output: done,
  },
  listComments: {
    method: 'GET',
    path: '/posts/:id/comments',
    summary: 'A post’s comments, oldest first.',
    access: 'member',
    params: idParams,
    query: pageQuery,
    output: pageOf(commentSchema),
  },
  createComment: {
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post.',
    access: 'paying',
    params: idParams,
    body: commentInput,
    creates: true,
    rate: 'comments',
    output: commentSchema,
  },
  deleteComment: {
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Delete your own comment.',
    access: 'member',
    params: idParams,
    output: done,
  },
} as const satisfies Record<string, Route>;
