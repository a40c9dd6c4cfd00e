import { act, screen } from 'expo-router/testing-library';
import {
  aMember,
  anApplicant,
  fakeServer,
  fill,
  goOffline,
  landsOn,
  openApp,
  press,
  pressInSheet,
} from './support/app';

const switchNamed = (name) => screen.getByRole('switch', { name });

test('a switch moves at once, and moves back when its save fails', async () => {
  await openApp('/settings');
  const answer = fakeServer.delay('setVisibility');
  fakeServer.fail('setVisibility', 'internal');
  await press(/Visible by default/, 'switch');
  expect(switchNamed(/Visible by default/)).not.toBeChecked();
  await act(async () => answer());
  await screen.findByText(/Something went wrong on our side/);
  expect(switchNamed(/Visible by default/)).toBeChecked();
  expect(fakeServer.calls('setVisibility')[0].body).toEqual({ visibleByDefault: false });
});

test('an applicant’s Settings offer nothing that needs verifying', async () => {
  await openApp('/account', { me: anApplicant({ status: 'pending' }) });
  await screen.findByText('In review');
  expect(screen.getByRole('button', { name: 'Safety guide' })).toBeOnTheScreen();
  expect(screen.queryByText(/Membership|Visible by default|Staff console/)).toBeNull();
});

test('signing out offline warns a visible member, and still works', async () => {
  await openApp('/settings');
  await goOffline();
  await press(/^Sign out(?! of)/);
  await screen.findByText(/up to 90 minutes more/);
  await pressInSheet('Sign out');
  await landsOn('/welcome');
});

test('deletion needs the word, in any case, and works for a suspended account', async () => {
  fakeServer.reply('deleteAccount', { ok: true });
  await openApp('/account/delete', { me: aMember({ status: 'suspended' }) });
  await screen.findByText('Kept for others’ safety');
  await fill('Type DELETE to confirm', 'del');
  await press('Delete my account');
  expect(fakeServer.calls('deleteAccount')).toEqual([]);

  await fill('Type DELETE to confirm', ' delete ');
  await press('Delete my account');
  await screen.findByText('Your account is deleted.');
  await landsOn('/welcome');
});
