import {
  errorBodySchema,
  requestFor,
  routes,
  type AnyRouteInput,
  type HttpRequest,
  type Route,
  type RouteInput,
  type RouteOutput,
  type Routes,
} from '@crew-meetup/shared';
import { createEmitter } from '@/lib/emitter';
import { Failure } from '@/lib/failure';
import { parseJson } from '@/lib/json';
import { correctClock } from './clock';
import { credentials } from './credentials';
import { sendHttp, type HttpAnswer } from './http';
import { serverAddress } from './server-address';

/** How each request ended: null for a success. Connectivity and the session follow it. */
export const outcomes = createEmitter<Failure | null>();

function readAnswer(route: Route, { status, body, date }: HttpAnswer): unknown {
  if (typeof body !== 'string') {
    if (route.output === 'jpeg' && status === 200) return body;
    throw new Failure('offline');
  }
  const json = parseJson(body);
  // A Wi-Fi login page or a proxy's error page. Its status, even 401, says nothing about us.
  if (json === undefined) throw new Failure('offline');

  if (status < 300 && route.output !== 'jpeg') {
    const output = route.output.safeParse(json);
    if (!output.success) throw new Failure('server');
    correctClock(date);
    return output.data;
  }
  const detail = errorBodySchema.safeParse(json).data?.error;
  throw new Failure(detail && status < 500 ? 'refused' : 'server', detail);
}

/**
 * One authenticated request, with its answer checked. `send` gets an absolute URL, and throws a
 * `Failure` when no answer comes. An upload passes its own, which reports progress.
 */
export async function exchange<R extends Route>(
  route: R,
  input: RouteInput<R>,
  send: (request: HttpRequest) => Promise<HttpAnswer>,
): Promise<RouteOutput<R>> {
  const session = route.access === 'public' ? undefined : credentials.current();
  if (session === null) throw new Failure('abandoned');
  const request = requestFor(route, input as AnyRouteInput, session?.token);
  const url = serverAddress() + request.url;

  const [result] = await Promise.allSettled([
    send({ ...request, url }).then((answer) => readAnswer(route, answer)),
  ]);
  // A late answer must neither reach the next person's screens nor end their session.
  if (session && session !== credentials.current()) throw new Failure('abandoned');
  if (result.status === 'rejected') {
    if (result.reason instanceof Failure) outcomes.emit(result.reason);
    throw result.reason;
  }
  outcomes.emit(null);
  return result.value as RouteOutput<R>;
}

type Call<R extends Route, Input = RouteInput<R> & { signal?: AbortSignal }> = (
  ...input: object extends RouteInput<R> ? [input?: Input] : [input: Input]
) => Promise<RouteOutput<R>>;

/** One function for each route, as in `api.joinHang({ params: { id }, airport })`. */
export const api = Object.fromEntries(
  Object.entries<Route>(routes).map(([name, route]) => [
    name,
    (input: { signal?: AbortSignal } = {}) =>
      exchange(route, input, (request) => sendHttp(request, input.signal)),
  ]),
) as unknown as { [Name in Exclude<keyof Routes, 'submitPhotos'>]: Call<Routes[Name]> };
