/** Handlers by `KeyboardEvent.key`, in lower case. */
export type Hotkeys = Record<string, (() => void) | undefined>;

export const HAS_HOTKEYS: boolean = false;

/** React Native reports no hardware keys, so only the web twin listens. */
export const useHotkeys: (hotkeys: Hotkeys, enabled?: boolean) => void = () => undefined;
