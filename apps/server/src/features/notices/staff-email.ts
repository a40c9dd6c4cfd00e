import { MINUTE_MS } from '@crew-meetup/shared';
import { eq, lte } from 'drizzle-orm';
import type { OutgoingMessage } from '../../adapters/senders';
import { staffEmails } from '../../db/schema';
import type { Context } from '../context';
import { later } from '../time';
import { openTheApp } from './outgoing-message';

const RETRY_MS = MINUTE_MS / 2;

interface StaffEmail extends OutgoingMessage {
  topic: string;
  /** Each address gets at most one email about the topic in this time, from all processes. */
  everyMs: number;
  /** All staff, unless it says otherwise. */
  to?: Iterable<string>;
}

/** For a sweep to call for as long as there is something to say, which also retries a failed send. */
export async function emailStaff(context: Context, email: StaffEmail): Promise<void> {
  const { db, senders, keys, log } = context;
  const { topic, everyMs, subject, to = context.staff } = email;
  const now = context.clock();
  const text = `${email.text}\n\n${openTheApp(context.operator)}`;

  async function sendOnce(address: string): Promise<void> {
    const key = keys.hash('identifier', `${topic} ${address}`);
    const claim = { nextAt: later(now, RETRY_MS) };
    const claimed = await db
      .insert(staffEmails)
      .values({ key, ...claim })
      .onConflictDoUpdate({
        target: staffEmails.key,
        set: claim,
        setWhere: lte(staffEmails.nextAt, now),
      })
      .returning();
    if (claimed.length === 0) return;
    await senders.email?.(address, { subject, text });
    await db
      .update(staffEmails)
      .set({ nextAt: later(now, everyMs) })
      .where(eq(staffEmails.key, key));
  }

  const addresses = [...to].filter((identifier) => identifier.includes('@'));
  await Promise.all(
    addresses.map((address) =>
      sendOnce(address).catch((err: unknown) =>
        log.warn({ err }, 'An email to staff was not sent'),
      ),
    ),
  );
}
