// @bugsnag/expo runs on phones only, so the browser preview reports nothing.

export const startCrashReports = (): void => {};

export const setCrashUser = (_userId: string | null): void => {};

export const reportCrash = (_error: Error): void => {};
