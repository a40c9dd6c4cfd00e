import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Divider, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useScreenInFront } from '@/components/ui/use-screen-in-front';
import { useMe } from '@/hooks/account';
import { useUnreadNotice } from '@/hooks/notices';
import { isInForeground } from '@/services/foreground';
import { CrewPass } from './crew-pass';
import { PASS_MARGIN } from './ticket';
import { VisibilityQuestion } from './visibility-question';

function HowHangsWork(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column role="list">
      {(['see', 'join', 'meet'] as const).map((step, index) => (
        <Row key={step} role="listitem" gap="md" style={{ alignItems: 'baseline' }}>
          <Text aria-hidden preset="code" color="accent">{`0${index + 1}`}</Text>
          <View style={{ flex: 1 }}>
            <Text preset="strong">{t(`home.crewPass.${step}.title`)}</Text>
            <Text preset="caption" color="muted">
              {t(`home.crewPass.${step}.body`)}
            </Text>
          </View>
        </Row>
      ))}
    </Column>
  );
}

/** The crew pass: a new member's until they have chosen their visibility, and after a change. */
export function Approval(): ReactNode {
  const { t } = useTranslation();
  const { profile, visibilityChosen, verification } = useMe();
  const { notice, markRead } = useUnreadNotice('verification_approved');
  const isInFront = useScreenInFront();
  // The question keeps the pass on screen, so its notice needn't follow by email.
  useEffect(() => {
    if (!visibilityChosen && isInFront && isInForeground()) markRead();
  });

  const changeWasApproved = notice && !verification?.isRenewal;
  if (!profile || (visibilityChosen && !changeWasApproved)) return null;
  return (
    <Card role="region" aria-label={t('home.crewPass.label')} style={{ gap: 0, padding: 0 }}>
      <CrewPass profile={profile} />
      <Column gap="lg" style={{ padding: PASS_MARGIN }}>
        {visibilityChosen ? (
          <Button compact variant="ink" label={t('home.crewPass.dismiss')} onPress={markRead} />
        ) : (
          <>
            <HowHangsWork />
            <Divider />
            <VisibilityQuestion />
          </>
        )}
      </Column>
    </Card>
  );
}
