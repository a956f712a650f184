/** An edit that breaks a limit. Its message is for the user. */
export class EditRefused extends Error {}
