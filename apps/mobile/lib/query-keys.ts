import type { PostType } from '@crew-meetup/shared';

/** Every cached resource. A key that isn't a function also covers the keys that start with it. */
export const keys = {
  service: ['service'],
  me: ['me'],
  notices: ['notices'],
  plans: ['plans'],
  blocks: ['blocks'],

  /** All that only a verified member may see. */
  content: ['content'],
  airport: ['content', 'airport'],
  homes: ['content', 'airport', 'home'],
  home: (airport: string | null) => ['content', 'airport', 'home', airport] as const,
  hangs: ['content', 'hang'],
  hang: (id: string) => ['content', 'hang', id] as const,
  messages: (hangId: string) => ['content', 'messages', hangId] as const,
  allMyHangs: ['content', 'myHangs'],
  myHangs: (when: 'upcoming' | 'waiting' | 'past') => ['content', 'myHangs', when] as const,
  feeds: ['content', 'feed'],
  feed: (type?: PostType) => ['content', 'feed', type ?? 'all'] as const,
  posts: ['content', 'post'],
  post: (id: string) => ['content', 'post', id] as const,
  allComments: ['content', 'comments'],
  comments: (postId: string) => ['content', 'comments', postId] as const,

  staff: ['staff'],
  reports: ['staff', 'reports'],
  suspensions: ['staff', 'suspensions'],
  founding: ['staff', 'founding'],
} as const;

/** What live updates fetch again after a time without a connection, so that it is fetched once. */
export const LIVE_KEYS = [keys.notices, keys.plans, keys.blocks, keys.content, keys.staff];
