import { errorBodySchema, requestFor, routes } from '@crew-meetup/shared';

function formOf({ files = {}, body = {} }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) form.append(name, JSON.stringify(value));
  for (const [name, bytes] of Object.entries(files))
    form.append(name, new Blob([bytes]), `${name}.jpg`);
  return form;
}

/** Has a method for each route, which gives its answer or throws its error. */
export function callerFor(server, token) {
  const caller = {
    token,
    /** What their device sends as Airport-Code. */
    airport: null,
    send(name, input = {}) {
      const route = routes[name];
      const request = requestFor(route, { airport: caller.airport, ...input }, token);
      return server().inject({ ...request, body: route.files ? formOf(input) : request.body });
    },
  };
  for (const [name, route] of Object.entries(routes)) {
    caller[name] = async (input) => {
      const response = await caller.send(name, input);
      if (response.statusCode === 200)
        return route.output === 'jpeg' ? response.rawPayload : response.json();
      const { error } = errorBodySchema.parse(response.json());
      throw Object.assign(new Error(), error, { status: response.statusCode });
    };
  }
  return caller;
}

/** `ok`, or the code of the refusal. */
export const outcomeOf = (answer) =>
  answer.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error),
  );

/** The input of a route whose one parameter is this thing's id. */
export const on = ({ id }, rest = {}) => ({ params: { id }, ...rest });
export const about = ({ id }) => ({ params: { userId: id } });
