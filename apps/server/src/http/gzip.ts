import { negotiate } from '@fastify/accept-negotiator';
import type { onSendAsyncHookHandler } from 'fastify';
import { constants, createGzip, type Gzip, type ZlibReset } from 'node:zlib';
import pLimit from 'p-limit';

/** A shorter answer fits in one packet as it is. */
const SHORTEST_GZIPPED = 1024;

/** Each stream holds 256 KB. */
const withStream = pLimit(32);
const idleStreams: (Gzip & ZlibReset)[] = [];

/** Node's types give `reset` only to the other streams that deflate. */
const newStream = () => createGzip({ level: 3, flush: constants.Z_FINISH }) as Gzip & ZlibReset;

function gzipOnIdleStream(text: string): Promise<Buffer> {
  const stream = idleStreams.pop() ?? newStream();
  const chunks: Buffer[] = [];
  const collect = (chunk: Buffer): number => chunks.push(chunk);
  return new Promise((resolve, reject) => {
    stream.on('data', collect).on('error', reject);
    stream.write(text, (error) => {
      if (error) return;
      // Emits whatever the stream still holds.
      while (stream.read() !== null);
      stream.off('data', collect).off('error', reject).reset();
      idleStreams.push(stream);
      resolve(Buffer.concat(chunks));
    });
  });
}

/**
 * Compresses on Node's thread pool, with streams that are used again. `gzipSync`, or a new stream
 * for each answer, takes three to five times as much of the main thread.
 */
export const gzip = (text: string): Promise<Buffer> => withStream(gzipOnIdleStream, text);

export const gzipIfAccepted: onSendAsyncHookHandler = async (request, reply, payload) => {
  if (typeof payload !== 'string' || payload.length < SHORTEST_GZIPPED) return payload;
  reply.header('vary', 'accept-encoding');
  if (!negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) return payload;
  const gzipped = await gzip(payload);
  reply.header('content-encoding', 'gzip');
  return gzipped;
};
