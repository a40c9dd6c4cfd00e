import { JPEG_URI_PREFIX } from '@/lib/jpeg-uri';
import { encodeToFit, shrunkSize } from '@/lib/photo-size';

/** The manipulator's web version resamples in JavaScript, which freezes the page for seconds. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const image = new Image();
  image.src = uri;
  try {
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), shrunkSize(image));
    const pen = canvas.getContext('2d')!;
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(image, 0, 0, canvas.width, canvas.height);
    return await encodeToFit((quality) => canvas.toDataURL('image/jpeg', quality));
  } finally {
    URL.revokeObjectURL(uri);
  }
}

export function appendPhoto(form: FormData, name: string, uri: string): void {
  const text = atob(uri.slice(JPEG_URI_PREFIX.length));
  const bytes = Uint8Array.from(text, (character) => character.charCodeAt(0));
  form.append(name, new Blob([bytes], { type: 'image/jpeg' }), `${name}.jpg`);
}
