/** Other words that lifters search by, for each name that the pattern matches. */
export const EXERCISE_KEYWORDS: readonly [RegExp, string][] = [
  [
    /barbell|^((in|de)cline |close-grip )?bench press$|^(front |box )?squat$|deadlift$|^overhead press$|^hip thrust$/i,
    "barbell bb",
  ],
  [
    /dumbbell|^(hammer|concentration) curl$|^(lateral|front) raise$|^arnold/i,
    "dumbbell db",
  ],
  [/^(in|de)cline dumbbell press$/i, "bench"],
  [/^(?!.*(leg|nordic|wrist)).*curl$/i, "biceps"],
  [/pushdown|skull/i, "triceps"],
  [/leg curl|nordic/i, "hamstring"],
  [/^squat$/i, "back"],
  [/^overhead press$/i, "ohp military"],
  [/romanian deadlift/i, "rdl"],
  [/^barbell row$/i, "bent over"],
  [/lateral raise/i, "side"],
  [/fly$|pec deck/i, "fly flyes flies"],
  [/crunch|sit-up|(leg|knee) raise/i, "abs"],
];
