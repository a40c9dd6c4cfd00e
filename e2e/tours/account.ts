import { tap, type, type Tour } from './stops';

export const tour: Tour = {
  stops: [
    ['welcome', 'visitor', '/welcome', 'Continue with email'],
    ['phone', 'visitor', '/sign-in?method=phone', 'United Kingdom'],
    [
      'code',
      'visitor',
      '/sign-in',
      'Enter your code',
      type('Email', 'maximiliana.featherstonehaugh@example.com'),
      tap('Send code'),
    ],
    ['setup', 'newcomer', '/profile-setup', 'Date of birth'],
    ['setup-errors', 'newcomer', '/profile-setup', 'Enter your name', tap('Continue')],
    ['airports', 'newcomer', '/profile-setup', 'GRU', tap(/^Home base/), type('Search', 'sao')],
    [
      'airlines',
      'newcomer',
      '/profile-setup',
      'EK · UAE',
      tap(/^Airline/),
      type('Search', 'Emirates Airlines'),
    ],
    ['edit-profile', 'host', '/account/profile', 'Heathrow'],
    [
      'preview',
      'host',
      '/account/profile',
      'Heathrow',
      (page) => page.getByText('All that crew see').evaluate((heading) => heading.scrollIntoView()),
    ],
    ['member', 'host', '/membership', 'spots left'],
    ['membership', 'loner', '/membership', 'spots left'],
  ],
};
