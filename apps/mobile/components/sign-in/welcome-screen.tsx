import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { Point } from '@/components/ui/point';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { space } from '@/theme';

const POINTS = [
  ['verified', 'shieldCheck'],
  ['hangs', 'coffee'],
  ['private', 'eyeSlash'],
] as const;

/** `children` go above the ways of signing in. */
export function WelcomeScreen({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Column gap="xl" grow style={styles.pitch}>
        <Column style={styles.centred}>
          <BrandMark size={64} />
          <Column gap="xs">
            <Text preset="hero" level={1} center>
              {t('common.appName')}
            </Text>
            <Text color="muted" center>
              {t('signIn.welcome.headline')}
            </Text>
          </Column>
        </Column>
        <Column gap="lg" style={styles.points}>
          {POINTS.map(([point, icon]) => (
            <Point
              key={point}
              icon={icon}
              title={t(`signIn.welcome.points.${point}.title`)}
              body={t(`signIn.welcome.points.${point}.body`)}
            />
          ))}
        </Column>
      </Column>
      {children}
      <Column>
        <Button
          icon="mail"
          label={t('signIn.welcome.email')}
          onPress={() => router.navigate('/sign-in')}
        />
        <Button
          variant="secondary"
          icon="phone"
          label={t('signIn.welcome.phone')}
          onPress={() => router.navigate('/sign-in?method=phone')}
        />
      </Column>
      <Text preset="caption" color="muted" center>
        {t('signIn.welcome.adults')}
        {'\n'}
        {t('signIn.welcome.independent')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { justifyContent: 'center', flexBasis: 'auto', flexShrink: 0, paddingVertical: space.sm },
  centred: { alignItems: 'center' },
  points: { alignSelf: 'center', maxWidth: '100%' },
});
