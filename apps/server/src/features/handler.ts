import type { PhotoKind, Route, RouteName, RouteOutput, Routes } from '@crew-meetup/shared';
import type { z } from 'zod';
import type { Member, Viewer } from './viewer';
import type { Context } from './context';

type Parsed<R, Key extends string> =
  R extends Record<Key, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

interface ViewerByAccess {
  public: null;
  account: Viewer;
  active: Viewer;
  staff: Viewer;
  member: Member;
  paying: Member;
}

/** A request that has passed its route's access level, rate and schemas. */
export interface Call<R extends Route> {
  viewer: ViewerByAccess[R['access']];
  params: Parsed<R, 'params'>;
  query: Parsed<R, 'query'>;
  body: Parsed<R, 'body'>;
  files: R extends { files: unknown } ? Partial<Record<PhotoKind, Buffer>> : undefined;
  /** The `Airport-Code` header. Only `airportOf` may believe it. */
  claimedAirport: R extends { airport: true } ? string | null : null;
  /** The id for what this call creates. A repeat with the same Idempotency-Key gets the same one. */
  newId: R extends { creates: true } ? string : undefined;
  /** The caller's network address. */
  address: string;
}

export type HandlerOf<R extends Route> = (
  context: Context,
  call: Call<R>,
) => Promise<RouteOutput<R>>;
export type Handler<Name extends RouteName> = HandlerOf<Routes[Name]>;

export const DONE = { ok: true } as const;
