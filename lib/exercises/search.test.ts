import { buildCatalog } from "./catalog";
import { exerciseSearch } from "./search";

const search = exerciseSearch(buildCatalog([], []).all);
const names = (query) => search(query).map(({ name }) => name);

test.each([
  ["bnech", "Bench Press"],
  ["  BENCH ", "Bench Press"],
  ["press bench", "Bench Press"],
  ["benchpress", "Bench Press"],
  ["banch pres", "Bench Press"],
  ["sqaut", "Squat"],
  ["squatt", "Squat"],
  ["dead lift", "Deadlift"],
  ["dedlift", "Deadlift"],
  ["pullup", "Pull-Up"],
  ["pull up", "Pull-Up"],
  ["pull ups", "Pull-Up"],
  ["chest dips", "Chest Dip"],
  ["dumbell curl", "Dumbbell Curl"],
  ["bicep curl", "Barbell Curl"],
  ["barbell bench press", "Bench Press"],
  ["back squat", "Squat"],
  ["military press", "Overhead Press"],
  ["OHP", "Overhead Press"],
  ["rdl", "Romanian Deadlift"],
  ["db press", "Dumbbell Bench Press"],
  ["lat pull", "Lat Pulldown"],
])("%j finds %s first", (query, name) => {
  expect(names(query)[0]).toBe(name);
});

test.each(["Landmine Press", "zzzz", "(.*"])("%j finds nothing", (query) => {
  expect(names(query)).toEqual([]);
});

test("a body part finds its exercises", () => {
  expect(names("core")).toContain("Russian Twist");
});
