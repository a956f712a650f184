import { TEXT } from "@/constants/texts";
import type { Unit } from "@/contract/records";

import type { Lift } from "./set-math";
import { fromKg, toTenths } from "./units";

const GROUP_FROM = 10_000;

/** One decimal, always: `72.0`. */
export const formatFixed = (value: number): string => {
  const tenths = toTenths(value);
  const whole = Math.trunc(Math.abs(tenths) / 10);
  const digits =
    whole < GROUP_FROM
      ? String(whole)
      : String(whole).replace(/\B(?=(\d{3})+$)/g, ",");
  return `${tenths < 0 ? "-" : ""}${digits}.${Math.abs(tenths) % 10}`;
};

/** One decimal, unless it is zero: `60`, `62.5`, `12,400`. */
export const formatNumber = (value: number): string =>
  formatFixed(value).replace(/\.0$/, "");

/** A set's weight or a volume, without the unit's name. */
export const formatLoad = (kg: number, unit: Unit): string =>
  formatNumber(fromKg(kg, unit));

/** A body weight or an estimated 1RM, without the unit's name. */
export const formatMeasure = (kg: number, unit: Unit): string =>
  formatFixed(fromKg(kg, unit));

/** Marks a formatted change as a gain. One that rounds to zero gets no sign. */
export const withSign = (formatted: string): string =>
  /^[^-]*[1-9]/.test(formatted) ? `+${formatted}` : formatted;

/** `60 kg × 10`, or `Bodyweight × 12`. */
export const formatLift = ({ weightKg, reps }: Lift, unit: Unit): string =>
  `${weightKg === 0 ? TEXT.common.bodyweight : `${formatLoad(weightKg, unit)} ${unit}`} × ${reps}`;
