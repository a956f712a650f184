import { failureOf } from "../api/backend";

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 5 * 60_000;
const POLL_MS = 30_000;
/** Lets the screen settle after a save, and gathers quick saves into one push. */
const AFTER_SAVE_MS = 500;

type Options = {
  sync(): Promise<void>;
  onSuccess(): void;
  onFailure(error: unknown): void;
};

/** Decides when to sync. Runs never overlap. */
export class SyncScheduler {
  /** Failed runs in a row. The queue is sent whole, so its items share the count. */
  attempts = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private running = false;
  /** Why another run is wanted after the one under way. */
  private wanted: "saved" | "now" | undefined;
  private foreground = true;
  private stopped = false;
  private readonly options: Options;

  constructor(options: Options) {
    this.options = options;
  }

  /** Syncs at once and forgets the backoff: at launch, on reconnect, on Retry. */
  syncNow(): void {
    this.attempts = 0;
    if (this.running) this.wanted = "now";
    else void this.run();
  }

  /** A save does not cut a backoff short. */
  noteSave(): void {
    if (this.running) this.wanted ??= "saved";
    else if (this.attempts === 0) this.runIn(AFTER_SAVE_MS);
  }

  /** Leaving also syncs, as the phone may suspend the app before a timer fires. */
  setForeground(foreground: boolean): void {
    if (foreground === this.foreground) return;
    this.foreground = foreground;
    this.syncNow();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private runIn(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.stopped) this.timer = setTimeout(() => void this.run(), delayMs);
  }

  private async run(): Promise<void> {
    if (this.stopped) return;
    clearTimeout(this.timer);
    this.running = true;
    const failure = await this.options.sync().then(
      () => undefined,
      (error: unknown) => ({ error }),
    );
    const { wanted } = this;
    this.wanted = undefined;
    this.running = false;
    if (this.stopped) return;

    this.attempts = failure ? this.attempts + 1 : 0;
    if (failure) this.options.onFailure(failure.error);
    else this.options.onSuccess();

    if (wanted === "now") this.syncNow();
    else if (failure) this.runIn(this.retryDelay(failure.error));
    else if (wanted) this.runIn(AFTER_SAVE_MS);
    else if (this.foreground) this.runIn(POLL_MS);
  }

  private retryDelay(error: unknown): number {
    const backoff = FIRST_RETRY_MS * 2 ** (this.attempts - 1);
    return Math.min(
      LONGEST_RETRY_MS,
      Math.max(backoff, failureOf(error).retryAfterMs ?? 0),
    );
  }
}
