import { TEXT } from "@/constants/texts";
import {
  BODY_WEIGHT_KG,
  characterCount,
  isWithin,
  type Limit,
  NOTE_LENGTH,
  REPS,
  SET_WEIGHT_KG,
} from "@/contract/limits";
import type { Unit } from "@/contract/records";

import type { DateKey } from "./dates";
import { formatLoad } from "./format";
import { toKg } from "./units";

/** What a field's text means, or the message to show beside it. */
export type Reading<T> =
  { value: T; error?: undefined } | { value?: undefined; error: string };

/** A weight field. `storedKg` is the exact value behind a pre-filled text, until the user types. */
export type WeightInput = { text: string; storedKg?: number };

const DECIMAL = /^(?=.*\d)\d*(?:\.(\d*))?$/;
const WHOLE = /^\d+(?:\.0{0,2})?$/;
/** More could be a thousands separator. */
const MAX_DECIMALS = 2;

/** Keypads follow the phone's locale: full-width, Arabic and Persian digits and marks all occur. */
const toAscii = (text: string): string =>
  text
    .trim()
    .replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/[,\u066b\uff0c\uff0e]/g, ".");

const readWeight = (
  { text, storedKg }: WeightInput,
  unit: Unit,
  limit: Limit,
): Reading<number> => {
  if (storedKg !== undefined) return { value: storedKg };

  const match = DECIMAL.exec(toAscii(text));
  if ((match?.[1]?.length ?? 0) > MAX_DECIMALS)
    return { error: TEXT.input.decimals };

  const kg = toKg(Number(match?.[0]), unit);
  return isWithin(kg, limit)
    ? { value: kg }
    : {
        error: TEXT.input.weight(
          formatLoad(limit.min, unit),
          formatLoad(limit.max, unit),
          unit,
        ),
      };
};

export const readSetWeight = (
  input: WeightInput,
  unit: Unit,
): Reading<number> => readWeight(input, unit, SET_WEIGHT_KG);

export const readBodyWeight = (
  input: WeightInput,
  unit: Unit,
): Reading<number> => readWeight(input, unit, BODY_WEIGHT_KG);

export const readReps = (text: string): Reading<number> => {
  const reps = Number(WHOLE.exec(toAscii(text))?.[0]);
  return isWithin(reps, REPS) ? { value: reps } : { error: TEXT.input.reps };
};

export const readNote = (text: string): Reading<string> => {
  const note = text.trim();
  const excess = characterCount(note) - NOTE_LENGTH.max;
  return excess > 0 ? { error: TEXT.input.note(excess) } : { value: note };
};

/** A browser's date field passes through years such as 0002 while one is typed. */
export const EARLIEST_DATE = "1900-01-01";

export const readDate = (date: DateKey, latest: DateKey): Reading<DateKey> => {
  if (date < EARLIEST_DATE) return { error: TEXT.input.noDate };
  return date > latest || date.length > latest.length
    ? { error: TEXT.input.futureDate }
    : { value: date };
};
