import type { DateKey } from "../dates";
import type { Doc } from "./docs";

// A bucket is one stored value: all records of one date, or a share of the
// records that have no date (exercises, their preferences, settings).

const DAY_PREFIX = "d/";
const UNDATED_BUCKET_COUNT = 32;

const undatedBucket = (hash: number): string =>
  `u/${hash % UNDATED_BUCKET_COUNT}`;

export const UNDATED_BUCKETS: readonly string[] = Array.from(
  { length: UNDATED_BUCKET_COUNT },
  (_, index) => undatedBucket(index),
);

export const dayBucket = (date: DateKey): string => DAY_PREFIX + date;

export const dateOfBucket = (bucket: string): DateKey | undefined =>
  bucket.startsWith(DAY_PREFIX) ? bucket.slice(DAY_PREFIX.length) : undefined;

export const bucketOf = (doc: Doc): string =>
  "date" in doc
    ? dayBucket(doc.date)
    : undatedBucket(
        Array.from(doc.id).reduce((sum, char) => sum + char.charCodeAt(0), 0),
      );
