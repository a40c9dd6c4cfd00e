import {
  accessErrors,
  AIRPORT_HEADER,
  airportCode,
  errorBodySchema,
  errors,
  IDEMPOTENCY_HEADER,
  requestKey,
  routes,
  type ErrorCode,
  type Route,
} from '@crew-meetup/shared';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { version } from '../../../../package.json';

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });
const file = z.string().meta({ format: 'binary' });
const errorBody = errorBodySchema.meta({ id: 'Error' });

function refusalsOf(route: Route): ZodOpenApiResponsesObject {
  const codes = new Set<ErrorCode>([...accessErrors[route.access], ...(route.errors ?? [])]);
  if (route.params || route.query || route.body || route.airport) codes.add('invalid_input');
  if (route.params) codes.add('not_found');
  if (route.rate) codes.add('too_often');
  const byStatus: Record<string, ErrorCode[]> = {};
  for (const code of codes) (byStatus[errors[code][0]] ??= []).push(code);
  return Object.fromEntries(
    Object.entries(byStatus).map(([status, same]) => [
      status,
      { description: same.join(', '), content: json(errorBody) },
    ]),
  );
}

function contentOf({ body, files }: Route & { body: z.ZodType }) {
  if (!files) return json(body);
  const schema = (body as z.ZodObject).extend(
    Object.fromEntries(files.map((name) => [name, file])),
  );
  return { 'multipart/form-data': { schema } };
}

function operationOf(name: string, route: Route): ZodOpenApiOperationObject {
  const { params, query, body, output } = route;
  const header = z.object({
    ...(route.airport && { [AIRPORT_HEADER]: airportCode.optional() }),
    ...(route.creates && { [IDEMPOTENCY_HEADER]: requestKey.optional() }),
  });
  return {
    operationId: name,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ session: [] }],
    requestParams: { ...(params && { path: params }), ...(query && { query }), header },
    ...(body && { requestBody: { content: contentOf({ ...route, body }) } }),
    responses: {
      200: {
        description: 'Done',
        content: output === 'jpeg' ? { 'image/jpeg': { schema: file } } : json(output),
      },
      ...refusalsOf(route),
    },
  };
}

export function describeApi(): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(name, route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Airline Crew Meetup', version },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
