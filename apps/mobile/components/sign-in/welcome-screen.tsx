import { DAY_MS, limits } from '@crew-meetup/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PolicyLinks } from '@/components/policies/policy-links';
import { Banner } from '@/components/ui/banner';
import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { Screen } from '@/components/ui/screen';
import { InkScreen } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/text';
import { useSessionEndedByServer } from '@/hooks/account';
import { useResumeSignIn } from '@/hooks/sign-in';
import { space } from '@/theme';
import { WelcomePicture } from './welcome-picture';

/** `children` go above the ways of signing in. */
export function WelcomeScreen({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const wasSignedOut = useSessionEndedByServer();
  useResumeSignIn();
  return (
    <InkScreen>
      <Screen>
        <Row gap="xs" style={{ justifyContent: 'center' }}>
          <BrandMark size={48} />
          <Text preset="title" level={1} style={{ flexShrink: 1 }}>
            {t('common.appName')}
          </Text>
        </Row>
        {wasSignedOut && (
          <Banner
            tone="warning"
            icon="signOut"
            title={t('signIn.welcome.signedOut.title')}
            message={t('signIn.welcome.signedOut.body', { days: limits.sessionIdleMs / DAY_MS })}
          />
        )}
        <WelcomePicture />
        <Column gap="sm" style={{ marginBottom: 'auto', paddingBottom: space.sm }}>
          <Text preset="display" level={2} center>
            {t('signIn.welcome.headline')}
          </Text>
          <Text color="muted" center>
            {t('signIn.welcome.pitch')}
          </Text>
        </Column>
        {children}
        <Column gap="sm">
          <Button label={t('signIn.welcome.email')} onPress={() => router.navigate('/sign-in')} />
          <Button
            variant="secondary"
            label={t('signIn.welcome.phone')}
            onPress={() => router.navigate('/sign-in?method=phone')}
          />
        </Column>
        <View>
          <Text preset="caption" color="faint" center>
            {t('signIn.welcome.adults')}
            {'\n'}
            {t('signIn.welcome.independent')}
          </Text>
          <PolicyLinks />
        </View>
      </Screen>
    </InkScreen>
  );
}
