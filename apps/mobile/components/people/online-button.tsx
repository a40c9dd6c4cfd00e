import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';
import { requireOnline, useOnline } from '@/hooks/online';

/** A small button that leads to a write. Offline it only says why it can't. */
export function OnlineButton({
  onPress,
  ...rest
}: ButtonProps & { onPress: () => void }): ReactNode {
  return (
    <Button
      compact
      variant="secondary"
      unavailable={!useOnline()}
      onPress={() => requireOnline() && onPress()}
      {...rest}
    />
  );
}
