/** `Map.groupBy`, which Hermes lacks. */
export const groupBy = <T, K>(
  items: Iterable<T>,
  keyOf: (item: T) => K,
): Map<K, [T, ...T[]]> => {
  const groups = new Map<K, [T, ...T[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

/** Orders by code unit, so that every device agrees whatever its locale. */
export const compareText = (a: string, b: string): number =>
  Number(a > b) - Number(a < b);

export const moveItem = <T>(
  items: readonly T[],
  from: number,
  to: number,
): T[] => {
  const moved = items.slice();
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
};
