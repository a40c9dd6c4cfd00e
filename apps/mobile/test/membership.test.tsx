import { act, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { useToasts } from '@/stores/toasts';
import { aMember, fakeServer, landsOn, openApp, passTime, press } from './support/app';

const unpaid = aMember({ entitlement: { plan: 'none', active: false, expiresAt: null } });

function recordPurchases() {
  fakeServer.reply('recordPurchase', () => {
    fakeServer.reply('getMe', aMember());
    return aMember().entitlement;
  });
}

async function openMembership() {
  await openApp('/settings', { me: unpaid });
  await press(/^Membership/);
  await landsOn('/membership');
}

test('a purchase goes back to where Membership was opened from', async () => {
  recordPurchases();
  await openMembership();
  await press(/^Annual/, 'radio');
  await press('Buy Annual · $59.99');
  await landsOn('/settings');
  await screen.findByText(/^Annual · until/);
});

test('a slow purchase doesn’t close the screen that the member has moved on to', async () => {
  recordPurchases();
  await openMembership();
  const answer = fakeServer.delay('recordPurchase');
  await press(/^Buy Monthly/);
  await press('Back');
  await act(async () => router.push('/safety'));
  await act(async () => answer());
  await screen.findByText('Your membership is active.');
  expect(screen).toHavePathname('/safety');
});

test('Restore records a purchase that never reached the server', async () => {
  await openMembership();
  fakeServer.fail('recordPurchase', 'timeout');
  await press(/^Buy Monthly/);
  await screen.findByText(/took too long/);
  fakeServer.recover();
  recordPurchases();
  await press('Restore purchases');
  await screen.findByText('Your membership is restored.');
  const [lost, restored] = fakeServer.calls('recordPurchase');
  expect(restored.body).toEqual(lost.body);
});

/** Returns how to let the app learn that it is online again. */
async function retryWhileOffline() {
  await openMembership();
  const answerProbes = fakeServer.delay('getHealth');
  fakeServer.fail('*', 'offline');
  await press(/^Buy Monthly/);
  await screen.findByText(/can’t tell whether this went through/);
  fakeServer.recover();
  recordPurchases();
  await act(async () => void useToasts.getState().toasts.at(-1).action.onPress());
  return answerProbes;
}

test('a Retry that waits to be online sends nothing once the member has left the screen', async () => {
  const answerProbes = await retryWhileOffline();
  await press('Back');
  await act(async () => answerProbes());
  await passTime();
  expect(fakeServer.calls('recordPurchase')).toHaveLength(1);
});

test('Retry straight after a dropped request sends it again, without waiting to be online', async () => {
  const answerProbes = await retryWhileOffline();
  await act(async () => answerProbes());
  await screen.findByText('Your membership is active.');
  const [lost, again] = fakeServer.calls('recordPurchase');
  expect(again.body).toEqual(lost.body);
});
