import type { BodyPart } from "@/contract/records";

type Badge = {
  color: string;
  /** Filled path data on a 24 × 24 grid. */
  glyph: string;
};

const DUMBBELL = "M3 10h2V8h3v3h8V8h3v2h2v4h-2v2h-3v-3H8v3H5v-2H3z";

export const BODY_PART_BADGES: Record<BodyPart, Badge> = {
  chest: { color: "#f5b92e", glyph: DUMBBELL },
  back: { color: "#ef4a42", glyph: DUMBBELL },
  legs: { color: "#3f7ce8", glyph: DUMBBELL },
  shoulders: { color: "#35b13f", glyph: DUMBBELL },
  arms: { color: "#9d55cf", glyph: DUMBBELL },
  core: { color: "#f07a26", glyph: DUMBBELL },
  other: { color: "#7b8494", glyph: DUMBBELL },
};
