/**
 * A notice is withdrawn by ceasing to be true. Every list, count, frame and email asks here, so
 * nothing that changes a hang, a block or a review has to remember which notices it outdates.
 */
import type { NoticeKind } from '@crew-meetup/shared';
import { sql, type SQL } from 'drizzle-orm';
import { endedIfStartedBy, notOver, openAt, unreadCount } from '../../db/hang-conditions';
import {
  hangMembers,
  hangs,
  notices,
  users,
  verifications,
  type SeatStatus,
} from '../../db/schema';
import { hasBlocked, personShownTo } from '../../db/visibility';

const account = (condition: SQL): SQL =>
  sql`exists (select from users where ${users.id} = ${notices.userId} and ${condition})`;

const hang = (condition: SQL): SQL =>
  sql`exists (select from hangs where ${hangs.id} = ${notices.hangId} and ${condition})`;

const latestSubmissionIs = (state: string): SQL =>
  account(sql`${users.verificationId} = ${notices.verificationId} and exists (
    select from verifications
    where ${verifications.id} = ${notices.verificationId} and ${verifications.state} = ${state})`);

const ownMemberRow = (condition: SQL): SQL => sql`exists (
  select from hang_members
  where ${hangMembers.hangId} = ${notices.hangId} and ${hangMembers.userId} = ${notices.userId}
    and ${condition})`;

const hasStatus = (status: SeatStatus): SQL =>
  ownMemberRow(sql`${hangMembers.standing} = ${status}`);

const someSeat = (condition: SQL): SQL => sql`exists (
  select from hang_members seat
  where seat.hang_id = ${notices.hangId} and seat.standing = 'seated' and ${condition})`;

const seated = sql`seat.user_id`;
const presentAt = (userId: SQL): SQL =>
  sql`(select airport_iata from presence where presence.user_id = ${userId})`;
const ownAirport = sql`coalesce(${presentAt(sql`${notices.userId}`)}, ${sql.placeholder('claimedAirport')})`;

// As for the hang itself, the member's own block counts only against someone whom they would see
// by name. Blocking the host ends the wait.
const hiddenByBlock = someSeat(sql`(${hasBlocked(seated, notices.userId)} or (
  ${hasBlocked(notices.userId, seated)}
  and ${presentAt(seated)} = ${hangs.airportIata} and ${ownAirport} = ${hangs.airportIata}))`);

const isVerified = account(sql`${users.status} = 'verified'`);
const awaitsReview = sql`exists (
  select from verifications
  where ${verifications.userId} = ${notices.userId} and ${verifications.state} = 'pending')`;
const goesAhead = hang(notOver(sql.placeholder('endedBy')));
const isGoing = sql`${goesAhead} and ${hasStatus('seated')}`;
const always = sql`true`;

const conditions: Record<NoticeKind, SQL> = {
  verification_approved: sql`${isVerified} and ${latestSubmissionIs('approved')}`,
  verification_rejected: latestSubmissionIs('rejected'),
  verification_expired: latestSubmissionIs('expired'),
  verification_revoked: sql`not ${isVerified}`,
  badge_expiring: sql`${isVerified} and not ${awaitsReview}
    and ${account(sql`${users.approvalId} = ${notices.verificationId}`)}`,
  badge_expired: account(sql`${users.status} = 'unverified'`),
  report_reviewed: always,
  hang_cancelled: always,
  hang_hidden: hang(sql`${hangs.hidden}`),
  hang_removed: always,
  hang_moved: sql`${isGoing}
    and ${hang(sql`${hangs.startAt} <> (${notices.movedFrom} ->> 'startAt')::timestamptz`)}`,
  hang_changed: isGoing,
  guest_joined: sql`${goesAhead} and exists (
    select from users where ${users.id} = ${notices.guestId} and ${personShownTo(notices.userId)})`,
  // A block only takes the name off this one, so that nobody leaves unnoticed.
  guest_left: sql`${goesAhead} and not ${someSeat(sql`${seated} = ${notices.guestId}`)}`,
  messages_unread: sql`${hang(sql`not ${hangs.hidden}`)} and ${ownMemberRow(sql`${unreadCount} > 0`)}`,
  spot_open: sql`${hasStatus('waiting')}
    and ${hang(sql`${openAt(sql.placeholder('now'))} and not ${hiddenByBlock}`)}`,
};

/** For a `notices` row, in a prepared statement that is given `stillTrueValues`. */
export const stillTrue = sql<boolean>`(case ${notices.kind} ${sql.join(
  Object.entries(conditions).map(([kind, condition]) => sql`when ${kind} then ${condition}`),
  sql` `,
)} end)`;

export const stillTrueValues = (
  now: Date,
  claimedAirport: string | null = null,
): Record<string, unknown> => ({ now, endedBy: endedIfStartedBy(now), claimedAirport });
