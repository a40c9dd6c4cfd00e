import { HOUR_MS, limits } from '@crew-meetup/shared';
import { expect, test } from 'vitest';
import { about, on, outcomeOf } from './support/caller';
import { useWorld } from './support/world';

const world = useWorld();
const post = (person, title = 'Title', type = 'tip', rest = {}) =>
  person.createPost({ body: { type, title, body: 'Text' }, ...rest });
const comment = (person, target, rest = {}) =>
  person.createComment(on(target, { body: { body: 'Reply' }, ...rest }));
const feedOf = async (person, query) =>
  (await person.listPosts({ query })).items.map(({ title }) => title);

test('the feed is the member’s own base, newest first, by type', async () => {
  const ann = await world.member('Ann', { at: 'JFK' });
  const far = await world.member('Far', { homeBaseIata: 'JFK' });
  const tip = await post(ann, 'Tip');
  await post(ann, 'Question', 'question');
  await post(far, 'Elsewhere');
  expect(await feedOf(ann, { type: '' })).toEqual(['Question', 'Tip']);
  expect(await feedOf(ann, { type: 'tip' })).toEqual(['Tip']);
  for (const attempt of [far.getPost(on(tip)), far.listComments(on(tip)), comment(far, tip)].map(
    outcomeOf,
  )) {
    expect(await attempt).toBe('not_found');
  }
});

test('a cursor neither repeats nor skips a post when a new one arrives', async () => {
  const authors = await world.members('Ann', 'Bea', 'Cat');
  const titles = Array.from({ length: limits.page.size + 2 }, (_, index) => `No. ${index}`);
  for (const [index, title] of titles.entries()) await post(authors[index % 3], title);
  const first = await authors[0].listPosts();
  await post(authors[0], 'Newer');
  const rest = await feedOf(authors[0], { cursor: first.nextCursor });
  expect([...first.items.map(({ title }) => title), ...rest]).toEqual(titles.reverse());
});

test('text stays text', async () => {
  const title = `'); drop table posts; -- <script>alert(1)</script> $1 \\ 東京`;
  const ann = await world.member();
  await post(ann, title);
  expect(await feedOf(ann)).toEqual([title]);
});

test('a post or comment sent twice with one key is stored once', async () => {
  const ann = await world.member();
  const key = { idempotencyKey: 'tap' };
  const [first] = await Promise.all([post(ann, 'Once', 'tip', key), post(ann, 'Once', 'tip', key)]);
  await Promise.all([comment(ann, first, key), comment(ann, first, key)]);
  expect((await ann.listPosts()).items).toMatchObject([{ title: 'Once', commentCount: 1 }]);
});

test('a block hides posts, comments and their counts in both directions', async () => {
  const [ann, bea, cat] = await world.members('Ann', 'Bea', 'Cat');
  const cats = await post(cat, 'Cat’s');
  for (const [person, name] of [
    [ann, 'Ann’s'],
    [bea, 'Bea’s'],
  ]) {
    await post(person, name);
    await comment(person, cats);
  }
  await ann.block(about(bea));
  expect([await feedOf(ann), await feedOf(bea)]).toEqual([
    ['Ann’s', 'Cat’s'],
    ['Bea’s', 'Cat’s'],
  ]);
  for (const person of [ann, bea]) {
    expect((await person.getPost(on(cats))).commentCount).toBe(1);
    expect((await person.listComments(on(cats))).items).toMatchObject([
      { author: { id: person.id } },
    ]);
  }
  expect((await cat.getPost(on(cats))).commentCount).toBe(2);
  expect((await ann.listBlocks()).items).toMatchObject([{ id: bea.id, firstName: 'Bea' }]);
  expect([(await bea.listBlocks()).items, await world.noticesOf(bea)]).toEqual([[], []]);
});

test('posts are limited by the hour, and the refusal says how long to wait', async () => {
  const ann = await world.member();
  for (let count = 0; count < limits.rate.posts.count; count++) await post(ann);
  const refused = await ann.send('createPost', {
    body: { type: 'tip', title: 'More', body: 'Text' },
  });
  expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '3600']);
  world.wait(HOUR_MS);
  expect(await outcomeOf(post(ann))).toBe('ok');
});

test('a member deletes their own post or comment, without a membership, and nobody else’s', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const tip = await ann.createPost({ body: { type: 'tip', title: 'The Hilton', body: 'Text' } });
  const reply = (body) => bea.createComment(on(tip, { body: { body } }));
  const [mistake] = [await reply('Room 412'), await reply('Thanks')];
  expect(await outcomeOf(ann.deleteComment(on(mistake)))).toBe('not_found');
  expect(await outcomeOf(bea.deletePost(on(tip)))).toBe('not_found');

  await world.sql('update users set plan = null, plan_expires_at = null');
  await bea.deleteComment(on(mistake));
  expect((await ann.listComments(on(tip))).items).toMatchObject([{ body: 'Thanks' }]);
  await ann.deletePost(on(tip));
  expect(await outcomeOf(bea.getPost(on(tip)))).toBe('not_found');
  expect(await world.dump()).not.toMatch(/Hilton|Room 412|Thanks/);
});
