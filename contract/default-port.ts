/** Where the server listens, and the app looks for it, when neither is told otherwise. */
export const DEFAULT_PORT = 8787;
