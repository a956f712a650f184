import Bugsnag, { type Event } from "@bugsnag/expo";

// Bugsnag subscribes to NetInfo, which must be configured first.
import "./connectivity";

// Where the library attaches a thrown value that is not an Error.
const THROWN_VALUE_SECTIONS = [
  "notify()",
  "error cause",
  "ErrorUtils globalHandler",
  "promise rejection tracking",
];

const SCRIPT_FILE = /\.(bundle|jsbundle|js|tsx?)\b/;

/** A message can quote a record, so only the error's class and stack are sent. */
const dropMessage = (error: Event["errors"][number]): void => {
  // The stack parser mistakes some lines of a long message for frames.
  error.stacktrace = error.stacktrace.filter(({ file }) =>
    SCRIPT_FILE.test(file),
  );
  error.errorMessage = "";
};

const keepUserIdOnly = (event: Event): void => {
  // With nobody signed in, the library would use its device id as the user's.
  event.setUser(Bugsnag.getUser().id);
  delete event.device.id;
  event.errors.forEach(dropMessage);
  for (const section of THROWN_VALUE_SECTIONS) event.clearMetadata(section);
};

export const startCrashReports = (): void => {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  if (!apiKey || Bugsnag.isStarted()) return;
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    onError: keepUserIdOnly,
  });
};

export const setCrashUser = (userId: string | null): void => {
  if (Bugsnag.isStarted()) Bugsnag.setUser(userId ?? undefined);
};

export const reportCrash = (error: Error): void => {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
};
