export const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';

/** How many bytes are spread into one call: engines limit the number of arguments. */
const CHUNK = 8192;

/** A data URI is shown from memory, so no image cache ever writes the photo to disk. */
export function toJpegUri(bytes: Uint8Array): string {
  let text = '';
  for (let start = 0; start < bytes.length; start += CHUNK) {
    text += String.fromCharCode(...bytes.subarray(start, start + CHUNK));
  }
  return JPEG_URI_PREFIX + btoa(text);
}
