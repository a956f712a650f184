// Redraws assets/images/ from the logo: npm run icons
import { chromium } from "@playwright/test";

import { LOGO } from "@/constants/logo";

import { LAUNCH_OPTIONS } from "./chromium";

const TEAL = "#00ccbb";
const SLATE = "#1a1a1a";

// `share` is the mark's part of the width. Android may crop an adaptive icon to
// a circle of 61%.
const IMAGES = [
  { name: "icon", size: 1024, share: 0.78, fill: TEAL, ground: SLATE },
  { name: "adaptive-icon", size: 1024, share: 0.54, fill: TEAL },
  { name: "monochrome-icon", size: 1024, share: 0.54, fill: "#ffffff" },
  { name: "splash-dark", size: 768, share: 1, fill: TEAL },
  { name: "splash-light", size: 768, share: 1, fill: "#007268" },
  { name: "favicon", size: 48, share: 0.92, fill: TEAL, ground: SLATE },
];

const drawIcons = async (): Promise<void> => {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage();
  for (const { name, size, share, fill, ground = "none" } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <body style="margin:0; height:100vh; display:grid; place-items:center; background:${ground}">
        <svg viewBox="${LOGO.viewBox}" width="${size * share}">
          <path d="${LOGO.path}" fill="${fill}" />
        </svg>
      </body>`);
    await page.screenshot({
      path: `assets/images/${name}.png`,
      omitBackground: true,
    });
  }
  await browser.close();
};

void drawIcons();
