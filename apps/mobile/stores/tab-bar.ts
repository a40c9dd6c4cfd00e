import { create } from 'zustand';

/** Far enough to tell a change of direction from a trembling thumb. */
const TRAVEL = 16;
let lastOffset = 0;

export const useTabBar = create(() => ({ compact: false }));

/** The bar shrinks while the member scrolls down, and grows when they scroll up. */
export function followScroll(offset: number): void {
  if (Math.abs(offset - lastOffset) < TRAVEL) return;
  useTabBar.setState({ compact: offset > lastOffset && offset > TRAVEL });
  lastOffset = offset;
}

export function expandTabBar(): void {
  useTabBar.setState({ compact: false });
}
