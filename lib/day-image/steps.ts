import { MIN_TEXT_SIZE } from "@/constants/day-image";

/** One way to set the exercises. Sizes are in image pixels. */
export type Step = {
  /** Large figures under the name, chips, plain text, or a single line for each exercise. */
  look: "poster" | "chips" | "plain" | "line";
  /** `short` drops the unit, which the leading figure still names. `summary` gives the count and the best set. */
  wording: "full" | "short" | "summary";
  columns: 1 | 2;
  nameSize: number;
  setSize: number;
  badgeSize: number;
  /** The least space between exercises. */
  gap: number;
  /** How much room the band, the streak and the footer take, from 0 to 1. */
  air: number;
};

const poster = (nameSize: number, setSize: number): Step => ({
  look: "poster",
  wording: "full",
  columns: 1,
  nameSize,
  setSize,
  badgeSize: nameSize * 1.75,
  gap: nameSize,
  air: 1,
});

const chips = (nameSize: number, setSize: number, air: number): Step => ({
  look: "chips",
  wording: "full",
  columns: 1,
  nameSize,
  setSize,
  badgeSize: nameSize * 2.25,
  gap: nameSize - 10,
  air,
});

const plain = (nameSize: number, gap: number, air: number): Step => ({
  look: "plain",
  wording: "full",
  columns: 1,
  nameSize,
  setSize: MIN_TEXT_SIZE,
  badgeSize: nameSize * 2,
  gap,
  air,
});

const paired = (step: Step): Step => ({ ...step, columns: 2 });
const short = (step: Step): Step => ({ ...step, wording: "short" });
const summary = (step: Step): Step => ({ ...step, wording: "summary" });

const line = (nameSize: number, gap: number, air: number): Step => ({
  ...summary(plain(nameSize, gap, air)),
  look: "line",
  badgeSize: Math.round(nameSize * 1.2 + gap / 4),
});

const ROOMY = plain(30, 24, 0.4);
const SNUG = plain(28, 18, 0.15);
const TIGHT = plain(MIN_TEXT_SIZE, 12, 0);

const CROWDED = [
  ROOMY,
  SNUG,
  paired(ROOMY),
  TIGHT,
  paired(SNUG),
  paired(TIGHT),
  short(TIGHT),
  short(paired(TIGHT)),
];

export const LAST_STEP = line(MIN_TEXT_SIZE, 2, 0);

/** From the most generous to the tightest. The first that fits is used. */
export const STEPS: readonly Step[] = [
  poster(80, 148),
  poster(72, 120),
  poster(68, 96),
  poster(60, 80),
  chips(54, 38, 1),
  chips(48, 36, 1),
  chips(44, 34, 1),
  chips(40, 30, 0.9),
  chips(38, 28, 0.7),
  chips(36, MIN_TEXT_SIZE, 0.7),
  chips(34, MIN_TEXT_SIZE, 0.4),
  chips(32, MIN_TEXT_SIZE, 0.15),
  ...CROWDED,
  summary(chips(40, 30, 0.9)),
  line(32, 26, 0.5),
  line(MIN_TEXT_SIZE, 14, 0.1),
  summary(paired(TIGHT)),
  LAST_STEP,
];

/** The tall image has room to spare, so it starts at a size that reads well and keeps it short. */
export const TALL_STEPS: readonly Step[] = [
  plain(30, 20, 0.7),
  ...STEPS.slice(STEPS.indexOf(ROOMY)),
];

/** A measure of the frame, between its tightest and its most generous. */
export const byAir = ({ air }: Step, tight: number, roomy: number): number =>
  Math.round(tight + (roomy - tight) * air);
