import { goOffline, type Tour } from './stops';

export const tour: Tour = {
  stops: [
    ['account', 'pending', '/account', 'In review'],
    ['not-found', 'visitor', '/+not-found', 'Back to the start'],
    ['base', 'host', '/base', '1 comment'],
    ['base-none', 'loner', '/base', 'Be the first to post'],
    ['base-offline', 'host', '/base', 'Last updated', goOffline],
    ['post', 'host', '/posts/:post', 'Very useful'],
    ['new-post', 'host', '/posts/new', 'Leave out crew hotels'],
    ['settings', 'host', '/settings', 'Verified crew'],
    ['safety', 'host', '/safety', 'Meeting in person'],
    ['rules', 'visitor', '/rules', 'Child safety'],
    ['privacy', 'visitor', '/privacy', 'help@example.com'],
    ['how-to-delete', 'visitor', '/delete-account', 'What stays'],
    ['about', 'host', '/about', 'Data and credits'],
  ],
};
