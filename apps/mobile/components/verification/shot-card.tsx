import { photoKinds, type PhotoKind } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Bullet } from '@/components/ui/bullet';
import { Text } from '@/components/ui/text';
import { makeStyles, radius, space } from '@/theme';
import { ShotGuide } from './shot-guide';

interface ShotCardProps {
  kind: PhotoKind;
  photo?: string;
  /** Shows the guide, or the photo at full width. Otherwise the card is one line. */
  open: boolean;
  locked: boolean;
  onRetake(): void;
}

export function ShotCard({ kind, photo, open, locked, onRetake }: ShotCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const preview = photo && (
    <Image
      source={{ uri: photo }}
      alt={t(`verification.${kind}.preview`)}
      aria-label={t(`verification.${kind}.preview`)}
      resizeMode={open ? 'contain' : 'cover'}
      style={[styles.photo, open ? styles.large : styles.thumbnail]}
    />
  );
  return (
    <Card variant={open || photo ? 'raised' : 'inset'} style={styles.card}>
      <Row gap="md" wrap>
        {(!open && preview) || (
          <View aria-hidden style={[styles.step, Boolean(photo) && styles.done]}>
            {photo ? (
              <Icon name="check" color="good" />
            ) : (
              <Text preset="code" color="accent" maxFontSizeMultiplier={1}>
                {`0${photoKinds.indexOf(kind) + 1}`}
              </Text>
            )}
          </View>
        )}
        <Text
          preset="heading"
          level={2}
          color={open || photo ? 'ink' : 'muted'}
          style={styles.title}
        >
          {t(`verification.${kind}.title`)}
        </Text>
        {Boolean(photo) && (
          <Button
            compact
            variant="ghost"
            label={t('verification.capture.retake')}
            aria-label={t(`verification.${kind}.retake`)}
            disabled={locked}
            onPress={onRetake}
            style={styles.retake}
          />
        )}
      </Row>
      {open &&
        (preview || (
          <>
            <ShotGuide kind={kind} />
            <Bullet icon="checkCircle" color="good">
              {t(`verification.${kind}.shows`)}
            </Bullet>
            <Bullet icon="eyeSlash">{t(`verification.${kind}.hides`)}</Bullet>
          </>
        ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: space.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  step: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  done: { backgroundColor: colors.goodTint },
  retake: { paddingHorizontal: space.sm, marginVertical: -space.sm },
  photo: { borderRadius: radius.input, backgroundColor: colors.inset },
  thumbnail: { width: 56, height: 56 },
  large: { width: '100%', height: 220 },
}));
