/** A browser can only buzz, which is too coarse for a tap. */
export const playHaptic: typeof import('./haptics').playHaptic = () => {};
