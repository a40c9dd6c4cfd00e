import { screen, within } from 'expo-router/testing-library';
import { Modal, Platform } from 'react-native';
import {
  aMember,
  aPerson,
  aPost,
  fakeServer,
  fill,
  goOffline,
  goOnline,
  idOf,
  landsOn,
  openApp,
  pageOf,
  press,
  pressInSheet,
  reopenApp,
} from './support/app';

const post = aPost();
const aComment = (changes = {}) => ({
  id: idOf(400),
  postId: post.id,
  body: 'Thanks!',
  author: { id: idOf(3), firstName: 'Chloé' },
  createdAt: post.createdAt,
  ...changes,
});

beforeEach(() => {
  fakeServer.reply('listPosts', ({ query }) => pageOf(query.type === 'question' ? [] : [post]));
  fakeServer.reply('getPost', post);
});

test('the feed filters by type, and the composer starts on the filtered type', async () => {
  await openApp('/base');
  await screen.findByText(post.title);
  await press('Questions', 'radio');
  await screen.findByText('No questions yet');
  await press('Write a post');
  expect(await screen.findByRole('radio', { name: 'Question' })).toBeChecked();
});

test('a feed that fails to load offers Retry', async () => {
  fakeServer.fail('listPosts', 'internal');
  await openApp('/base');
  await screen.findByText('This didn’t load');
  fakeServer.recover();
  await press('Retry');
  await screen.findByText(post.title);
});

test('offline, the saved feed and its posts open, and New Post says why it can’t', async () => {
  await openApp('/base');
  await screen.findByText(post.title);
  fakeServer.fail('*', 'offline');
  await reopenApp('/base');
  await screen.findByText(/Last updated/);
  await press('New Post');
  await screen.findByText('You’re offline. Try again once you’re connected.');
  expect(screen).toHavePathname('/base');

  await press(new RegExp(post.title));
  await landsOn(`/posts/${post.id}`);
  await screen.findByRole('heading', { name: post.title });
});

test('New Post leads to Membership once the saved membership has run out', async () => {
  const entitlement = { plan: 'monthly', active: true, expiresAt: '2020-01-01T00:00:00.000Z' };
  await openApp('/base', { me: aMember({ entitlement }) });
  await press('New Post');
  await landsOn('/membership');
  await screen.findByText(/Your membership ended on/);
});

test('a post is checked, survives a killed app and a lost reply, and is sent once', async () => {
  await openApp('/posts/new');
  await press('Post');
  await screen.findByText('Give it a title');
  await fill('Title', '  Quiet room in T5 ');
  await fill('Text', post.body);
  await reopenApp('/posts/new');
  expect(await screen.findByLabelText('Text')).toHaveDisplayValue(post.body);

  fakeServer.fail('createPost', 'timeout');
  await press('Post');
  fakeServer.recover();
  fakeServer.reply('createPost', post);
  await press('Retry');
  await landsOn(`/posts/${post.id}`);
  const [first, second] = fakeServer.calls('createPost');
  expect(second.body).toEqual({ type: 'tip', title: post.title, body: post.body });
  expect(second.headers['idempotency-key']).toBe(first.headers['idempotency-key']);

  await reopenApp('/posts/new');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('a comment is kept while offline, and shows once sent though its page isn’t loaded', async () => {
  fakeServer.reply('listComments', pageOf([aComment()]));
  fakeServer.reply('createComment', ({ body }) => aComment({ id: idOf(401), ...body }));
  await openApp(`/posts/${post.id}`);
  await fill('Add a comment', 'Is it open at night?');
  await goOffline();
  await press('Send comment');
  expect(fakeServer.calls('createComment')).toEqual([]);

  await goOnline();
  await press('Send comment');
  await screen.findByText('Is it open at night?');
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
});

test('a report needs a reason, and names its target', async () => {
  fakeServer.reply('listComments', pageOf([aComment()]));
  fakeServer.reply('createReport', { id: idOf(500) });
  await openApp(`/posts/${post.id}`);
  await press('Report comment by Chloé');
  await press('Send report');
  await screen.findByText('Choose a reason');
  await press('Feels unsafe', 'radio');
  await screen.findByText(/call the local emergency number/);
  await press('Send report');
  await screen.findByText(/^Report sent/);
  expect(fakeServer.calls('createReport').map(({ body }) => body)).toEqual([
    { targetType: 'comment', targetId: idOf(400), reason: 'unsafe', note: '' },
  ]);
});

test('a mini profile is asked for through its context, and has no way to message', async () => {
  fakeServer.reply('getPerson', aPerson());
  await openApp(`/posts/${post.id}`);
  await press(/^Ben/);
  await screen.findByText('Lufthansa');
  expect(fakeServer.calls('getPerson')[0].query).toEqual({ via: 'post', viaId: post.id });
  const sheet = within(screen.getByLabelText('Crew profile'));
  expect(sheet.getAllByRole('button')).toEqual(
    ['Close', 'Report', 'Block'].map((name) => sheet.getByRole('button', { name })),
  );
});

test('someone who went out of sight can still be blocked, which closes their post', async () => {
  fakeServer.fail('getPerson', 'not_found');
  fakeServer.reply('block', { ok: true });
  await openApp('/base');
  await press(new RegExp(post.title));
  await press(/^Ben/);
  await screen.findByText(/no longer shown here/);
  await press('Block');
  // iOS can't close two stacked modals at once.
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  fakeServer.reply('listPosts', pageOf([]));
  await pressInSheet('Block');
  await screen.findByText('Be the first to post for your base');
  expect(fakeServer.calls('block')[0].params).toEqual({ userId: idOf(2) });
});
