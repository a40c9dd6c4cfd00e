import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/data/query-state';
import { PlaceState } from '@/components/home/place-state';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useMe } from '@/hooks/account';
import { useHang } from '@/hooks/hangs';
import { useHome } from '@/hooks/home';
import { isCurrent } from '@/hooks/membership';
import { HangForm } from './hang-form';

/** Whatever would stop the hang is said before the form is filled in. */
export function CreateHangScreen(): ReactNode {
  const { t } = useTranslation();
  const { again } = useLocalSearchParams<{ again?: string }>();
  const past = useHang(again);
  const { state, query } = useHome();
  const { entitlement } = useMe();
  const instead = (content: ReactNode): ReactNode => (
    <Screen title={t('hangs.createHang')}>{content}</Screen>
  );

  if (!isCurrent(entitlement)) {
    return instead(
      <EmptyState
        icon="star"
        title={t('hangs.form.membershipTitle')}
        action={{
          variant: 'primary',
          label: t('hangs.form.membershipAction'),
          onPress: () => router.push('/membership'),
        }}
      />,
    );
  }
  if (state !== 'at_airport') {
    return instead(<PlaceState state={state} awayMessage={t('hangs.form.away')} />);
  }
  if (!query.data) return instead(<QueryState query={query} />);
  if (again && !past.data) return instead(<QueryState query={past} />);
  return <HangForm key={query.data.airport.iata} home={query.data} past={past.data} />;
}
