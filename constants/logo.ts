/** Four tally marks struck through by a barbell. Fill the path in one colour. */
export const LOGO = {
  viewBox: "0 0 100 100",
  path: "M30 20h6v60h-6zM41 20h6v60h-6zM53 20h6v60h-6zM64 20h6v60h-6zM2 47h96v6H2zM10 35h8v30h-8zM82 35h8v30h-8z",
} as const;
