import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

/** No more than data needs, since each header costs roaming data on every answer. */
const API_HEADERS = {
  'content-security-policy': "default-src 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export const addApiHeaders: onRequestHookHandler = (_, reply, done) => {
  for (const [name, value] of Object.entries(API_HEADERS)) reply.raw.setHeader(name, value);
  done();
};

const contentPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // React Native for Web writes its styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    // Photos are held in memory while they are taken or reviewed.
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

const setPageHeaders = helmet({ contentSecurityPolicy: contentPolicy });

/** For the web app, in place of those above. */
export const addPageHeaders: onRequestHookHandler = (request, reply, done) =>
  setPageHeaders(request.raw, reply.raw, () => done());
