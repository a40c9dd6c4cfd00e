import { limits } from '@crew-meetup/shared';
import type { Multipart } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { photoTooLarge } from '../adapters/photos';
import { Failure } from '../failure';
import type { Context } from '../features/context';
import { readJson } from '../json';

interface Upload {
  files: Record<string, Buffer>;
  /** Each field is JSON. */
  fields: Record<string, unknown>;
}

const MOST_PARTS = 8;

/** What all uploads under way hold in this process's memory. */
let heldBytes = 0;

const malformed = (message: string): Failure => new Failure('invalid_input', { message });

async function readParts(
  parts: AsyncIterable<Multipart>,
  fileNames: readonly string[],
  hold: (bytes: number) => void,
): Promise<Upload> {
  const upload: Upload = { files: {}, fields: {} };
  for await (const part of parts) {
    const name = part.fieldname;
    if (part.type === 'field') {
      if (fileNames.includes(name)) throw malformed(`Send ${name} as a file, with a file name.`);
      if (part.valueTruncated) throw new Failure('too_large');
      upload.fields[name] = typeof part.value === 'string' ? readJson(part.value) : part.value;
      continue;
    }
    if (!fileNames.includes(name) || name in upload.files) {
      throw malformed(`Send one file for each of: ${fileNames.join(', ')}.`);
    }
    const chunks: Buffer[] = [];
    let size = 0;
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      size += chunk.length;
      if (size > limits.photo.bytes) throw photoTooLarge(name);
      hold(chunk.length);
      chunks.push(chunk);
    }
    upload.files[name] = Buffer.concat(chunks);
  }
  return upload;
}

/** Photos take most of the room, so they stop while members can still hide, leave and report. */
export function requireRoomForUpload({ freeDiskBytes, log }: Context): void {
  const freeBytes = freeDiskBytes();
  if (freeBytes >= limits.photo.leastFreeDiskBytes) return;
  log.error({ freeBytes }, 'The disk that holds DATA_DIR is nearly full, so photos are refused');
  throw new Failure('storage_full');
}

/** Reads a multipart request into memory, so that no unencrypted photo touches a disk. */
export async function withUpload<Result>(
  request: FastifyRequest,
  fileNames: readonly string[],
  use: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart()) {
    throw malformed(`Send multipart/form-data with the files ${fileNames.join(' and ')}.`);
  }
  let ownBytes = 0;
  const hold = (bytes: number): void => {
    ownBytes += bytes;
    heldBytes += bytes;
    if (heldBytes > limits.photo.uploadingBytes) throw new Failure('busy');
  };
  try {
    const parts = request.parts({
      // The size is counted above, where the refusal can name the photo.
      limits: { parts: MOST_PARTS, fieldSize: limits.request.bodyBytes, fileSize: Infinity },
    });
    const upload = await readParts(parts, fileNames, hold).catch((error: unknown) => {
      throw error instanceof Failure ? error : malformed('The upload is malformed or cut short.');
    });
    return await use(upload);
  } finally {
    heldBytes -= ownBytes;
  }
}
