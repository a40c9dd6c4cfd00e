import type { HangCard } from '@crew-meetup/shared';
import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Point } from '@/components/ui/point';
import { Sheet } from '@/components/ui/sheet';
import { useFirstJoin } from '@/hooks/hang-joining';

const TIPS = [
  { name: 'public', icon: 'mapMarker' },
  { name: 'tell', icon: 'users' },
  { name: 'leave', icon: 'shieldCheck' },
] as const;

/** Opens once, when one of the screen's hangs shows the member's first seat. */
export function FirstJoinAdvice({ hangs }: { hangs: HangCard[] }): ReactNode {
  const { t } = useTranslation();
  const { hangId, markAdviceSeen } = useFirstJoin();
  const isFocused = useIsFocused();
  return (
    <Sheet
      open={isFocused && hangs.some(({ id, relation }) => id === hangId && relation === 'guest')}
      title={t('hangs.advice.title')}
      onClose={markAdviceSeen}
      footer={
        <>
          <Button label={t('hangs.advice.done')} onPress={markAdviceSeen} />
          <Button
            variant="ghost"
            label={t('hangs.advice.guide')}
            onPress={() => {
              markAdviceSeen();
              router.push('/safety');
            }}
          />
        </>
      }
    >
      {TIPS.map(({ name, icon }) => (
        <Point
          key={name}
          icon={icon}
          title={t(`hangs.advice.${name}.title`)}
          body={t(`hangs.advice.${name}.body`)}
        />
      ))}
    </Sheet>
  );
}
