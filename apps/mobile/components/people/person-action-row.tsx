import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { ItemRow } from '@/components/ui/item-row';
import { requireOnline, useOnline } from '@/hooks/online';

interface PersonActionRowProps {
  name: string;
  subtitle?: string;
  label: string;
  /** Names the person too, since every row's button reads the same. */
  spokenLabel: string;
  onPress: () => void;
}

/** Someone in a list, with one button that needs a connection. */
export function PersonActionRow(props: PersonActionRowProps): ReactNode {
  const { name, subtitle, label, spokenLabel, onPress } = props;
  return (
    <ItemRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={subtitle}
      trailing={
        <Button
          compact
          variant="secondary"
          label={label}
          aria-label={spokenLabel}
          unavailable={!useOnline()}
          onPress={() => requireOnline() && onPress()}
        />
      }
    />
  );
}
