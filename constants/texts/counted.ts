/** `1 set`, `2 sets`. */
export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? "" : "s"}`;

export const deletedCount =
  (noun: string) =>
  (count: number): string =>
    `${counted(count, noun)} deleted`;
