import { DAY_MS, limits } from '@crew-meetup/shared';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { outcomeOf } from './support/caller';
import { picture, twoPhotos } from './support/pictures';
import { profileWith, useWorld } from './support/world';

const world = useWorld();
const badgeOf = ({ id }) => ({ params: { id, kind: 'badge' } });
const storedPhotos = () => world.sql('select sealed from photos');

async function withProfile() {
  const person = await world.signIn();
  await person.putProfile({ body: profileWith() });
  return person;
}

async function asReviewerSees(badge) {
  const submission = await (
    await withProfile()
  ).submitPhotos({ files: { ...(await twoPhotos()), badge } });
  return (await world.staff()).getPhoto(badgeOf(submission));
}

test('a sideways photo is upright for the reviewer', async () => {
  const sideways = await picture(400, 300).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { width, height, orientation } = await sharp(await asReviewerSees(sideways)).metadata();
  expect([width, height, orientation]).toEqual([300, 400, undefined]);
});

test('GPS in a photo is not stored', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 28/1 12/1' } };
  const tagged = await picture().withExif(exif).jpeg().toBuffer();
  expect((await sharp(tagged).metadata()).exif).toBeDefined();
  expect((await sharp(await asReviewerSees(tagged)).metadata()).exif).toBeUndefined();
});

test.each(['png', 'webp'])('a %s is taken, and a large one is shrunk', async (format) => {
  const seen = await asReviewerSees(await picture(3000, 1500).toFormat(format).toBuffer());
  expect(await sharp(seen).metadata()).toMatchObject({ format: 'jpeg', width: 2048 });
});

const noise = () =>
  sharp({
    create: {
      width: 400,
      height: 400,
      channels: 3,
      noise: { type: 'gaussian' },
      background: 'red',
    },
  });

test.each([
  [
    'HEIC bytes',
    () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
    'photo_unreadable',
    /isn’t a JPEG/,
  ],
  [
    'an SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'photo_unreadable',
    /isn’t a JPEG/,
  ],
  ['an empty file', () => Buffer.alloc(0), 'photo_unreadable', /is empty/],
  [
    'half a JPEG',
    async () => (await noise().jpeg().toBuffer()).subarray(0, 9000),
    'photo_unreadable',
    /cut short/,
  ],
  [
    'too many bytes',
    () => Buffer.alloc(limits.photo.bytes + 1, 0xff),
    'photo_too_large',
    /too large/,
  ],
  ['too many pixels', () => picture(7100, 7100).jpeg().toBuffer(), 'photo_too_large', /too large/],
  ['no file', () => undefined, 'photo_missing', /missing/],
])(
  '%s as the badge is refused by name, and leaves nothing behind',
  async (_, make, code, cause) => {
    const ann = await withProfile();
    const badge = await make();
    const files = { selfie: (await twoPhotos()).selfie, ...(badge && { badge }) };
    await expect(ann.submitPhotos({ files })).rejects.toMatchObject({
      code,
      fields: { badge: expect.stringMatching(cause) },
    });
    expect(await ann.getMe()).toMatchObject({ status: 'unverified', verification: null });
    expect(await world.dump()).not.toMatch(/^(photos|verifications) /m);
    expect(await outcomeOf(ann.submitPhotos({ files: await twoPhotos() }))).toBe('ok');
  },
);

test.each([
  ['JSON', 'application/json', '{}'],
  ['a form with no boundary', 'multipart/form-data', 'x'],
  [
    'a form that stops halfway',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="selfie"; filename="a.jpg"\r\n\r\nabc',
  ],
])('%s in place of the upload is a clear 400', async (_, type, body) => {
  const { token } = await withProfile();
  const response = await fetch(`${await world.url()}/verifications`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': type },
    body,
  });
  expect([response.status, (await response.json()).error.message]).toEqual([
    400,
    expect.stringMatching(/multipart|cut short/),
  ]);
});

test('photos are encrypted at rest and never cached', async () => {
  const { submission } = await world.applicant();
  const response = await (await world.staff()).send('getPhoto', badgeOf(submission));
  expect(response.headers).toMatchObject({
    'cache-control': 'no-store',
    'content-type': 'image/jpeg',
  });
  const stored = await storedPhotos();
  expect(stored).toHaveLength(2);
  for (const { sealed } of stored) {
    expect(Buffer.from(sealed).includes(response.rawPayload.subarray(0, 32))).toBe(false);
  }
});

test('the applicant, another member and a removed staff member can’t read them', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const raj = await world.otherStaff();
  expect(await outcomeOf(raj.getPhoto(badgeOf(ann.submission)))).toBe('ok');
  await world.restart({ staff: ['rita@staff.test'] });
  for (const person of [ann, bea, raj]) {
    expect(await outcomeOf(person.getPhoto(badgeOf(ann.submission)))).toBe('not_staff');
  }
});

test('photos exist 29 days after the decision and are gone at 30, across a restart', async () => {
  const { submission } = await world.applicant();
  const rita = await world.staff();
  world.wait(5 * DAY_MS);
  await world.decide(submission);
  world.wait(29 * DAY_MS);
  await world.sweep();
  expect(await outcomeOf(rita.getPhoto(badgeOf(submission)))).toBe('ok');
  world.wait(DAY_MS);
  expect(await outcomeOf(rita.getPhoto(badgeOf(submission)))).toBe('not_found');
  await world.restart();
  expect(await storedPhotos()).toEqual([]);
});

test('after 30 days undecided the photos go, and the applicant is asked to resubmit', async () => {
  const ann = await world.applicant();
  world.wait(30 * DAY_MS);
  await Promise.all([world.sweep(), world.sweep()]);
  expect(await storedPhotos()).toEqual([]);
  expect(await ann.getMe()).toMatchObject({
    status: 'unverified',
    verification: { state: 'expired' },
  });
  expect(await world.noticesOf(ann)).toEqual(['verification_expired']);
  expect(await outcomeOf(world.decide(ann.submission))).toBe('submission_replaced');
});
