/** @bugsnag/expo runs on phones only. In a browser, crashes stay in its console. */
export function startCrashReports(): void {}

export const reportCrash = (error: unknown): void => console.error(error);
