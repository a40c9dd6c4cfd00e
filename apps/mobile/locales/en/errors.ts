import { errors as serverErrors, problems, type ErrorCode } from '@crew-meetup/shared';

const codes = Object.fromEntries(
  Object.entries(serverErrors).map(([code, [, message]]) => [code, message]),
) as Record<ErrorCode, string>;

export const errors = {
  codes,
  problems,
  unknownOutcome: '{{cause}} We can’t tell whether this went through, and trying again is safe.',
  draft: {
    unsent: 'This is a draft that you haven’t sent.',
    unconfirmed:
      'We can’t tell whether this draft went through. Sending it again won’t make a copy.',
    discard: 'Discard',
    publishedTitle: 'Your earlier version went through',
    publishedBody: 'Others can read it as it was before these changes.',
    replace: 'Replace it',
    keepBoth: 'Keep both',
  },
  support: 'Need help? Write to',
  noMailApp: 'No mail app opened. The address is {{address}}.',
  outdated: {
    title: 'Update the app',
    body: 'This version is too old for the service. Get the latest from your app store. Your account and drafts are kept.',
  },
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
