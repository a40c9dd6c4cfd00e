import type { QueueEntry } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/flex';
import { Tag } from '@/components/ui/tag';
import { Text, type TextProps } from '@/components/ui/text';
import { useProfileWords } from '@/hooks/profile';

interface ApplicantSummaryProps {
  entry: QueueEntry;
  nameStyle: Pick<TextProps, 'preset' | 'level'>;

  children?: ReactNode;
}

/** What the badge has to agree with, and what kind of submission this is. */
export function ApplicantSummary({ entry, nameStyle, children }: ApplicantSummaryProps): ReactNode {
  const { t } = useTranslation();
  const words = useProfileWords()(entry.profile);
  return (
    <Column gap="xs">
      <Row wrap style={{ rowGap: 2 }}>
        <Text {...nameStyle} style={{ flexShrink: 1, maxWidth: '100%' }}>
          {words.displayName}
        </Text>
        {entry.isReverification && <Tag tone="verified" label={t('review.marks.reverification')} />}
        {entry.isResubmission && <Tag tone="warning" label={t('review.marks.resubmission')} />}
      </Row>
      <Text preset="detail" color="muted">
        {[words.airlineCode, words.role, entry.profile.homeBaseIata].join(' · ')}
      </Text>
      {children}
    </Column>
  );
}
