import sharp from 'sharp';

let made = 0;

/** A plain picture, of another colour each time. */
export function picture(width = 64, height = 48) {
  made++;
  const background = { r: (made * 37) % 256, g: (made * 91) % 256, b: (made * 13) % 251 };
  return sharp({ create: { width, height, channels: 3, background } });
}

export const twoPhotos = async () => ({
  selfie: await picture().jpeg().toBuffer(),
  badge: await picture().jpeg().toBuffer(),
});
