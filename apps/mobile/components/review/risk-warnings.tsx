import type { ReviewWarning, Risks } from '@crew-meetup/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import { Text } from '@/components/ui/text';
import { useBadgeWords } from '@/hooks/review';
import { makeStyles, radius, size, space } from '@/theme';

// A second account is most often someone who lost a mailbox.
const isGrave = (warning: ReviewWarning): boolean => warning !== 'same_person';

/** What the service knows against a member, and the other accounts behind it. */
export function RiskWarnings({ warnings, matches }: Risks): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { factsOf } = useBadgeWords();
  const [gravest] = warnings;
  if (!gravest) return null;
  const tone = isGrave(gravest) ? 'danger' : 'warning';
  return (
    <Column
      gap="sm"
      role="group"
      aria-label={t('review.warnings.title')}
      style={[styles.box, styles[tone]]}
    >
      {warnings.map((warning) => (
        <Row key={warning} style={styles.line}>
          <Icon name={isGrave(warning) ? 'alert' : 'warning'} color={tone} />
          <Column grow style={styles.words}>
            <Text preset="strong">{t(`review.warnings.${warning}.title`)}</Text>
            {warning === gravest && (
              <Text preset="detail">{t(`review.warnings.${warning}.advice`)}</Text>
            )}
          </Column>
        </Row>
      ))}
      {matches.map((match) => (
        <ItemRow
          key={match.memberId}
          title={match.displayName}
          subtitle={[
            factsOf(match),
            ...match.warnings.map((warning) => t(`review.warnings.${warning}.mark`)),
          ].join(' · ')}
          onPress={() => router.push(`/staff/members/${match.memberId}`)}
          style={styles.match}
        />
      ))}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { padding: space.md, borderRadius: radius.card },
  danger: { backgroundColor: colors.dangerTint },
  warning: { backgroundColor: colors.warningTint },
  line: { alignItems: 'flex-start' },
  words: { gap: 0 },
  match: {
    minHeight: size.touch,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
}));
