import { BEARER_PROTOCOL, SOCKET_PATH } from '@crew-meetup/shared';
import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { Failure } from '../failure';
import { admit, bearerTokenHash, type Viewer } from '../features/viewer';
import type { Context } from '../features/context';

export async function authorise({ viewers }: Context, request: IncomingMessage): Promise<Viewer> {
  if (request.url?.split('?')[0] !== SOCKET_PATH) throw new Failure('not_found');
  const { authorization, 'sec-websocket-protocol': protocols } = request.headers;
  const tokenHash =
    bearerTokenHash(authorization) ??
    bearerTokenHash(protocols?.replace(`${BEARER_PROTOCOL},`, 'bearer '));
  return admit(tokenHash ? await viewers.load(tokenHash) : null, 'active');
}

/** The same error that REST would give. */
export function refuse(stream: Duplex, { status, detail }: Failure): void {
  const body = JSON.stringify({ error: detail });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  stream.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => stream.destroy());
}
