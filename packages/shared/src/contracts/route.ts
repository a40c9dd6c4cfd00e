import { z } from 'zod';
import type { RateName } from '../limits';
import type { ErrorCode } from './errors';

/** Who may call a route, with the errors that anyone else gets. */
export const accessErrors = {
  public: [],
  /** Signed in, even if suspended. */
  account: ['no_session'],
  /** Signed in and not suspended, verified or not. */
  active: ['no_session', 'suspended'],
  member: ['no_session', 'suspended', 'not_verified'],
  paying: ['no_session', 'suspended', 'not_verified', 'membership_required'],
  staff: ['no_session', 'suspended', 'not_staff'],
} as const satisfies Record<string, readonly ErrorCode[]>;

export type Access = keyof typeof accessErrors;

/** The one declaration from which the server's binding, the client, its fake and OpenAPI derive. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The request is multipart with these files; `body` then describes its JSON fields. */
  files?: readonly string[];
  /** Takes the `Airport-Code` header. */
  airport?: true;
  /** Takes the `Idempotency-Key` header. */
  creates?: true;
  /** Counted per account. */
  rate?: RateName;
  output: z.ZodType | 'jpeg';
  errors?: readonly ErrorCode[];
}

export const AIRPORT_HEADER = 'airport-code';
export const IDEMPOTENCY_HEADER = 'idempotency-key';

/** For a list that is paged by its sort key. The cursor is opaque. */
export const keysetQuery = z.object({ cursor: z.string().max(4_000).optional() });

type Part<R, Key extends string> =
  R extends Record<Key, infer Schema extends z.ZodType>
    ? object extends z.input<Schema>
      ? { [K in Key]?: z.input<Schema> }
      : { [K in Key]: z.input<Schema> }
    : unknown;

/** What a caller passes. */
export type RouteInput<R extends Route> = Part<R, 'params'> &
  Part<R, 'query'> &
  Part<R, 'body'> &
  (R extends { airport: true } ? { airport?: string | null } : unknown) &
  (R extends { creates: true } ? { idempotencyKey?: string } : unknown);

export type RouteOutput<R extends Route> = R['output'] extends z.ZodType
  ? z.output<R['output']>
  : Uint8Array;

export interface AnyRouteInput {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: unknown;
  airport?: string | null;
  idempotencyKey?: string;
}

export interface HttpRequest {
  method: Route['method'];
  /** Path and query. */
  url: string;
  headers: Record<string, string>;
  /** JSON. Absent for a multipart route, whose caller builds the form. */
  body?: string;
}

export function requestFor(route: Route, input: AnyRouteInput, token?: string | null): HttpRequest {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(input.params?.[name] ?? ''),
  );
  const query = Object.entries(input.query ?? {})
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  const body = route.body && !route.files ? JSON.stringify(input.body ?? {}) : undefined;
  return {
    method: route.method,
    url: query ? `${path}?${query}` : path,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
      ...(input.airport && { [AIRPORT_HEADER]: input.airport }),
      ...(input.idempotencyKey && { [IDEMPOTENCY_HEADER]: input.idempotencyKey }),
    },
    body,
  };
}
