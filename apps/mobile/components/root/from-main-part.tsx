import type { ComponentType, ReactNode } from 'react';
import { MainPart, type ScreenName } from './main-part';

/** `meanwhile` shows until a browser has it, and is a spinner by default. A phone never waits. */
export const fromMainPart: (name: ScreenName, meanwhile?: ReactNode) => ComponentType = (name) =>
  function FromMainPart() {
    return <MainPart name={name} />;
  };
