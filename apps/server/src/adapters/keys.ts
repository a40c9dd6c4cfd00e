import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export type HashPurpose = 'identifier' | 'code' | 'address' | 'person' | 'photo' | 'request';

/** Everything that depends on SECRET. Changing how any of it is derived orphans stored data. */
export interface Keys {
  hash(purpose: HashPurpose, value: string | Uint8Array): string;
  /** AES-256-GCM, stored as nonce, tag, ciphertext. */
  seal(plain: Uint8Array): Buffer;
  unseal(sealed: Uint8Array): Buffer;
}

export function deriveKeys(secret: string): Keys {
  const derive = (use: string): Buffer =>
    Buffer.from(hkdfSync('sha256', secret, 'crew-meetup', use, 32));
  const hashKey = derive('hashes');
  const photoKey = derive('photos');
  return {
    hash: (purpose, value) =>
      createHmac('sha256', hashKey).update(`${purpose}:`).update(value).digest('hex'),
    seal(plain) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', photoKey, nonce);
      const ciphertext = Buffer.concat([cipher.update(plain), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]);
    },
    unseal(sealed) {
      const tagEnd = NONCE_BYTES + TAG_BYTES;
      const decipher = createDecipheriv('aes-256-gcm', photoKey, sealed.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(sealed.subarray(NONCE_BYTES, tagEnd));
      return Buffer.concat([decipher.update(sealed.subarray(tagEnd)), decipher.final()]);
    },
  };
}
