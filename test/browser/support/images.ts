import { readFile } from "node:fs/promises";

import { expect, type Page } from "@playwright/test";
import { PNG } from "pngjs";

import { type Account, signIn } from "./accounts";
import { tap } from "./steps";

export const dayImage = (page: Page) => page.getByTestId("day-image");

export const openPreview = async (page: Page, account: Account) => {
  await signIn(page, account);
  await tap(page, "Log today", "Share");
  await expect(dayImage(page)).toBeVisible();
};

export const download = async (page: Page, button = "Save") => {
  const [file] = await Promise.all([
    page.waitForEvent("download"),
    tap(page, button),
  ]);
  const png = PNG.sync.read(await readFile(await file.path()));
  return { name: file.suggestedFilename(), png };
};

/** Stands in for the system's share sheet, and gives a function that taps Share and returns what the sheet got. */
export const fakeShareSheet = async (page: Page) => {
  await page.addInitScript(() => {
    window.sharedFiles = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files }) =>
      void window.sharedFiles.push(...files);
  });
  return async () => {
    await tap(page, "Share");
    const file = await page.waitForFunction(() => window.sharedFiles.shift());
    const { name, type, bytes } = await file.evaluate(async (file: File) => ({
      name: file.name,
      type: file.type,
      bytes: new Uint8Array(await file.arrayBuffer()),
    }));
    return { name, type, png: PNG.sync.read(Buffer.from(bytes)) };
  };
};

/** Each line of the preview as the browser really set it, in the image's pixels. */
export const drawnLines = (page: Page) =>
  dayImage(page).evaluate((image) => {
    const svg = image.querySelector("svg")!;
    const card = svg.getBoundingClientRect();
    const scale = 1080 / card.width;
    return [...svg.parentElement!.querySelectorAll(":scope > div")].map(
      (line) => {
        const range = document.createRange();
        range.selectNodeContents(line);
        const box = range.getBoundingClientRect();
        const { color, fontSize } = getComputedStyle(line);
        return {
          text: line.textContent!,
          color: color.match(/\d+/g)!.map(Number),
          size: parseFloat(fontSize),
          left: (box.left - card.left) * scale,
          right: (box.right - card.left) * scale,
          top: (box.top - card.top) * scale,
          bottom: (box.bottom - card.top) * scale,
        };
      },
    );
  });

/** The share of the box's pixels that have its colour. */
const inkIn = (png: PNG, { left, right, top, bottom, color }) => {
  let inked = 0;
  for (let y = Math.ceil(top); y < bottom; y++) {
    for (let x = Math.ceil(left); x < right; x++) {
      const at = (y * png.width + x) * 4;
      if (
        color.every(
          (value, channel) => Math.abs(png.data[at + channel] - value) < 32,
        )
      )
        inked++;
    }
  }
  return inked / ((right - left) * (bottom - top));
};

/** Wherever the preview has a line, the PNG must have lettering of its colour: neither blank nor solid. */
export const expectSameAsPreview = async (page: Page, png: PNG) => {
  const lines = await drawnLines(page);
  expect(lines.length).toBeGreaterThan(10);
  const missing = lines
    .map((line) => ({ text: line.text, ink: inkIn(png, line) }))
    .filter(({ ink }) => ink < 0.04 || ink > 0.6);
  expect(missing).toEqual([]);
};
