import { z } from 'zod';
import { limits } from '../limits';
import { errorSchema } from './error-body';
import { airportCode, id, paragraphs, requestKey } from './fields';
import { hangStateSchema } from './hangs';
import { noticeSchema } from './notices';
import { messageSchema } from './thread';

export const SOCKET_PATH = '/socket';

/** Browsers can't set a header on the handshake, so they offer this subprotocol, then the token. */
export const BEARER_PROTOCOL = 'bearer';

/** A refused handshake gets the HTTP error instead. */
export const closeCodes = { no_session: 4401, suspended: 4403, too_often: 4429 } as const;

export const messageBodyInput = paragraphs('message');

/** The client's own number for one request to follow. The frames that answer it repeat it. */
const followId = z.int();
const pages = z.int().min(1).max(limits.socket.followedPages).optional();
const checksums = z.array(z.int()).max(limits.socket.followedPages * limits.page.size);

// Open records, so that one item of a kind that a client doesn't know can't void the whole frame.
// The server has passed each value through its route's schema.
const fieldChangesSchema = z.object({
  set: z.record(z.string(), z.unknown()).optional(),
  unset: z.array(z.string()).optional(),
});
export type FieldChanges = z.output<typeof fieldChangesSchema>;

const listStepSchema = z.union([
  /** The old list's items from the first index up to the second. */
  z.tuple([z.int(), z.int()]),
  /** The old item at `from` with these changes, or else a new item. */
  fieldChangesSchema.extend({ from: z.int().optional() }),
]);
export type ListStep = z.output<typeof listStepSchema>;

const changesSchema = fieldChangesSchema.extend({
  lists: z.record(z.string(), z.array(listStepSchema)).optional(),
});
export type Changes = z.output<typeof changesSchema>;

export const clientFrameSchema = z.discriminatedUnion('type', [
  /** Subscribes a participant to the thread. It takes no seat. */
  z.object({ type: z.literal('join_hang'), hangId: id }),
  z.object({ type: z.literal('leave_hang'), hangId: id }),
  /** Sent again with the same `clientId`, it is stored once. */
  z.object({
    type: z.literal('message'),
    hangId: id,
    body: messageBodyInput,
    clientId: requestKey.optional(),
  }),
  /** The socket's `Airport-Code`: where an invisible member wants to hear of changes. */
  z.object({ type: z.literal('watch_airport'), airportIata: airportCode.nullable() }),
  /** Asks for `changes` to Home in place of `presence_changed` and `hangs_changed`. */
  z.object({
    type: z.literal('follow_home'),
    followId,
    airportIata: airportCode,
    crewPages: pages,
    hangPages: pages,
    /** The `checksumOf` each item that the client has, in its order. */
    held: z.object({ crew: checksums, hangs: checksums }).optional(),
  }),
  /** Ends all three. */
  z.object({ type: z.literal('unfollow_home') }),
  /** Asks for `changes` to a hang's detail. `held` is the `checksumOf` the client's copy. */
  z.object({ type: z.literal('follow_hang'), followId, hangId: id, held: z.int().optional() }),
  z.object({ type: z.literal('unfollow_hang'), hangId: id }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.output<typeof clientFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  /** Every message after `lastSeq` will arrive, in order. Fetch the earlier ones now. */
  z.object({ type: z.literal('subscribed'), hangId: z.string(), lastSeq: z.number() }),
  messageSchema.extend({ type: z.literal('message') }),
  /** To the sender of a message with a `clientId`, once it is stored. */
  z.object({ type: z.literal('sent'), clientId: z.string(), message: messageSchema }),
  /** To a hang's participants, and once to someone who stops being one. */
  z.object({
    type: z.literal('hang_state'),
    hangId: z.string(),
    state: hangStateSchema,
    maxSize: z.number(),
    spotsLeft: z.number(),
  }),
  /** How many of others' messages in a hang the viewer has not read. */
  z.object({ type: z.literal('unread'), hangId: z.string(), unread: z.number() }),
  z.object({ type: z.literal('notice'), notice: noticeSchema }),
  /** How a followed answer differs from the last. The first comes at once. */
  z.object({ type: z.literal('changes'), followId, ...changesSchema.shape }),
  /** Its route would now refuse. Changes resume if that passes. */
  z.object({ type: z.literal('unavailable'), followId }),
  // The next seven name nobody: they only say what to fetch again.
  z.object({ type: z.literal('presence_changed') }),
  /** Some hang at the viewer's airport. */
  z.object({ type: z.literal('hangs_changed') }),
  /** Some hang that the viewer waits for. */
  z.object({ type: z.literal('waiting_changed') }),
  /** The member has blocked or unblocked someone, on any device. */
  z.object({ type: z.literal('blocks_changed') }),
  /** The member has written or deleted a post or comment, on any device. */
  z.object({ type: z.literal('posts_changed') }),
  z.object({ type: z.literal('notices_changed') }),
  /** The viewer's own account or notices. */
  z.object({ type: z.literal('account_changed') }),
  /** To staff: the verification or report queue. */
  z.object({ type: z.literal('queue_changed') }),
  /** Events may have been missed: everything. */
  z.object({ type: z.literal('resync'), spreadMs: z.number().optional() }),
  /** The socket is about to close. Once back, wait a random part of `spreadMs` before fetching again. */
  z.object({ type: z.literal('stopping'), spreadMs: z.number() }),
  z.object({ type: z.literal('pong') }),
  z.object({
    type: z.literal('error'),
    error: errorSchema,
    hangId: z.string().optional(),
    clientId: z.string().optional(),
    followId: followId.optional(),
  }),
]);
export type ServerFrame = z.output<typeof serverFrameSchema>;
