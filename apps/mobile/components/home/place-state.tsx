import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { IconTile } from '@/components/ui/icon-tile';
import { LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/account';
import { usePlace } from '@/hooks/presence';
import { describeFailure } from '@/lib/failure-words';
import type { Place } from '@/lib/place';
import { openLocationSettings } from '@/services/location';
import { showToast } from '@/stores/toasts';
import { space } from '@/theme';
import { Ticket } from './ticket';

const STATES = {
  not_asked: { icon: 'mapMarker', remedy: 'allow' },
  denied: { icon: 'mapMarkerSlash', remedy: 'openSettings' },
  approximate: { icon: 'mapMarker', remedy: 'openSettings' },
  unsure: { icon: 'globe', remedy: 'checkAgain' },
  away: { icon: 'planeDeparture', remedy: 'checkAgain' },
  unreported: { icon: 'alert', remedy: 'checkAgain' },
  elsewhere: { icon: 'devices', remedy: 'checkAgain' },
} as const;

interface PlaceStateProps {
  state: Exclude<Place['state'], 'at_airport'>;
  awayMessage?: string;
  stub?: ReactNode;
  /** Beside the button. */
  children?: ReactNode;
}

/** Why there is no airport to show, and the one thing that could change that. */
export function PlaceState({ state, awayMessage, stub, children }: PlaceStateProps): ReactNode {
  const { t } = useTranslation();
  const { presentAt } = useMe();
  const { error, askPermission, recheck } = usePlace();
  const [busy, setBusy] = useState(false);
  if (state === 'checking') {
    return (
      <Ticket stub={stub}>
        <LoadingState message={t('home.place.checking')} style={styles.checking} />
      </Ticket>
    );
  }
  const { icon, remedy } = STATES[state];

  async function applyRemedy(): Promise<void> {
    setBusy(true);
    if (remedy === 'openSettings') {
      // A page can't open a browser's settings.
      if (Platform.OS === 'web') showToast(t('home.place.browserSettings'));
      else await openLocationSettings();
    }
    await (remedy === 'allow' ? askPermission() : recheck());
  }

  return (
    <Ticket stub={stub}>
      <Column gap="lg" style={styles.explanation}>
        <IconTile icon={icon} tone={state === 'unreported' ? 'warning' : 'accent'} size={44} />
        <Column gap="xs">
          <Text preset="title" level={2}>
            {t(`home.place.${state}.title`, { airport: presentAt ?? '' })}
          </Text>
          <Text preset="detail" color="muted">
            {(state === 'away' && awayMessage) ||
              t(`home.place.${state}.body`, { cause: describeFailure(error) })}
          </Text>
        </Column>
        <Row wrap gap="md">
          <Button
            compact
            variant={remedy === 'checkAgain' ? 'secondary' : 'primary'}
            label={t(`home.place.${remedy}`)}
            busy={busy}
            onPress={() => applyRemedy().finally(() => setBusy(false))}
          />
          {children}
        </Row>
      </Column>
    </Ticket>
  );
}

const styles = StyleSheet.create({
  // As high as the pass that replaces it.
  checking: { paddingVertical: 5 },
  explanation: { paddingBottom: space.xs },
});
