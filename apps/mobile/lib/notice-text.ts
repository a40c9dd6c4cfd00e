import type { Me, Notice } from '@crew-meetup/shared';
import type { Href } from 'expo-router';
import { describeCountdown, describeStart } from './hang-time';
import { t } from './i18n';

export const noticeText = ({ kind, hangTitle, guest, areaText }: Notice): string =>
  t(`notices.kinds.${areaText ? 'area_changed' : kind}`, {
    title: hangTitle ?? '',
    name: guest?.firstName ?? t('notices.aGuest'),
  });

/** The line under `noticeText`, if there is more to say. */
export function noticeDetail({ move, spot, areaText, reason }: Notice, now: Date): string | null {
  if (spot) return t('notices.starts', { when: describeCountdown(new Date(spot.closesAt), now) });
  if (!move) return areaText ?? reason;
  return t('notices.move', {
    from: describeStart(move.from, now),
    to: describeStart(move.to, now),
  });
}

const ASKS_FOR_PHOTOS: Notice['kind'][] = [
  'verification_rejected',
  'verification_expired',
  'badge_expiring',
];

/** An applicant's one screen says all that their notices do, and a removed guest has no hang. */
export function noticeDestination(notice: Notice, me: Me | undefined): Href | undefined {
  const { kind, hangId, hangHidden } = notice;
  if (me?.status !== 'verified' || hangHidden || kind === 'hang_removed') return undefined;
  if (hangId) return `/hangs/${hangId}`;
  return ASKS_FOR_PHOTOS.includes(kind) ? '/reverify' : undefined;
}
