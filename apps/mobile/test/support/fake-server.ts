import { errors, routes } from '@crew-meetup/shared';
import { Failure } from '@/lib/failure';
import { cannedReplies } from './canned-replies';

let replies = {};
let faults = {};
let gates = {};
let requests = [];

function match({ method, url }) {
  const [path, search] = url.replace(/^https?:\/\/[^/]+/, '').split('?');
  for (const [name, route] of Object.entries(routes)) {
    const found = new RegExp(`^${route.path.replace(/:\w+/g, '([^/]+)')}$`).exec(path);
    if (route.method !== method || !found) continue;
    const names = route.path.match(/(?<=:)\w+/g) ?? [];
    const params = Object.fromEntries(names.map((key, index) => [key, found[index + 1]]));
    const pairs = search?.split('&').map((pair) => pair.split('=').map(decodeURIComponent));
    return { name, route, params, query: Object.fromEntries(pairs ?? []) };
  }
  throw new Error(`No route for ${method} ${url}`);
}

/** Stands in for `sendHttp`, so that the real client still reads every answer. */
export async function sendHttp(request) {
  const { name, route, params, query } = match(request);
  const body = request.body && JSON.parse(request.body);
  const call = { name, params, query, body, headers: request.headers };
  requests.push(call);
  await (gates[name] ?? gates['*']);

  const { fault, extra } = faults[name] ?? faults['*'] ?? {};
  if (fault === 'offline' || fault === 'timeout') throw new Failure(fault);
  if (fault === 'portal') return { status: 401, body: '<html>Log in to Hotel Wi-Fi</html>' };
  if (fault) {
    const [status, message] = errors[fault];
    return { status, body: JSON.stringify({ error: { code: fault, message, ...extra } }) };
  }

  const reply = replies[name] ?? cannedReplies[name];
  if (reply === undefined) throw new Error(`Give ${name} a reply with fakeServer.reply().`);
  const output = typeof reply === 'function' ? await reply(call) : reply;
  if (route.output === 'jpeg') return { status: 200, body: output };
  return { status: 200, body: JSON.stringify(route.output.parse(output)) };
}

/** The in-memory REST server. It holds no rules. A route is its name, or '*' for all of them. */
export const fakeServer = {
  /** A value, or a function of the call. Either is checked against the route's schema. */
  reply(name, reply) {
    replies[name] = reply;
  },
  /** With an error code, 'offline', 'timeout', or 'portal' for a Wi-Fi login page. */
  fail(name, fault, extra = {}) {
    faults[name] = { fault, extra };
  },
  recover(name = '*') {
    if (name === '*') faults = {};
    else delete faults[name];
  },
  /** Holds the answers until the returned function is called. */
  delay(name) {
    let open;
    gates[name] = new Promise((resolve) => (open = resolve));
    return () => {
      delete gates[name];
      open();
    };
  },
  calls: (name = '*') => requests.filter((call) => name === '*' || call.name === name),
  reset() {
    [replies, faults, gates, requests] = [{}, {}, {}, []];
  },
};
