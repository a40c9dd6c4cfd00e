import type { BadgeFacts, QueueEntry } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/flex';
import { Tag } from '@/components/ui/tag';
import { Text, type TextProps } from '@/components/ui/text';
import { useBadgeWords } from '@/hooks/review';

const MARKS = [
  ['isReverification', 'verified'],
  ['isRenewal', 'verified'],
  ['isResubmission', 'warning'],
] as const;

interface ApplicantSummaryProps {
  entry: Partial<Omit<QueueEntry, 'profile'>> & { profile: BadgeFacts };
  nameStyle: Pick<TextProps, 'preset' | 'level'>;
  children?: ReactNode;
}

/** What the badge has to agree with, and what kind of submission this is. */
export function ApplicantSummary({ entry, nameStyle, children }: ApplicantSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { factsOf } = useBadgeWords();
  return (
    <Column style={{ gap: 2 }}>
      <Row wrap style={{ rowGap: 2 }}>
        <Text {...nameStyle} style={{ flexShrink: 1, maxWidth: '100%' }}>
          {entry.profile.displayName}
        </Text>
        {MARKS.map(
          ([mark, tone]) =>
            entry[mark] && <Tag key={mark} tone={tone} label={t(`review.marks.${mark}`)} />,
        )}
      </Row>
      <Text preset="detail" color="muted">
        {factsOf(entry.profile)}
      </Text>
      {children}
    </Column>
  );
}
