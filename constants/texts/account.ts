import { PASSWORD_LENGTH } from "@/contract/limits";

import { counted } from "./counted";

export const account = {
  tagline: "Log it in seconds. Keep the streak.",
  email: "E-mail",
  password: "Password",
  reveal: "Show",
  conceal: "Hide",
  signIn: "Sign in",
  createAccount: "Create account",
  forgotPassword: "Forgot password",
  resetSent: (email: string): string =>
    `If ${email} has an account, a reset link is on its way. It works for an hour.`,
  wrongPassword: "Wrong password or e-mail",
  exists: "An account with this e-mail already exists",
  weakPassword: `Weak password: use at least ${PASSWORD_LENGTH.min} characters`,
  longPassword: `Use at most ${PASSWORD_LENGTH.max} characters`,
  noPassword: "Enter your password",
  invalidEmail: "Enter a valid e-mail address",
  rateLimited: "Too many attempts. Try again in a few minutes.",
  offline: "You are offline. Check your connection and try again.",
  serverTrouble: "The server is having trouble. Try again shortly.",
  ended: {
    expired:
      "Sign in again to go on syncing. Your records are safe on this device.",
    deleted: "This account was deleted.",
  },
};

export const settings = {
  title: "Settings",
  preferences: "Preferences",
  unit: "Unit",
  weekStart: "Week start",
  monday: "Monday",
  sunday: "Sunday",
  account: "Account",
  sync: "Sync",
  signOut: "Sign out",
  unsentTitle: (count: number): string =>
    `${counted(count, "change")} not synced`,
  unsentBody:
    "Unsent changes stay on this device, and sync the next time you sign in here.",
  deleteAccount: "Delete account",
  deleteTitle: "Delete your account?",
  deleteBody:
    "This removes every set, weight and exercise, from all of your devices. It cannot be undone.",
  version: (version: string): string => `Setchalk ${version}`,
};

export const sync = {
  synced: "Synced",
  offline: "Offline",
  pending: (count: number): string => `Pending ${counted(count, "change")}`,
  rejected: (count: number): string =>
    `${counted(count, "change")} could not sync and ${count === 1 ? "stays" : "stay"} on this device.`,
  pulling: "Getting your records",
  pulled: (count: number): string => `${counted(count, "record")} so far`,
  pullFailed: "Your records could not be fetched",
  damagedTitle: "Some saved data could not be read",
  damagedBody:
    "It has been set aside, and your synced records will be fetched again. Check your latest entries once you are online.",
};
