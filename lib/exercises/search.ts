import Fuse from "fuse.js";

import { EXERCISE_KEYWORDS } from "@/constants/exercise-keywords";

import type { Exercise } from "./catalog";
import { nameKey } from "./names";

const MAX_QUERY_WORDS = 6;
const MAX_WORD_LENGTH = 32;

// How far a word of the query is from a name. Fuse's scores lie above the rest.
const AT_WORD_START = 0;
const AT_KEYWORD_START = 0.02;
const LETTERS_SWAPPED = 0.05;
const FUZZY = 0.1;

/** Plurals lose their s, so that "curls" and "pull ups" match. */
const wordsOf = (text: string): string[] =>
  nameKey(text)
    .replace(/(\w[^\Ws])s\b/g, "$1")
    .split(/[\s-]+/)
    .filter(Boolean);

const oneBegins = (words: readonly string[], start: string): boolean =>
  words.some((word) => word.startsWith(start));

/** Fuse counts two swapped letters as two errors, too many for a short word. */
const withSwappedLetters = (word: string): string[] =>
  Array.from(
    { length: word.length < 4 ? 0 : word.length - 1 },
    (_, at) =>
      word.slice(0, at) +
      word.charAt(at + 1) +
      word.charAt(at) +
      word.slice(at + 2),
  );

/** Every word of the query must match, in any order. Equal matches keep the order given. */
export const exerciseSearch = (
  exercises: readonly Exercise[],
): ((query: string) => Exercise[]) => {
  const entries = exercises.map((exercise) => {
    const words = wordsOf(exercise.name);
    const keywords = EXERCISE_KEYWORDS.flatMap(([pattern, extra]) =>
      pattern.test(exercise.name) ? extra : [],
    );
    // Joined, so that "pullup" and "dead lift" match too.
    return {
      exercise,
      words,
      keywords: wordsOf([exercise.bodyPart, ...keywords].join(" ")),
      joined: words.join(""),
    };
  });
  const fuse = new Fuse(
    entries.map(({ joined }) => joined),
    {
      threshold: 0.26,
      ignoreLocation: true,
      ignoreDiacritics: true,
      includeScore: true,
      shouldSort: false,
    },
  );

  const distancesFrom = (word: string): number[] => {
    const fuzzy = new Map(
      fuse
        .search(word)
        .map(({ refIndex, score = 0 }) => [refIndex, FUZZY + score]),
    );
    const swaps = withSwappedLetters(word);
    return entries.map(({ words, keywords }, index) => {
      if (oneBegins(words, word)) return AT_WORD_START;
      if (oneBegins(keywords, word))
        return keywords.includes(word) ? AT_WORD_START : AT_KEYWORD_START;
      return swaps.some((swapped) => oneBegins(words, swapped))
        ? LETTERS_SWAPPED
        : (fuzzy.get(index) ?? Infinity);
    });
  };

  return (query) => {
    const words = wordsOf(query);
    const whole = words.join("");
    const distances = words
      .slice(0, MAX_QUERY_WORDS)
      .map((word) => distancesFrom(word.slice(0, MAX_WORD_LENGTH)));
    return entries
      .map(({ exercise, joined }, index) => ({
        exercise,
        distance:
          joined === whole
            ? -1
            : distances.reduce((sum, each) => sum + (each[index] ?? 0), 0),
      }))
      .filter(({ distance }) => distance < Infinity)
      .sort((a, b) => a.distance - b.distance)
      .map(({ exercise }) => exercise);
  };
};
