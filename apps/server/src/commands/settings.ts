import { isIP } from 'node:net';
import { limits } from '@crew-meetup/shared';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { isLoopback } from '../adapters/loopback';
import type { DatabaseLocation } from '../db/open';

const MIN_SECRET_LENGTH = 32;

const list = z
  .string()
  .default('')
  .transform((text) => text.split(/[,;\n]/).flatMap((item) => item.trim() || []));

/** The message never repeats the value, since a URL may hold a password. */
const url = (protocol: RegExp, example: string) =>
  z
    .string()
    .refine((text) => protocol.test(text) && URL.canParse(text), `must be a URL such as ${example}`)
    .optional();

/** An unescaped `/`, `?` or `#` in a password makes the user's name the host, and strands the `@`. */
const LOGIN_CUT_SHORT = /^\w+:\/\/[^/?#]*:[^/?#]*[/?#][^=]*@/;

function hasMalformedLogin(text = ''): boolean {
  const { username, password } = URL.parse(text) ?? {};
  const [badEscape] = attempt(() => decodeURIComponent(`${username}:${password}`));
  return badEscape !== null || LOGIN_CUT_SHORT.test(text);
}

/** Null too for a URL that is refused anyway. */
function remoteUrl(text = ''): URL | null {
  const parsed = URL.parse(text);
  return parsed?.hostname && !isLoopback(parsed) && !hasMalformedLogin(text) ? parsed : null;
}

function isProxy(text: string): boolean {
  const [, address = '', bits] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const family = isIP(address);
  if (family === 0) return ['loopback', 'linklocal', 'uniquelocal'].includes(text);
  return bits === undefined || Number(bits) <= (family === 4 ? 32 : 128);
}

const portProblem = 'must be a number from 0 to 65535';

const demoSettings = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, portProblem)
    .transform(Number)
    .refine((port) => port <= 65_535, portProblem)
    .default(4000),
});

const storageSettings = z.object({
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: url(/^postgres(ql)?:\/\//, 'postgres://user:password@host/name'),
  SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `must have ${MIN_SECRET_LENGTH} characters or more`)
    .optional(),
});
export type StorageSettings = z.output<typeof storageSettings>;

const serveSettings = z.object({
  ...demoSettings.shape,
  ...storageSettings.shape,
  HOST: z.string().default('127.0.0.1'),
  STAFF: list,
  SMTP_URL: url(/^smtps?:\/\/./, 'smtp://127.0.0.1:2525'),
  MAIL_FROM: z
    .string()
    .regex(/^.*[^\s@]@[^\s@].*$/, 'must hold an email address')
    .optional(),
  SMS_GATEWAY_URL: url(/^https?:\/\//, 'https://gateway.example/send'),
  TEXTS_PER_DAY: z
    .string()
    .regex(/^[1-9]\d{0,8}$/, 'must be a whole number, 1 or more')
    .transform(Number)
    .default(limits.textsPerDay),
  SUPPORT_EMAIL: z.email('must be an email address').optional(),
  PUBLIC_URL: url(/^https?:\/\//, 'https://crew.example'),
  OLDEST_APP: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'must be a version such as 0.2.0')
    .optional(),
  BILLING: z.literal(
    'local',
    'must be set to "local", the only choice so far, which grants memberships without payment',
  ),
  TRUST_PROXY: list.refine(
    (proxies) => proxies.every(isProxy),
    'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
  ),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info'),
});

type Environment = Record<string, string | undefined>;

/** Throws one line that names every problem. Values are trimmed, and an empty one is not set. */
function read<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
  otherProblems: (given: Environment) => (string | false)[] = () => [],
): z.output<Schema> {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = schema.safeParse(given);
  const problems = [
    ...(error?.issues.map(({ path, message }) => `${String(path[0])} ${message}.`) ?? []),
    ...otherProblems(given).filter(Boolean),
  ];
  if (!data || problems.length > 0) throw new Error(problems.join(' '));
  return data;
}

export const readDemoSettings = (environment: Environment): z.output<typeof demoSettings> =>
  read(demoSettings, environment);

export const readStorageSettings = (environment: Environment): StorageSettings =>
  read(storageSettings, environment);

const senderProblems = (given: Environment): (string | false)[] => [
  !given.SMTP_URL &&
    !given.SMS_GATEWAY_URL &&
    'Set SMTP_URL or SMS_GATEWAY_URL, so that sign-in codes can be sent.',
  ...['SMTP_URL', 'SMS_GATEWAY_URL'].map(
    (name) =>
      hasMalformedLogin(given[name]) &&
      `${name} has a malformed password: write % as %25, / as %2F, ? as %3F and # as %23.`,
  ),
  !!remoteUrl(given.SMTP_URL) &&
    !given.MAIL_FROM &&
    'With a mail server on another machine, set MAIL_FROM to an address that it may send from.',
  remoteUrl(given.SMS_GATEWAY_URL)?.protocol === 'http:' &&
    'SMS_GATEWAY_URL must start with https:// unless it is on this machine, since it carries sign-in codes.',
];

export const readServeSettings = (environment: Environment): z.output<typeof serveSettings> =>
  read(serveSettings, environment, (given) => [
    ...senderProblems(given),
    !!given.DATABASE_URL &&
      !given.SECRET &&
      `With DATABASE_URL, set SECRET to ${MIN_SECRET_LENGTH} or more random characters.`,
  ]);

export const locationOf = ({ DATABASE_URL, DATA_DIR }: StorageSettings): DatabaseLocation =>
  DATABASE_URL ? { databaseUrl: DATABASE_URL } : { dataDir: DATA_DIR };

export const settingsHelp = `
Settings, from the environment:
  HOST, PORT           where to listen (127.0.0.1, 4000; port 0 takes a free one)
  DATA_DIR             the embedded database and its generated secret (./data)
  DATABASE_URL         PostgreSQL in its place; then SECRET is required
  SECRET               ${MIN_SECRET_LENGTH} or more random characters, the same on every server
  STAFF                emails or phones of the staff, separated by commas
  SMTP_URL, MAIL_FROM  sends codes and notices by email, e.g. smtp://127.0.0.1:2525
  SMS_GATEWAY_URL      receives POST {"to", "text"} for codes and notices by text
  TEXTS_PER_DAY        the most texts that the whole service sends in a day (${limits.textsPerDay})
  SUPPORT_EMAIL        where members write for help or to appeal
  PUBLIC_URL           the service's own address, for the link in a notice's email
  OLDEST_APP           phone apps older than this version ask to be updated
  BILLING              required; "local" grants memberships without payment
  TRUST_PROXY          proxies whose forwarded address is believed (none)
  LOG_LEVEL            info, warn or error (info)

serve needs BILLING, and SMTP_URL or SMS_GATEWAY_URL. demo reads only PORT.`;
