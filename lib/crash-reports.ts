import Bugsnag, { type Event } from "@bugsnag/expo";

// Bugsnag subscribes to NetInfo, which must be configured first.
import "./connectivity";

const keepUserIdOnly = (event: Event): void => {
  // With nobody signed in, the library would use its device id as the user's.
  event.setUser(Bugsnag.getUser().id);
  delete event.device.id;
  for (const error of event.errors) error.errorMessage = "";
};

export const startCrashReports = (): void => {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  if (!apiKey || Bugsnag.isStarted()) return;
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    onError: keepUserIdOnly,
  });
};

export const setCrashUser = (userId: string | null): void => {
  if (Bugsnag.isStarted()) Bugsnag.setUser(userId ?? undefined);
};

export const reportCrash = (error: Error): void => {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
};
