import { errors as serverErrors, problems, type ErrorCode } from '@crew-meetup/shared';

const codes = Object.fromEntries(
  Object.entries(serverErrors).map(([code, [, message]]) => [code, message]),
) as Record<ErrorCode, string>;

export const errors = {
  codes,
  problems,
  kinds: {
    offline: 'Can’t reach Crew Meetup. Check your connection and try again.',
    timeout: 'That took too long. Check your connection and try again.',
    server: codes.internal,
    unexpected: 'Something went wrong. Try again.',
  },
  waitSeconds_one: 'Too many tries. Try again in a second.',
  waitSeconds_other: 'Too many tries. Try again in {{count}} seconds.',
  waitMinutes: 'Too many tries. Try again in {{count}} minutes.',
  waitHours: 'Too many tries. Try again in {{count}} hours.',
  offline: {
    title: 'You’re offline',
    nothingSaved: 'This will load by itself once you’re connected.',
    writeRefused: 'You’re offline. Try again once you’re connected.',
    lastUpdated: 'Offline · Last updated {{when}}',
    refreshFailed: 'Couldn’t refresh · Last updated {{when}}',
  },
  gone: { title: 'This isn’t available', body: 'It may have been removed, or the link is wrong.' },
  toStart: 'Back to the start',
  crash: { title: 'Something went wrong', body: 'Your account and drafts are safe. Try again.' },
} as const;
