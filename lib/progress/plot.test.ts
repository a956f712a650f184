import { fitAxis, plotPoints } from "./plot";

const FRAME = { left: 0, right: 290, top: 0, bottom: 100 };
const JUNE = ["2026-06-01", "2026-06-02", "2026-06-30"];

const plot = (values, dates = JUNE, step = 0.1) =>
  plotPoints(
    values.map((value, index) => ({ date: dates[index], value })),
    fitAxis(values, step),
    FRAME,
  );

test("x is proportional to time", () => {
  expect(plot([1, 2, 3]).spots.map(([x]) => x)).toEqual([0, 10, 290]);
});

test("72.0 to 72.8 is a visible slope", () => {
  const [[, first], [, last]] = plot([72, 72.8]).spots;
  expect(first - last).toBeGreaterThan(50);
});

test("values that read the same draw a flat line in the middle", () => {
  expect(plot([80, 80.01, 80]).spots.map(([, y]) => y)).toEqual([50, 50, 50]);
});

test("no grid line falls between two values that can be shown", () => {
  expect(plot([8, 9], JUNE, 1).gridLines.map(({ value }) => value)).toEqual([
    8, 9, 10, 11, 12,
  ]);
  expect(plot([72, 72.1]).gridLines.map(({ value }) => value)).toEqual([
    72, 72.1, 72.2, 72.3, 72.4,
  ]);
});

test("ten years are thinned for drawing without losing a peak", () => {
  const dates = Array.from({ length: 3650 }, (_, day) =>
    new Date(Date.UTC(2016, 0, 1 + day)).toISOString().slice(0, 10),
  );
  const { spots, linePath } = plot(
    dates.map((_, day) => ({ 1000: 100, 2000: 0 })[day] ?? 50),
    dates,
  );
  const heights = linePath
    .split("L")
    .map((corner) => Number(corner.split(",")[1]));

  expect(spots).toHaveLength(3650);
  expect(heights.length).toBeLessThan(300);
  expect([Math.min(...heights), Math.max(...heights)]).toEqual([0, 100]);
});
