import { BODY_PARTS } from "@/contract/records";

import { buildCatalog, readExerciseName } from "./catalog";

const custom = (id, name) => ({
  collection: "exercises",
  id,
  name,
  bodyPart: "other",
  deleted: false,
});
const catalog = buildCatalog(
  [
    custom("a", "Landmine Press"),
    custom("b", "D\u00e9velopp\u00e9"),
    custom("c", "Stoßen"),
  ],
  [],
);

test("the library covers every body part, under distinct names", () => {
  const library = buildCatalog([], []);
  expect(library.all.length).toBeGreaterThanOrEqual(120);
  expect(library.all.every(({ ids }) => ids.length === 1)).toBe(true);
  expect(new Set(library.all.map(({ bodyPart }) => bodyPart))).toEqual(
    new Set(BODY_PARTS),
  );
  expect(
    ["lib-bench-press", "lib-squat", "lib-deadlift", "lib-pull-up"].map(
      (id) => library.get(id).name,
    ),
  ).toEqual(["Bench Press", "Squat", "Deadlift", "Pull-Up"]);
});

test.each([
  "landmine press",
  "  bench   PRESS ",
  "Bench\u00a0Press",
  "Ｓｑｕａｔ",
  "de\u0301veloppe\u0301",
  "STOSSEN",
])("%j is a name already used", (name) => {
  expect(readExerciseName(name, catalog)).toEqual({
    error: "Name already used",
  });
});

test("a name has 1 to 40 characters once tidied", () => {
  expect(readExerciseName("  Zercher \n squat ", catalog).value).toBe(
    "Zercher squat",
  );
  expect(readExerciseName("💪".repeat(40), catalog).error).toBeUndefined();
  for (const name of ["", "  ", "\u200b", "x".repeat(41)])
    expect(readExerciseName(name, catalog).error).toBe("Name 1–40 characters");
});

test("a rename may change only the case", () => {
  expect(
    readExerciseName("LANDMINE press", catalog, catalog.get("a")).value,
  ).toBe("LANDMINE press");
});
