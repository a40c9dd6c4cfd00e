import type { Me } from '@crew-meetup/shared';
import { useState } from 'react';
import { useAccount } from './account';
import { useOnline } from './online';
import { useWrite } from './write';

export interface AccountSwitch {
  value: boolean;
  unavailable: boolean;
  onChange(value: boolean): void;
}

/** Moves at once on a slow link, and moves back if the server doesn't take it. */
export function useAccountSwitch(
  stored: boolean,
  send: (value: boolean) => Promise<Me>,
): AccountSwitch {
  const { setMe } = useAccount();
  const [wanted, setWanted] = useState(stored);
  const write = useWrite(
    (value: boolean) => {
      setWanted(value);
      return send(value);
    },
    { onSuccess: setMe },
  );
  return {
    value: write.isPending ? wanted : stored,
    unavailable: !useOnline(),
    onChange: (value) => void (write.isPending || write.run(value)),
  };
}
