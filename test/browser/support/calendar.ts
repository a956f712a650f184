import { expect, type Page } from "@playwright/test";

import { aSet } from "./records";

export const day = (page: Page, date: string) =>
  page.getByTestId(`day-${date}`);

export const setsOn = (...dates: string[]) =>
  dates.map((date) => aSet({ date }));

export const expectStreaks = async (
  page: Page,
  current: number,
  longest: number,
) => {
  await expect(page.getByTestId("current-streak")).toHaveText(String(current));
  await expect(page.getByTestId("longest-streak")).toHaveText(String(longest));
};

/** Waits until the month of this title and key has slid into place. */
export const expectMonth = async (page: Page, title: string, month: string) => {
  await expect(page.getByTestId("month-title")).toHaveText(title);
  for (const date of [1, 2, 3, 4, 5, 6, 7])
    await expect(day(page, `${month}-0${date}`)).toBeInViewport({
      ratio: 0.99,
    });
};
