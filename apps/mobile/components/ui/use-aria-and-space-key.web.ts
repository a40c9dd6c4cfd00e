import { useLayoutEffect, type RefObject } from 'react';
import type { View } from 'react-native';

function pressOnSpace(this: HTMLElement, event: KeyboardEvent): void {
  if (event.key !== ' ' || event.target !== this || this.tagName === 'BUTTON') return;
  event.preventDefault();
  this.click();
}

/**
 * react-native-web drops `aria-disabled` from a control that still takes presses, and lets Space
 * press buttons only, not switches or radios.
 */
export function useAriaAndSpaceKey(control: RefObject<View | null>, inactive: boolean): void {
  useLayoutEffect(() => {
    const element = control.current as unknown as HTMLElement;
    if (inactive) element.setAttribute('aria-disabled', 'true');
    else element.removeAttribute('aria-disabled');
    element.addEventListener('keydown', pressOnSpace);
    return () => element.removeEventListener('keydown', pressOnSpace);
  });
}
