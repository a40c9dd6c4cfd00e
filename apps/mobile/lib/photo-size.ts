/** Enough for a badge's small print, and two of them cross a 400 kbit/s link in about 16 s. */
const LONGEST_SIDE = 1600;
const TARGET_BYTES = 400 * 1024;
const QUALITIES = [0.8, 0.65, 0.5, 0.35, 0.2];

interface Size {
  width: number;
  height: number;
}

export function shrunkSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** The best quality that fits. `encode` answers with a data URI, and so does this. */
export async function encodeToFit(
  encode: (quality: number) => Promise<string> | string,
): Promise<string> {
  let photo = '';
  for (const quality of QUALITIES) {
    photo = await encode(quality);
    if (photo.length * 0.75 <= TARGET_BYTES) break;
  }
  return photo;
}
