import { expect, type Locator, type Page } from "@playwright/test";

export const button = (scope: Page | Locator, name: string) =>
  scope.getByRole("button", { name, exact: true });

export const field = (page: Page, name: string) =>
  page.getByRole("textbox", { name, exact: true });

/** Hidden screens keep their text, so only what shows counts. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** Taps the buttons, tabs or radios of these names, in turn. */
export const tap = async (page: Page, ...names: string[]) => {
  for (const name of names) {
    await button(page, name)
      .or(page.getByRole("tab", { name, exact: true }))
      .or(page.getByRole("radio", { name, exact: true }))
      .first()
      .tap();
  }
};

/** From a Day, through the picker and back. */
export const addExercise = async (
  page: Page,
  name: string,
  weight: string,
  reps: string,
  sets = 1,
) => {
  await tap(page, "Add exercise");
  await field(page, "Search").fill(name);
  await tap(page, name);
  await field(page, "Weight").fill(weight);
  await field(page, "Reps").fill(reps);
  await tap(page, ...Array(sets - 1).fill("More sets"), "Save");
  await expect(button(page, "Add exercise")).toBeVisible();
};

export const logWeight = async (page: Page, typed: string) => {
  await tap(page, "Log weight");
  await expect(field(page, "Body weight")).toBeFocused();
  await field(page, "Body weight").fill(typed);
  await tap(page, "Save");
};

/** A real touch: down on the element, held, moved by the offset, and lifted. */
export const dragFinger = async (
  target: Locator,
  { dx = 0, dy = 0, whileHeld = async () => {} },
) => {
  const page = target.page();
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const touch = (type: "touchStart" | "touchMove", part: number) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [
        {
          x: box.x + box.width / 2 + dx * part,
          y: box.y + box.height / 2 + dy * part,
        },
      ],
    });

  await touch("touchStart", 0);
  await whileHeld();
  for (let step = 1; step <= 20; step++) {
    await touch("touchMove", step / 20);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  // A finger lifted in motion starts a fling, and Chromium swallows the tap that follows one.
  await page.waitForTimeout(150);
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
};

/** Holds until the list has lifted the row, then drags it. */
export const holdAndDrag = (target: Locator, dy: number) =>
  dragFinger(target, {
    dy,
    whileHeld: () => target.page().locator('[style*="box-shadow"]').waitFor(),
  });

/** Makes every write to the device's storage fail, or work again. */
export const fillStorage = (page: Page, full: boolean) =>
  page.evaluate((full) => {
    window.realSetItem ??= Storage.prototype.setItem;
    Storage.prototype.setItem = full
      ? () => {
          throw new DOMException("Full", "QuotaExceededError");
        }
      : window.realSetItem;
  }, full);
