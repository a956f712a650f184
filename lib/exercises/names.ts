/** The name as it is stored: composed, with single spaces and no control characters. */
export const tidyName = (typed: string): string =>
  typed
    .normalize("NFC")
    .replace(/[\s\p{Cc}\u200b]+/gu, " ")
    .trim();

/** Equal for names that differ only in case, spacing or Unicode form. */
export const nameKey = (name: string): string =>
  tidyName(name.normalize("NFKC")).toUpperCase().toLowerCase();
