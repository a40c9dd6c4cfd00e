import { tap, type Tour } from './stops';

export const tour: Tour = {
  wide: true,
  stops: [
    ['console', 'staff', '/staff', '1 waiting'],
    ['queue', 'staff', '/staff/queue', 'Maximiliana'],
    [
      'review',
      'staff',
      '/staff/review',
      'What to check',
      (page) =>
        page
          .getByRole('img', { name: /^Badge of/ })
          .first()
          .waitFor(),
    ],
    ['reject', 'staff', '/staff/review', 'Badge expired', tap('Reject')],
    ['history', 'staff', '/staff/history', 'Revoke'],
  ],
};
