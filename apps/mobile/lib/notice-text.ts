import type { Notice } from '@crew-meetup/shared';
import { t } from './i18n';

export const noticeText = ({ kind, hangTitle }: Notice): string =>
  t(`notices.${kind}`, { title: hangTitle ?? t('notices.untitled') });

export const isGoodNews = ({ kind }: Notice): boolean =>
  kind === 'verification_approved' || kind === 'spot_open';

/** Someone who was removed has nothing to do there, and a hang that staff hid has no title or page. */
export const hangToOpen = ({ kind, hangId, hangTitle }: Notice): string | null =>
  kind === 'hang_removed' || hangTitle === null ? null : hangId;
