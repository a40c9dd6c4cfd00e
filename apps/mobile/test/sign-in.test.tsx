import { screen, waitFor } from 'expo-router/testing-library';
import {
  aMember,
  anApplicant,
  fakeDevice,
  fakeServer,
  openApp,
  passTime,
  press,
  reopenApp,
  fill,
} from './support/app';

const newcomer = anApplicant({ profile: null });

async function askForCode() {
  await openApp('/', { me: null });
  await press('Continue with email');
  await fill('Email', '  Ana@Example.com ');
  await press('Send code');
  await screen.findByText('Enter your code');
}

test('a pasted code signs in, and the token goes to the keychain', async () => {
  fakeServer.reply('finishSignIn', { token: 'fresh-token', user: newcomer });
  fakeServer.reply('getMe', newcomer);
  await askForCode();
  await fill('Code', '123 456');

  await screen.findByText('Your crew profile');
  expect(fakeServer.calls('finishSignIn').map(({ body }) => body)).toEqual([
    { email: 'ana@example.com', code: '123456' },
  ]);
  expect([...fakeDevice.keychain.values()].join()).toContain('fresh-token');
});

test('a wrong code is explained, and a new one can be sent after the wait', async () => {
  fakeServer.fail('finishSignIn', 'wrong_code');
  await askForCode();
  await fill('Code', '000000');
  await screen.findByText(/That code is wrong/);
  expect(screen.getByRole('button', { name: /Send a new code in/ })).toBeDisabled();

  await passTime(31_000);
  await press('Send a new code');
  await screen.findByText('A new code is on its way.');
  expect(fakeServer.calls('startSignIn')).toHaveLength(2);
});

test('without a text gateway, phone sign-in says so and offers email', async () => {
  fakeServer.reply('getService', {
    email: true,
    phone: false,
    supportEmail: null,
    oldestApp: null,
  });
  await openApp('/sign-in?method=phone', { me: null });
  await screen.findByText(/Sign-in by phone isn’t set up here/);
  await press('Use email instead');
  await screen.findByText('What’s your email?');
});

test('the birth date starts empty, must be real, and must be an adult’s', async () => {
  await openApp('/', { me: newcomer });
  await press('Continue');
  await screen.findByText('Enter your date of birth');

  await fill('Day', '31');
  await fill('Month', '2');
  await fill('Year', '1990');
  await screen.findByText('Enter a real date of birth');

  await fill('Day', '1');
  await fill('Year', String(new Date().getFullYear() - 17));
  await screen.findByText(/You must be 18 or older to use/);
  expect(fakeServer.calls('putProfile')).toEqual([]);
});

test('a half-filled profile survives the app being killed', async () => {
  await openApp('/', { me: newcomer });
  await fill('Name', 'Ana Silva');
  await reopenApp();
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ana Silva');
});

test.each([
  ['signed out', '/hangs/new', null, '/welcome'],
  ['without a profile', '/', newcomer, '/profile-setup'],
  ['pending', '/base', anApplicant({ status: 'pending' }), '/verification'],
  ['pending', '/safety', anApplicant({ status: 'pending' }), '/safety'],
  ['suspended', '/safety', aMember({ status: 'suspended' }), '/suspended'],
  ['suspended', '/account/delete', aMember({ status: 'suspended' }), '/account/delete'],
  ['a member', '/staff/queue', aMember(), '/'],
  ['a member', '/my-hangs', aMember(), '/my-hangs'],
  ['staff without a profile', '/staff', { ...newcomer, isStaff: true }, '/staff'],
])('someone %s who opens %s lands where they may be', async (_who, url, me, path) => {
  await openApp(url, { me });
  await waitFor(() => expect(screen).toHavePathname(path));
});
