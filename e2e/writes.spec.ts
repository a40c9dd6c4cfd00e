import { aTip, button, expect, test } from './support';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const bodiesOf = ({ items }) => items.map(({ body }) => body);

/** The next POST to this path fails: before it reaches the server, or on its way back. */
function failOnce(page, path, { arrives }) {
  let hasFailed = false;
  return page.route(`**${path}`, async (route) => {
    if (hasFailed || route.request().method() !== 'POST') return route.fallback();
    hasFailed = true;
    if (arrives) await route.fetch();
    await route.fulfill({ status: 502, json: {} });
  });
}

for (const arrives of [false, true]) {
  test(`Retry sends the text on screen, once, after a try that ${arrives ? 'lost its reply' : 'never arrived'}`, async ({
    open,
    accounts,
  }) => {
    const ana = await accounts.member();
    const page = await open(ana, { path: '/posts/new' });
    await field(page, 'Title').fill('Osaka');
    await field(page, 'Text').fill('Ramen beside the Hilton');
    await failOnce(page, '/posts', { arrives });
    await button(page, 'Post').click();
    await expect(page.getByText(/can’t tell whether this went through/)).toBeVisible();
    await field(page, 'Text').fill('Ramen');
    await button(page, 'Retry').click();
    await expect(page.getByRole('heading', { name: 'Osaka' })).toBeVisible();
    const posts = await ana.api.listPosts();
    expect(bodiesOf(posts)).toEqual(['Ramen']);

    await field(page, 'Add a comment').fill('Room 412');
    await failOnce(page, '/comments', { arrives });
    await button(page, 'Send comment').click();
    await expect(button(page, 'Retry')).toBeVisible();
    await field(page, 'Add a comment').fill('Open late');
    await button(page, 'Retry').click();
    await expect(field(page, 'Add a comment')).toHaveValue('');
    expect(bodiesOf(await ana.api.listComments({ params: posts.items[0] }))).toEqual(['Open late']);

    // The same words again are a new comment.
    await field(page, 'Add a comment').fill('Open late');
    await button(page, 'Send comment').dblclick();
    await expect(field(page, 'Add a comment')).toHaveValue('');
    await expect(page.getByText('Open late')).toHaveCount(2);
    expect((await ana.api.listComments({ params: posts.items[0] })).items).toHaveLength(2);
  });
}

test('a draft keeps its key through a restart, and a changed one asks before replacing', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const page = await open(ana, { path: '/posts/new' });
  async function loseReplyAndRestart(text) {
    await page.goto('/app/posts/new');
    await field(page, 'Title').fill('Osaka');
    await field(page, 'Text').fill(text);
    await failOnce(page, '/posts', { arrives: true });
    await button(page, 'Post').click();
    await expect(button(page, 'Retry')).toBeVisible();
    await page.reload();
    await expect(page.getByText(/whether this draft went through/)).toBeVisible();
  }
  async function expectPosts(bodies) {
    await expect(page.getByRole('heading', { name: 'Osaka' })).toBeVisible();
    expect(bodiesOf(await ana.api.listPosts())).toEqual(bodies);
  }

  await loseReplyAndRestart('One');
  await button(page, 'Post').click();
  await expectPosts(['One']);

  await loseReplyAndRestart('Two, at the Hilton');
  await field(page, 'Text').fill('Two');
  await button(page, 'Post').click();
  await button(page, 'Replace it').click();
  await expectPosts(['Two', 'One']);

  await loseReplyAndRestart('Three');
  await field(page, 'Text').fill('Four');
  await button(page, 'Post').click();
  await button(page, 'Keep both').click();
  await expectPosts(['Four', 'Three', 'Two', 'One']);
});

test('a kept draft says so and can be discarded, and Retry leaves with its form', async ({
  open,
  accounts,
}) => {
  const page = await open(await accounts.member(), { path: '/base' });
  await button(page, 'New Post').click();
  await field(page, 'Text').fill('Half a thought');
  await button(page, 'Post').click();
  await expect(page.getByText('Give it a title')).toBeVisible();
  await field(page, 'Title').fill('Osaka');
  await expect(page.getByText('Give it a title')).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'New Post').click();
  await expect(page.getByText('This is a draft that you haven’t sent.')).toBeVisible();

  await failOnce(page, '/posts', { arrives: false });
  await button(page, 'Post').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Retry')).toBeHidden({ timeout: 2000 });

  await button(page, 'New Post').click();
  await button(page, 'Discard').click();
  await page.reload();
  await expect(field(page, 'Text')).toHaveValue('');
  await expect(button(page, 'Discard')).toBeHidden();
});

test('a member deletes their own comment and post, also when the reply is lost', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const post = await ana.api.createPost(aTip());
  await ana.api.createComment({ params: post, body: { body: 'Second thoughts' } });
  const page = await open(ana, { path: '/base' });
  await button(page, /Quiet room/).click();
  await button(page, 'Delete comment').click();
  await page.route(
    '**/comments/*',
    (route) => route.fetch().then(() => route.fulfill({ status: 502, json: {} })),
    { times: 1 },
  );
  await button(page, 'Delete').click();
  await button(page, 'Retry').click();
  await expect(page.getByText('Second thoughts')).toBeHidden();

  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Be the first to post for your base')).toBeVisible();
  expect((await ana.api.listPosts()).items).toEqual([]);
});
