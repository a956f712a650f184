// In a browser, view-shot copies the whole page into a frame and fetches its fonts
// again, which blocks taps and needs a network. A canvas draws the same marks directly.
import { IMAGE_WIDTH } from "@/constants/day-image";
import { FONTS } from "@/constants/theme";

import type { Picture } from "./layout";
import { BASELINE } from "./marks";
import type { CapturePng, Outcome } from "./png-types";

const TYPE = "image/png";
const DOWNLOAD_START_MS = 10_000;

/** Full size keeps the view's text above any minimum font size that the browser sets. */
export const toPoints = (pixels: number): number => pixels;

const paint = ({ height, shapes, texts }: Picture): Promise<Blob> => {
  const canvas = new OffscreenCanvas(IMAGE_WIDTH, height);
  const pen = canvas.getContext("2d");
  if (!pen) throw new Error("The browser gave no canvas");

  for (const { path, x, y, scale, color, opacity } of shapes) {
    pen.save();
    pen.setTransform(scale, 0, 0, scale, x, y);
    pen.fillStyle = color;
    pen.globalAlpha = opacity;
    pen.fill(new Path2D(path));
    pen.restore();
  }
  pen.textAlign = "left";
  pen.textRendering = "geometricPrecision";
  for (const { text, x, y, height: line, font, size, color } of texts) {
    pen.font = `${size}px ${FONTS[font]}, sans-serif`;
    pen.fillStyle = color;
    // The isolate lets each line take its direction from its own letters, as the view does.
    pen.fillText(`\u2068${text}\u2069`, x, y + line / 2 + size * BASELINE);
  }
  return canvas.convertToBlob({ type: TYPE });
};

const download = (file: File): Outcome => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  return "downloaded";
};

const share = async (file: File): Promise<Outcome> => {
  const data = { files: [file] };
  if (!navigator.canShare?.(data)) return download(file);
  await navigator.share(data).catch((error: Error) => {
    if (error.name !== "AbortError") throw error;
  });
  return "closed";
};

export const capturePng: CapturePng = async (picture) => {
  const blob = await paint(picture);
  const named = (name: string): File => new File([blob], name, { type: TYPE });
  return {
    share: (fileName) => share(named(fileName)),
    save: async (fileName) => download(named(fileName)),
    release: () => undefined,
  };
};

/** A browser keeps no copy. */
export const discardSharedCopy = (): void => undefined;
