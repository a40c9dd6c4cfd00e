import {
  errorSchema,
  requestFor,
  routes,
  type AnyRouteInput,
  type ErrorCode,
  type Route,
  type RouteInput,
  type RouteOutput,
  type Routes,
} from '@crew-meetup/shared';
import { z } from 'zod';
import { Failure } from '@/lib/failure';
import { parseJson } from '@/lib/json';
import { parseKnownItems } from '@/lib/known-items';
import { correctClock } from './clock';
import { sendHttp, type HttpAnswer } from './http';

/** A newer server's error is still a refusal, with its own sentence. */
const anyErrorBody = z.object({
  error: errorSchema.extend({ code: z.custom<ErrorCode>((code) => typeof code === 'string') }),
});

function readAnswer(route: Route, { status, body, date }: HttpAnswer): unknown {
  if (typeof body !== 'string') {
    if (route.output === 'jpeg' && status === 200) return body;
    throw new Failure('offline');
  }
  const json = parseJson(body);
  // A Wi-Fi login page or a proxy's error page. Its status, even 401, says nothing about us.
  if (json === undefined) throw new Failure('offline');

  if (status < 300 && route.output !== 'jpeg') {
    const output = parseKnownItems(route.output, json);
    if (output === undefined) throw new Failure('server');
    correctClock(date);
    return output;
  }
  const detail = anyErrorBody.safeParse(json).data?.error;
  throw new Failure(detail && status < 500 ? 'refused' : 'server', detail);
}

type Call<R extends Route, Input = RouteInput<R> & { signal?: AbortSignal }> = (
  ...input: object extends RouteInput<R> ? [input?: Input] : [input: Input]
) => Promise<RouteOutput<R>>;

/** One function for each route, as in `api.joinHang({ params: { id }, airport })`. */
export type Api = { [Name in Exclude<keyof Routes, 'submitPhotos'>]: Call<Routes[Name]> } & {
  /** Any route. An upload passes its own `send`, which reports progress. */
  exchange<R extends Route>(
    route: R,
    input: RouteInput<R> & { signal?: AbortSignal },
    send?: typeof sendHttp,
  ): Promise<RouteOutput<R>>;
};

interface ApiOptions {
  address: string;
  token?: string;
  /** Aborted when the session ends. */
  ended?: AbortSignal;
  /** How each request ended: null for a success. */
  onOutcome?(failure: Failure | null): void;
  /** Gets an absolute URL, and throws a `Failure` when no answer comes. */
  send?: typeof sendHttp;
}

export function createApi(options: ApiOptions): Api {
  const { address, token, ended, onOutcome } = options;

  async function exchange(
    route: Route,
    input: AnyRouteInput & { signal?: AbortSignal } = {},
    send = options.send ?? sendHttp,
  ): Promise<unknown> {
    if (ended?.aborted) throw new Failure('abandoned');
    const request = requestFor(route, input, route.access === 'public' ? null : token);
    const [result] = await Promise.allSettled([
      send({ ...request, url: address + request.url }, input.signal).then((answer) =>
        readAnswer(route, answer),
      ),
    ]);
    // A late answer must neither reach the next person's screens nor end their session.
    if (ended?.aborted) throw new Failure('abandoned');
    if (result.status === 'rejected') {
      if (result.reason instanceof Failure) onOutcome?.(result.reason);
      throw result.reason;
    }
    onOutcome?.(null);
    return result.value;
  }

  const calls = Object.entries<Route>(routes).map(([name, route]) => [
    name,
    (input?: AnyRouteInput) => exchange(route, input),
  ]);
  return { ...Object.fromEntries(calls), exchange };
}
