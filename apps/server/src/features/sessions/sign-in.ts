import { limits } from '@crew-meetup/shared';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { signInCodes } from '../../db/schema';
import { Failure } from '../../failure';
import type { Handler } from '../handler';
import { later } from '../time';
import { transact } from '../transaction';
import { identifierFrom } from '../accounts/identifier';
import { readMe } from '../me/me';
import { openSession } from './sessions';

const { digits, lifetimeMs, tries } = limits.code;
const IDENTIFIER_RATES = ['codeResend', 'codesPerIdentifier', 'codesPerIdentifierDaily'] as const;

export const startSignIn: Handler<'startSignIn'> = async (context, { body, address }) => {
  const { db, keys, rates, senders, clock, log } = context;
  const { kind, value } = identifierFrom(body);
  const send = senders[kind];
  if (!send) throw new Failure(`${kind}_unavailable`);

  const identifierHash = keys.hash('identifier', value);
  const addressHash = keys.hash('address', address);
  await rates.spend('codeRequestsPerAddress', addressHash);
  await rates.spend('codesPerAddress', addressHash);
  for (const rate of IDENTIFIER_RATES) await rates.spend(rate, identifierHash);

  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const codeHash = keys.hash('code', `${value} ${code}`);
  await db
    .insert(signInCodes)
    .values({ identifierHash, codeHash, expiresAt: later(clock(), lifetimeMs) });
  try {
    const subject = `${code} is your Airline Crew Meetup sign-in code`;
    await send(value, {
      subject,
      text: `${subject}.\n\nIt works once, for ${lifetimeMs / 60_000} minutes.\nIf you didn't ask for it, ignore this message.\n`,
    });
  } catch (err) {
    // The tries are given back, so the code must go, or failures would be free guesses.
    await db
      .delete(signInCodes)
      .where(
        and(eq(signInCodes.identifierHash, identifierHash), eq(signInCodes.codeHash, codeHash)),
      );
    for (const rate of IDENTIFIER_RATES) await rates.refund(rate, identifierHash);
    await rates.refund('codesPerAddress', addressHash);
    if (err instanceof Failure) throw err;
    log.error({ kind, err }, 'A sign-in code was not sent');
    throw new Failure('code_not_sent');
  }
  return { identifier: value, resendAfterSeconds: limits.rate.codeResend.perMs / 1000 };
};

export const finishSignIn: Handler<'finishSignIn'> = async (context, { body, address }) => {
  const { keys, rates } = context;
  const { value } = identifierFrom(body);
  await rates.spend('signInsPerAddress', keys.hash('address', address));
  const identifierHash = keys.hash('identifier', value);
  const codeHash = keys.hash('code', `${value} ${body.code}`);
  const theirs = eq(signInCodes.identifierHash, identifierHash);

  // A wrong code returns instead of throwing, so that its try is committed.
  const session = await transact(context, async (work) => {
    const live = await work.tx
      .update(signInCodes)
      .set({ tries: sql`${signInCodes.tries} + 1` })
      .where(and(theirs, gt(signInCodes.expiresAt, work.now), lt(signInCodes.tries, tries)))
      .returning({ codeHash: signInCodes.codeHash });
    if (!live.some((code) => code.codeHash === codeHash)) return null;
    await work.tx.delete(signInCodes).where(theirs);
    return openSession(context, work, value);
  });
  if (!session) throw new Failure('wrong_code');

  await rates.reset('codeResend', identifierHash);
  return { token: session.token, user: await readMe(context, session.userId) };
};
