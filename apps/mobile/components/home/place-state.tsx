import { openSettings } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { EmptyState, LoadingState } from '@/components/ui/states';
import { usePlace } from '@/hooks/presence';
import type { Place } from '@/lib/place';
import { readLocationPermission } from '@/services/location';
import { showToast } from '@/stores/toasts';

const ICONS = {
  not_asked: 'mapMarker',
  denied: 'mapMarkerSlash',
  unsure: 'globe',
  away: 'planeDeparture',
} as const;

interface PlaceStateProps {
  state: Exclude<Place['state'], 'at_airport'>;
  awayMessage?: string;
  children?: ReactNode;
}

/** Why there is no airport to show, and the one thing that could change that. */
export function PlaceState({ state, awayMessage, children }: PlaceStateProps): ReactNode {
  const { t } = useTranslation();
  const { askPermission, recheck } = usePlace();
  const [busy, setBusy] = useState(false);
  if (state === 'checking') return <LoadingState message={t('home.place.checking')} />;

  async function act(): Promise<void> {
    if (state === 'denied') {
      // Android reports a lapsed "Only this time" as a refusal, though it would ask again.
      if (Platform.OS === 'android' && (await readLocationPermission(true)) === 'granted')
        return recheck();
      // Coming back from Settings checks again. A page can't open a browser's settings.
      if (Platform.OS !== 'web') return openSettings();
      showToast(t('home.place.browserSettings'));
    }
    setBusy(true);
    await (state === 'not_asked' ? askPermission() : recheck());
    setBusy(false);
  }

  const needsPermission = state === 'not_asked' || state === 'denied';
  return (
    <EmptyState
      icon={ICONS[state]}
      title={t(`home.place.${state}.title`)}
      message={(state === 'away' && awayMessage) || t(`home.place.${state}.body`)}
      action={{
        label: t(`home.place.${state}.action`),
        variant: needsPermission ? 'primary' : 'secondary',
        busy,
        onPress: act,
      }}
    >
      {children}
    </EmptyState>
  );
}
