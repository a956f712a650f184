import type { Picture } from "./layout";
import type { Png } from "./png-types";

/** Lets the screen finish sliding in, and a run of quick changes end, before a capture takes its turn on the UI thread. */
const SETTLE_MS = 400;

export type Capture = { picture: Picture; status: "ready" | "failed" };

export type PngKeeper = {
  /** Says what is on screen now. Call the result when it no longer is. */
  show(picture: Picture): () => void;
  /** The PNG of what is on screen when it resolves, or `undefined` if there is none. Tries again after a failure. */
  current(): Promise<Png | undefined>;
};

type Job = { picture: Picture; png?: Promise<Png | undefined> };

const nextFrame = (): Promise<unknown> =>
  new Promise((resolve) => requestAnimationFrame(resolve));

/** Keeps one PNG, always of the picture on screen. */
export const createPngKeeper = (
  capture: (picture: Picture) => Promise<Png>,
  onCapture: (capture: Capture) => void,
): PngKeeper => {
  let shown: Job | undefined;

  const make = async (job: Job): Promise<Png | undefined> => {
    // A change reaches the native views a frame after React commits it.
    await nextFrame();
    await nextFrame();
    if (job !== shown) return undefined;

    const png = await capture(job.picture).catch(() => undefined);
    if (!png) job.png = undefined;
    if (job === shown)
      onCapture({ picture: job.picture, status: png ? "ready" : "failed" });
    return png;
  };

  const current = async (): Promise<Png | undefined> => {
    const job = shown;
    if (!job) return undefined;
    const png = await (job.png ??= make(job));
    return job === shown ? png : current();
  };

  return {
    current,
    show: (picture) => {
      const job: Job = { picture };
      shown = job;
      const timer = setTimeout(current, SETTLE_MS);
      return () => {
        shown = undefined;
        clearTimeout(timer);
        void job.png?.then((png) => png?.release());
      };
    },
  };
};
