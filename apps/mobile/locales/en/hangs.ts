export const hangs = {} as const;
