import { screen } from 'expo-router/testing-library';
import {
  aMember,
  fakeServer,
  fill,
  idOf,
  openApp,
  pageOf,
  press,
  pressInSheet,
} from './support/app';

const me = aMember({ isStaff: true });

function queueHolds(changes = {}) {
  const group = {
    id: idOf(500),
    targetType: 'post',
    targetId: idOf(300),
    snapshot: { title: 'Cheap watches', body: 'Message me' },
    author: { id: idOf(2), displayName: 'Ben Ode', suspended: false },
    count: 1,
    reports: [{ reason: 'spam', note: null, createdAt: new Date().toISOString() }],
    ...changes,
  };
  fakeServer.reply('listReports', { ...pageOf([group]), total: 1 });
}

test.each([
  ['a post', {}, ['Dismiss', 'Hide', 'Suspend']],
  ['a person', { targetType: 'user' }, ['Dismiss', 'Suspend']],
  ['a former member’s post', { author: null, snapshot: null }, ['Dismiss', 'Hide']],
  ['your own post', { author: { id: me.id, displayName: 'Ana', suspended: false } }, []],
])('a report on %s offers only what applies', async (_, changes, expected) => {
  queueHolds(changes);
  await openApp('/staff/reports', { me });
  await screen.findByText('1 report');
  const offered = (name) => screen.queryByRole('button', { name });
  expect(['Dismiss', 'Hide', 'Suspend'].filter(offered)).toEqual(expected);
});

test('a report that another moderator handled first says so and leaves the queue', async () => {
  queueHolds();
  await openApp('/staff/reports', { me });
  await press('Hide');
  fakeServer.fail('resolveReport', 'already_resolved');
  fakeServer.reply('listReports', { ...pageOf([]), total: 0 });
  await pressInSheet('Hide');
  await screen.findByText('This report has already been handled.');
  await screen.findByText('No open reports');
});

test('the Founding cap takes numbers as people write them, and refuses the rest', async () => {
  const founding = { cap: 500, sold: 2, foundingLeft: 498 };
  fakeServer.reply('getFounding', founding);
  fakeServer.reply('setFoundingCap', founding);
  await openApp('/staff/founding', { me });
  for (const typed of ['', '1.5', '-1', 'ten', '1000001']) {
    await fill('Cap', typed);
    await press('Save');
    await screen.findByText('Enter a whole number from 0 to 1,000,000');
  }
  for (const typed of ['0', ' 1,500 ', '1 500', '１５００']) {
    await fill('Cap', typed);
    await press('Save');
  }
  const caps = fakeServer.calls('setFoundingCap').map(({ body }) => body.cap);
  expect(caps).toEqual([0, 1500, 1500, 1500]);
});
