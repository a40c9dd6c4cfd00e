import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { ItemRow } from '@/components/ui/item-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { useShownHangs } from '@/hooks/people';
import { ShownHangRow } from './shown-hang-row';

const MOST_LISTED = 3;

/** The way from My Hangs to the people and messages that can still be reported. */
export function PartedHangs(): ReactNode {
  const { t } = useTranslation();
  const { items } = useShownHangs();
  const parted = items.filter((hang) => hang.parted).slice(0, MOST_LISTED);
  if (items.length === 0) return null;
  return (
    <Column gap="sm">
      {parted.length > 0 && <SectionHeading title={t('people.met.parted')} />}
      <Card rows>
        {parted.map((hang) => (
          <ShownHangRow key={hang.id} hang={hang} />
        ))}
        <ItemRow
          icon="flag"
          title={t('people.met.entry')}
          subtitle={t('people.met.entryHint')}
          onPress={() => router.push('/met')}
        />
      </Card>
    </Column>
  );
}
