import { tap, type Tour } from './stops';

const badge = (page) => page.getByRole('img', { name: /^Badge of/ }).first();

export const tour: Tour = {
  wide: true,
  async prepare({ people: { staff, host }, ids, accounts }) {
    const { verificationId: id } = await accounts.applicant({ displayName: 'ИВАНОВ, Сергей' });
    await staff.api.skipSubmission({ params: { id }, body: { note: 'Can anyone read Cyrillic?' } });
    await staff.api.putAirlineNote({
      params: { airlineCode: 'BAW' },
      body: { note: 'Navy band on top, with the expiry under the role.' },
    });
    const plain = await accounts.applicant({ displayName: 'Aiko Mori', airlineCode: 'JAL' });
    Object.assign(ids, { warned: id, plain: plain.verificationId, member: host.id });
  },
  stops: [
    ['console', 'staff', '/staff', '3 waiting'],
    ['queue', 'staff', '/staff/queue', 'Maximiliana'],
    ['review', 'staff', '/staff/review', 'What to check', (page) => badge(page).waitFor()],
    ['warnings', 'staff', '/staff/review?id=:warned', 'Cyrillic', (page) => badge(page).waitFor()],
    ['reject', 'staff', '/staff/review', 'Badge expired', tap('Reject')],
    [
      'expiry',
      'staff',
      '/staff/review?id=:plain',
      'Badge expires',
      tap('Enter the badge’s expiry'),
    ],
    ['history', 'staff', '/staff/history', 'with a note'],
    ['record', 'staff', '/staff/members/:member', 'Revoke'],
  ],
};
