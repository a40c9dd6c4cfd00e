import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_URI_PREFIX } from '@/lib/jpeg-uri';
import { encodeToFit, shrunkSize } from '@/lib/photo-size';

/**
 * Turns the camera's file into a small upright JPEG, as a data URI. Only pixels are copied, so its
 * GPS position stays behind, and no file is left in the cache.
 */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Loading applies the orientation, so only the loaded image knows which side is the longer.
    const upright = await context.renderAsync();
    const size = shrunkSize(upright);
    upright.release();
    const image = await context.resize(size).renderAsync();
    return await encodeToFit(async (compress) => {
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
      new File(saved.uri).delete();
      return JPEG_URI_PREFIX + saved.base64;
    }).finally(() => image.release());
  } finally {
    context.release();
    new File(uri).delete();
  }
}

export function appendPhoto(form: FormData, name: string, uri: string): void {
  // React Native's XMLHttpRequest reads a part from its URI. Its `fetch` no longer does.
  form.append(name, { uri, name: `${name}.jpg`, type: 'image/jpeg' } as unknown as Blob);
}
