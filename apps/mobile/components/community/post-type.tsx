import type { PostType } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import type { Tone } from '@/theme';

export const POST_LOOKS: Record<PostType, { icon: IconName; tone: Tone }> = {
  tip: { icon: 'tip', tone: 'good' },
  question: { icon: 'question', tone: 'accent' },
  trip_report: { icon: 'tripReport', tone: 'verified' },
};

export function PostTypeTag({ type }: { type: PostType }): ReactNode {
  const { t } = useTranslation();
  return <Tag {...POST_LOOKS[type]} label={t(`community.types.${type}`)} />;
}
