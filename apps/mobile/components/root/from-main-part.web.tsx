// The router's own async routes would put whatever two screens share into the first download, and
// a screen that was never visited couldn't open offline.
import { useEffect } from 'react';
import { create } from 'zustand';
import { StartingScreen } from './starting-screen';

const RETRY_MS = 3000;

const useMainPart = create<Partial<typeof import('./main-part')>>(() => ({}));
let download: Promise<unknown> | undefined;

// React's `lazy` never tries again after a failure, which on roaming data is routine.
function fetchMainPart(): void {
  download ??= import('./main-part').then(useMainPart.setState, () => {
    download = undefined;
    setTimeout(fetchMainPart, RETRY_MS);
  });
}

export const fromMainPart: typeof import('./from-main-part').fromMainPart = (
  name,
  meanwhile = <StartingScreen />,
) =>
  function FromMainPart() {
    const { MainPart } = useMainPart();
    useEffect(fetchMainPart, []);
    return MainPart ? <MainPart name={name} /> : meanwhile;
  };
