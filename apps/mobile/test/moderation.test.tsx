import { act, screen } from 'expo-router/testing-library';
import {
  aMember,
  fakeServer,
  fakeSocket,
  fill,
  idOf,
  openApp,
  pageOf,
  press,
  pressInSheet,
} from './support/app';

const me = aMember({ isStaff: true });

function aGroup(changes = {}) {
  const snapshot = changes.snapshot ?? { title: 'Cheap watches', body: 'Message me' };
  const id = changes.id ?? idOf(500);
  return {
    id,
    targetType: 'post',
    targetId: idOf(300),
    targetState: 'shown',
    snapshot,
    author: { id: idOf(2), displayName: 'Ben Ode', suspended: false },
    authorId: idOf(2),
    count: 1,
    unsafe: false,
    reports: [{ id, reason: 'spam', note: null, snapshot, createdAt: new Date().toISOString() }],
    laterReports: 0,
    ...changes,
  };
}

const queueHolds = (...groups) =>
  fakeServer.reply('listReports', { ...pageOf(groups.map(aGroup)), total: groups.length });

test.each([
  ['a post', {}, ['Dismiss', 'Hide', 'Suspend']],
  ['a person', { targetType: 'user' }, ['Dismiss', 'Suspend']],
  ['a deleted account’s post', { author: null }, ['Dismiss', 'Hide', 'Suspend']],
  ['a post of unknown authorship', { author: null, authorId: null }, ['Dismiss', 'Hide']],
  ['a deleted post', { targetState: 'deleted' }, ['Dismiss', 'Suspend']],
])('a report on %s offers only what applies', async (_, changes, expected) => {
  queueHolds(changes);
  await openApp('/staff/reports', { me });
  await screen.findByText('1 reporter');
  const offered = (name) => screen.queryByRole('button', { name });
  expect(['Dismiss', 'Hide', 'Suspend'].filter(offered)).toEqual(expected);
});

test('the queue keeps its order on screen, and offers to bring a new unsafe report to the top', async () => {
  const titles = () =>
    screen.getAllByText(/^(Cheap watches|Room 412)$/).map(({ props }) => props.children);
  queueHolds({});
  await openApp('/staff/reports', { me });
  await screen.findByText('Cheap watches');
  const unsafe = {
    id: idOf(502),
    targetId: idOf(301),
    unsafe: true,
    snapshot: { title: 'Room 412', body: '' },
  };
  queueHolds(unsafe, { id: idOf(501) });
  await act(async () => fakeSocket.emit({ type: 'queue_changed' }));
  await screen.findByText('Room 412');
  expect(titles()).toEqual(['Cheap watches', 'Room 412']);
  await press('New unsafe report: show it first');
  expect(screen.queryByText(/^New unsafe report/)).toBeNull();
});

test('a report that another moderator handled first says so and leaves the queue', async () => {
  queueHolds({});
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
