import { limits } from '@crew-meetup/shared';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Failure } from '../failure';
import { toFailure } from '../faults';

function failureOf(error: FastifyError | Failure, request: FastifyRequest): Failure {
  if (error instanceof Failure) return error;
  if (error.statusCode === 413) {
    const message = `A request body may be ${limits.request.bodyBytes / 1024} KB at most.`;
    return new Failure('too_large', { message });
  }
  // Fastify's own refusals. Their wording would quote the request.
  if (error.statusCode && error.statusCode < 500) {
    return new Failure('invalid_input', { message: 'The address or the body is malformed.' });
  }
  return toFailure(error, request.log.child({ route: request.routeOptions.url }));
}

export function sendError(
  error: FastifyError | Failure,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, detail } = failureOf(error, request);
  if (detail.retryAfterSeconds) reply.header('retry-after', detail.retryAfterSeconds);
  // A half-read upload would otherwise stall whatever comes next on its connection.
  if (!request.raw.complete && request.isMultipart?.()) request.raw.unpipe().resume();
  void reply.status(status).send({ error: detail });
}
