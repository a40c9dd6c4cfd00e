import Bugsnag, { type Event } from '@bugsnag/expo';

/** A message can quote what was being handled, so only the error's class and stack are sent. */
function keepOnlyTheStack(event: Event): void {
  for (const error of event.errors) error.errorMessage = '';
  // Bugsnag copies in whatever was thrown, or given as a cause, if it isn't an Error.
  const { metaData } = (event as Event & { toJSON(): { metaData: object } }).toJSON();
  for (const section of Object.keys(metaData)) event.clearMetadata(section);
  event.breadcrumbs = [];
  event.context = undefined;
  event.request = {};
  event.device.id = undefined;
  event.setUser();
}

/** Does nothing without EXPO_PUBLIC_BUGSNAG_KEY. */
export function startCrashReports(): void {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY;
  if (!apiKey || Bugsnag.isStarted()) return;
  Bugsnag.start({
    apiKey,
    // Breadcrumbs would record request addresses and console output.
    enabledBreadcrumbTypes: [],
    autoTrackSessions: false,
    onError: keepOnlyTheStack,
  });
}

export function reportCrash(error: unknown): void {
  if (__DEV__) console.error(error);
  if (Bugsnag.isStarted())
    Bugsnag.notify(error instanceof Error ? error : new Error('Not an Error'));
}
