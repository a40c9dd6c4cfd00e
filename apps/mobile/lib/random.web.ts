export const getRandomValues = (bytes: Uint8Array<ArrayBuffer>): Uint8Array =>
  crypto.getRandomValues(bytes);
