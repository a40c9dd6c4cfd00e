import type { Notice } from '@crew-meetup/shared';
import { t } from './i18n';

export const noticeText = ({ kind, hangTitle }: Notice): string =>
  t(`notices.${kind}`, { title: hangTitle ?? t('notices.untitled') });

export const isGoodNews = ({ kind }: Notice): boolean =>
  kind === 'verification_approved' || kind === 'spot_open';
