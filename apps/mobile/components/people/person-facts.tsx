import type { Person } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ItemRow } from '@/components/ui/item-row';
import { useReference } from '@/hooks/reference';

/** The base is where they are rostered from. Where they are now is never shown. */
export function PersonFacts({ airlineCode, role, homeBaseIata }: Person): ReactNode {
  const { t } = useTranslation();
  const airline = useReference('airlines')?.airlineByCode(airlineCode);
  const base = useReference('airports')?.airportByCode(homeBaseIata);
  return (
    <Card rows>
      <ItemRow
        icon="plane"
        title={airline?.name ?? airlineCode}
        subtitle={t(`profile.roles.${role}`)}
      />
      <ItemRow
        icon="home"
        title={t('people.basedAt', { base: homeBaseIata })}
        subtitle={base?.name}
      />
    </Card>
  );
}
