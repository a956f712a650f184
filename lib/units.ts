import type { Unit } from "@/contract/records";

const KG_PER: Record<Unit, number> = { kg: 1, lb: 0.45359237 };

export const toKg = (value: number, unit: Unit): number => value * KG_PER[unit];

export const fromKg = (kg: number, unit: Unit): number => kg / KG_PER[unit];

/**
 * Rounds to a whole count of tenths, halves away from zero as on paper.
 * A true half can sit a hair below .5 after binary arithmetic; the slack
 * covers that error and is smaller than any real distance from a half.
 */
export const toTenths = (value: number): number => {
  const tenths = Math.abs(value) * 10;
  const rounded = Math.round(tenths + 1e-9 + tenths * 4e-15);
  return value < 0 && rounded > 0 ? -rounded : rounded;
};

/** A weight as the user sees it, for comparing weights the way they read. */
export const shownTenths = (kg: number, unit: Unit): number =>
  toTenths(fromKg(kg, unit));
