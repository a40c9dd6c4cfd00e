import { isIP } from 'node:net';
import { z } from 'zod';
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

export const readServeSettings = (environment: Environment): z.output<typeof serveSettings> =>
  read(serveSettings, environment, ({ SMTP_URL, SMS_GATEWAY_URL, DATABASE_URL, SECRET }) => [
    !SMTP_URL &&
      !SMS_GATEWAY_URL &&
      'Set SMTP_URL or SMS_GATEWAY_URL, so that sign-in codes can be sent.',
    !!DATABASE_URL &&
      !SECRET &&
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
  SMTP_URL, MAIL_FROM  sends email codes, e.g. smtp://127.0.0.1:2525
  SMS_GATEWAY_URL      receives POST {"to", "text"} for phone codes
  SUPPORT_EMAIL        where members write for help or to appeal
  PUBLIC_URL           the service's own address, for the link in a notice's email
  OLDEST_APP           phone apps older than this version ask to be updated
  BILLING              required; "local" grants memberships without payment
  TRUST_PROXY          proxies whose forwarded address is believed (none)
  LOG_LEVEL            info, warn or error (info)

serve needs BILLING, and SMTP_URL or SMS_GATEWAY_URL. demo reads only PORT.`;
