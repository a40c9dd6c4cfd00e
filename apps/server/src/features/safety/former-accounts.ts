/** Deleting an account sheds no report, suspension or block. */
import { limits } from '@crew-meetup/shared';
import {
  and,
  asc,
  eq,
  inArray,
  isNull,
  lte,
  ne,
  not,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Keys } from '../../adapters/keys';
import { blocks, formerAccounts, reports, users } from '../../db/schema';
import { found } from '../../failure';
import type { Account } from '../accounts/rows';
import type { Context } from '../context';
import { later } from '../time';
import type { Work } from '../transaction';
import { copyBlocksAcross } from './blocks';
import { contentIdsOf } from './content';
import { hideWritingsOf } from './hiding';
import { lockMailbox, mailboxOf } from './mailboxes';
import { suspend, suspensionOf } from './suspensions';

const isReportedOrBlocked = (id: SQLWrapper | string): SQL<boolean> => sql`(
  exists (select from reports where author_id = ${id} and state = 'open')
  or exists (select from blocks where blocked_id = ${id}))`;

/** For a deleted account: the copies and notes tend to name or describe the person. */
export async function eraseResolvedEvidence({ tx }: Work, authorId: string): Promise<void> {
  await tx
    .update(reports)
    .set({ snapshot: null, note: null })
    .where(and(eq(reports.authorId, authorId), ne(reports.state, 'open')));
}

/** Call it before the locked account's row goes. Of the person, only keyed hashes stay. */
export async function keepFormerAccount(
  keys: Keys,
  work: Work,
  { id, identifier, suspendedAt, suspensionReason }: Account,
  personHashes: string[],
): Promise<void> {
  const { tx } = work;
  const successor = (await lockMailbox(work, id)).accounts.find((other) => other.id !== id);
  const successorId = successor?.id ?? null;
  await tx.update(formerAccounts).set({ successorId }).where(eq(formerAccounts.successorId, id));
  await tx.update(blocks).set({ blockedAsShown: null }).where(eq(blocks.blockedId, id));
  await eraseResolvedEvidence(work, id);
  // Without an author they would pass the visibility filter.
  if (suspendedAt) await hideWritingsOf(work, id);

  const [facts] = await tx
    .select({
      mailbox: mailboxOf(identifier),
      isReportedOrBlocked: isReportedOrBlocked(id),
      contentIds: contentIdsOf(id),
    })
    .from(users)
    .where(eq(users.id, id));
  const { mailbox, contentIds } = found(facts);
  const reportableUntil = contentIds.length > 0 ? later(work.now, limits.reportableMs) : null;
  if (!suspendedAt && !facts?.isReportedOrBlocked && !reportableUntil) return;
  await tx.insert(formerAccounts).values({
    id,
    mailboxHash: keys.hash('identifier', mailbox),
    personHashes,
    successorId,
    suspendedAt,
    suspensionReason,
    contentIds,
    reportableUntil,
  });
}

/** Gives an account that signs in the suspension and the blocks of its mailbox's other accounts. */
export async function inheritFromMailbox(
  keys: Keys,
  work: Work,
  { id, identifier }: Pick<Account, 'id' | 'identifier'>,
): Promise<void> {
  const { tx } = work;
  const accounts = await tx
    .select({ mailbox: mailboxOf(users.identifier) })
    .from(users)
    .where(eq(mailboxOf(users.identifier), mailboxOf(identifier)))
    .orderBy(asc(users.id))
    .for('no key update');
  const hashOf = (spelling: string): string => keys.hash('identifier', spelling);
  const mailboxHash = hashOf(found(accounts[0]).mailbox);
  // Version 0.1.0 stored the hash of the address as it was spelt.
  const asSpelt = [identifier, identifier.replace(/\+[^@]*@/, '@')].map(hashOf);
  const former = await tx
    .update(formerAccounts)
    .set({ mailboxHash, successorId: id })
    .where(inArray(formerAccounts.mailboxHash, [mailboxHash, ...asSpelt]))
    .returning({ id: formerAccounts.id });
  if (accounts.length + former.length === 1) return;

  const mailbox = await lockMailbox(work, id);
  await copyBlocksAcross(work, mailbox);
  if (suspensionOf(mailbox)) await suspend(work, mailbox);
}

export async function sweepFormerAccounts({ db, clock }: Context): Promise<void> {
  const { id, suspendedAt, reportableUntil } = formerAccounts;
  await db
    .update(formerAccounts)
    .set({ contentIds: [], reportableUntil: null })
    .where(lte(reportableUntil, clock()));
  await db
    .delete(formerAccounts)
    .where(and(isNull(suspendedAt), isNull(reportableUntil), not(isReportedOrBlocked(id))));
}
