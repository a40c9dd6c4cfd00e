import { takePhotos } from '../support/camera';
import { tap, type Tour } from './stops';

export const tour: Tour = {
  stops: [
    ['guide', 'unverified', '/verification', 'Take selfie'],
    ['photos', 'unverified', '/verification', 'Submit for review', takePhotos],
    ['pending', 'pending', '/verification', 'Pending review'],
    ['rejected', 'rejected', '/verification', 'Badge unreadable'],
    [
      'reverify',
      'host',
      '/account/profile',
      'Take selfie',
      (page) => page.getByText('Nonbinary').click(),
      tap('Save'),
      tap('Take new photos'),
    ],
  ],
};
