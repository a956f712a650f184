export type Limit = { readonly min: number; readonly max: number };

export const SET_WEIGHT_KG: Limit = { min: 0, max: 1000 };
export const REPS: Limit = { min: 1, max: 100 };
export const BODY_WEIGHT_KG: Limit = { min: 20, max: 400 };
export const EXERCISE_NAME_LENGTH: Limit = { min: 1, max: 40 };
export const NOTE_LENGTH: Limit = { min: 0, max: 500 };
export const PASSWORD_LENGTH: Limit = { min: 6, max: 1024 };

export const MAX_PUSH_ITEMS = 500;
export const MAX_PUSH_BYTES = 2 * 1024 * 1024;

export const isWithin = (value: number, limit: Limit): boolean =>
  value >= limit.min && value <= limit.max;

/** Counts code points, so that an emoji is one character and not two. */
export const characterCount = (text: string): number => Array.from(text).length;
