import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

export const expectNothingSerious = async (page: Page, where?: string) => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(
    ({ impact }) => impact === "serious" || impact === "critical",
  );
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      where,
    )
    .toEqual([]);
};

/** Takes effect at the page's next load. */
export const scaleText = async (page: Page, scale: number) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Page.setFontSizes", {
    fontSizes: { standard: 16 * scale },
  });
};
