/**
 * Many crew use an employer's mailbox. So an email or text is made from kinds alone, and nothing
 * here is given an airport, title, place, time, name, reason or message.
 */
import type { NoticeKind } from '@crew-meetup/shared';
import { upperFirst } from 'es-toolkit';
import type { OutgoingMessage } from '../../adapters/senders';
import type { OperatorDetails } from '../context';

export interface Wording {
  words: string;
  /** Texts cost the operator money, so they are for what can't wait. */
  byText?: true;
}

// The result itself is left to the app, since a reviewer can still undo it.
const REVIEWED: Wording = { words: 'your crew verification has a result', byText: true };

/** The most pressing first, since that one is the subject. Null stays in the app. */
const wordings: Record<NoticeKind, Wording | null> = {
  hang_cancelled: { words: 'a hang was cancelled', byText: true },
  hang_hidden: { words: 'your hang is no longer listed', byText: true },
  hang_removed: { words: 'you are no longer in a hang' },
  hang_moved: { words: 'the time of a hang changed', byText: true },
  hang_changed: { words: 'the meeting area of a hang changed', byText: true },
  verification_approved: REVIEWED,
  verification_rejected: REVIEWED,
  verification_revoked: REVIEWED,
  verification_expired: { words: 'your crew verification needs new photos', byText: true },
  badge_expired: { words: 'your crew verification has run out' },
  badge_expiring: { words: 'your crew verification needs renewing soon' },
  spot_open: { words: 'a spot opened in a hang' },
  guest_joined: { words: 'someone joined your hang' },
  guest_left: { words: 'someone left your hang' },
  messages_unread: { words: 'you have unread messages' },
  report_reviewed: null,
};

export const outgoingWording = (notice: {
  kind: NoticeKind;
  areaChanged?: boolean;
}): Wording | null =>
  notice.kind === 'hang_changed' && !notice.areaChanged ? null : wordings[notice.kind];

export const openTheApp = ({ publicUrl }: OperatorDetails): string =>
  publicUrl ? `Open the app to see more: ${publicUrl}` : 'Open the app to see more.';

/** One message for all of a member's news, or null when there is none. */
export function outgoingMessage(
  news: Wording[],
  operator: OperatorDetails,
): OutgoingMessage | null {
  const lines = [...new Set(Object.values(wordings))].flatMap((wording) =>
    wording && news.includes(wording) ? wording.words : [],
  );
  if (lines.length === 0) return null;
  return {
    subject: `Crew Meetup: ${lines[0]}`,
    text: [
      lines.map((words) => `${upperFirst(words)}.`).join('\n'),
      openTheApp(operator),
      'You can turn these emails off in Settings, under Notifications.',
    ].join('\n\n'),
  };
}
