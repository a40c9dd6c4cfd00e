import { randomUUID } from 'node:crypto';
import {
  HOUR_MS,
  photoKinds,
  requestFor,
  routes,
  type AnyRouteInput,
  type HangInput,
  type TypedProfile,
  type RouteInput,
  type RouteName,
  type RouteOutput,
  type Routes,
} from '@crew-meetup/shared';
import { aPhoto } from './photos';
import { STAFF_EMAILS, type Server } from './server';

type Api = {
  [Name in RouteName]: (
    input?: RouteInput<Routes[Name]> & { form?: FormData },
  ) => Promise<RouteOutput<Routes[Name]>>;
};

/** Calls routes by name, as the app does. A refusal throws, with the error's code in its message. */
function apiFor(server: Server, token?: string) {
  const calls = Object.entries(routes).map(([name, route]) => [
    name,
    async (input: AnyRouteInput & { form?: FormData } = {}) => {
      const { url, body, ...request } = requestFor(route, input, token);
      const response = await fetch(server.url + url, { ...request, body: input.form ?? body });
      if (!response.ok) throw new Error(`${name}: ${response.status} ${await response.text()}`);
      return route.output === 'jpeg'
        ? new Uint8Array(await response.arrayBuffer())
        : response.json();
    },
  ]);
  return Object.fromEntries(calls) as Api;
}

export interface Account {
  id: string;
  email: string;
  token: string;
  api: Api;
  /** Where `open` puts this person unless told otherwise. */
  at?: string | null;
}

interface MemberOptions extends Partial<TypedProfile> {
  /** An airport's code, or null for none. */
  at?: string | null;
  /** Null leaves the first choice unmade. */
  visible?: boolean | null;
  membership?: boolean;
}

const usualProfile: TypedProfile = {
  displayName: 'Ana Silva',
  birthDate: '1992-03-14',
  gender: 'woman',
  airlineCode: 'BAW',
  role: 'cabin',
  homeBaseIata: 'LHR',
};

/** People set up through the real API, for tests that are about something else. */
export function accountsOn(server: Server) {
  let count = 0;
  const staffSessions: Promise<Account>[] = [];

  /** Signed in, with no profile. */
  async function newcomer(email = `crew${(count += 1)}@example.com`): Promise<Account> {
    const visitor = apiFor(server);
    await visitor.startSignIn({ body: { email } });
    const code = await server.nextCode(email);
    const { token, user } = await visitor.finishSignIn({ body: { email, code } });
    return { id: user.id, email, token, api: apiFor(server, token) };
  }

  const staff = (which: 0 | 1 = 0) => (staffSessions[which] ??= newcomer(STAFF_EMAILS[which]));

  /** With a profile, and no photos yet. */
  async function unverified(profile: Partial<TypedProfile> = {}) {
    const account = await newcomer();
    await account.api.putProfile({ body: { ...usualProfile, ...profile } });
    return account;
  }

  /** Waiting in the review queue. */
  async function applicant(profile: Partial<TypedProfile> = {}, photoSize = {}) {
    const account = await unverified(profile);
    const form = new FormData();
    for (const kind of photoKinds) {
      const { buffer, name, mimeType } = await aPhoto(photoSize);
      form.append(kind, new Blob([new Uint8Array(buffer)], { type: mimeType }), name);
    }
    return { ...account, verificationId: (await account.api.submitPhotos({ form })).id };
  }

  /** Verified; by default visible at LHR with a membership. */
  async function member({
    at = 'LHR',
    visible = true,
    membership = true,
    ...profile
  }: MemberOptions = {}) {
    const account = await applicant(profile, { width: 160, height: 120 });
    const { api, verificationId: id } = account;
    await (await staff()).api.decide({ params: { id }, body: { state: 'approved' } });
    // Otherwise the approval's toast would cover the first screen's header.
    const { items: notices } = await api.listNotices();
    await api.readNotices({ body: { ids: notices.map((notice) => notice.id) } });
    if (visible !== null)
      await api.setVisibility({ body: { visible, airportIata: at ?? undefined } });
    if (membership) {
      await api.recordPurchase({
        body: { plan: 'monthly', store: 'local', transactionId: randomUUID() },
      });
    }
    /** Hosts a hang at the member's airport. */
    const host = (hang: Partial<HangInput> = {}) =>
      api.createHang({
        airport: at,
        body: {
          category: 'coffee',
          title: 'Flat whites before the shuttle',
          areaText: 'Arrivals café',
          startAt: new Date(Date.now() + HOUR_MS).toISOString(),
          maxSize: 4,
          ...hang,
        },
      });
    const join = ({ id }: { id: string }) => api.joinHang({ params: { id }, airport: at });
    return { ...account, at, host, join };
  }

  return { newcomer, unverified, applicant, member, staff };
}
