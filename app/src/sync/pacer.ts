import { linkSlice } from '../redux';
import type { Workspace } from './workspace';

/** Lets the tap that made a change be drawn before its request starts. */
const AFTER_PAINT_MS = 60;
const SLOW_MS = 1000;
const POLL_MS = 8000;
/** A pause in the user's work, after which the figures that only the server knows are read again. */
const SETTLE_MS = 1200;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const WORKING_SET_MS = 30_000;
/** A large working set is fetched less often, so that it takes a twentieth of the time at most. */
const REST_FACTOR = 20;
const LONGEST_REST_MS = 300_000;

export interface Pacing {
  /** Fetches what the user may need offline. */
  prefetch: () => Promise<void>;
  isInForeground: () => boolean;
}

type Timer = ReturnType<typeof setTimeout> | undefined;

/** Decides when a workspace sends, polls and prefetches. All timers of the data layer are here. */
export class Pacer {
  private stopped = false;
  private sending = false;
  private polling = false;
  private pollAgain = false;
  private failures = 0;
  private sendTimer: Timer;
  private pollTimer: Timer;
  private prefetching = false;
  private isSetStale = true;
  private restsUntil = 0;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly workspace: Workspace,
    private readonly pacing: Pacing,
  ) {
    let last = workspace.store.getState();
    this.unsubscribe = workspace.store.subscribe(() => {
      const { queue, link } = last;
      last = workspace.store.getState();
      if (last.link.online && !link.online) this.reconnected();
      else if (last.queue !== queue && !this.sending && !this.sendTimer) this.sendIn(AFTER_PAINT_MS);
    });
    this.wake();
  }

  /** Tries everything now. */
  readonly wake = (): void => {
    this.failures = 0;
    this.restsUntil = 0;
    void this.send();
    void this.poll();
  };

  stop(): void {
    this.stopped = true;
    this.unsubscribe();
    clearTimeout(this.sendTimer);
    clearTimeout(this.pollTimer);
  }

  // The count of failures stays, so that a request which alone keeps failing still backs off.
  private reconnected(): void {
    void this.send();
    if (!this.polling) this.pollIn(SETTLE_MS);
  }

  private async send(): Promise<void> {
    if (this.sending || this.stopped || this.workspace.outbox.next?.state !== 'waiting') return;
    clearTimeout(this.sendTimer);
    this.sendTimer = undefined;
    this.sending = true;
    const slow = setTimeout(() => this.reportStalled(true), SLOW_MS);
    const halt = await this.workspace.sender.drain();
    clearTimeout(slow);
    this.sending = false;
    if (this.stopped) return;
    this.reportStalled(halt === 'retryLater');

    if (halt === 'retryLater') {
      // The jitter keeps a ward's tablets from all returning in the same second.
      const wait =
        Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failures++) * (0.75 + Math.random() / 4);
      return this.sendIn(wait);
    }
    this.failures = 0;
    if (this.polling) this.pollAgain = true;
    else this.pollIn(SETTLE_MS);
    void this.send();
  }

  private reportStalled(stalled: boolean): void {
    if (!this.stopped) this.workspace.store.dispatch(linkSlice.actions.changed({ stalled }));
  }

  private sendIn(wait: number): void {
    this.sendTimer = setTimeout(() => {
      this.sendTimer = undefined;
      void this.send();
    }, wait);
  }

  private pollIn(wait: number): void {
    clearTimeout(this.pollTimer);
    if (!this.stopped) this.pollTimer = setTimeout(() => void this.poll(), wait);
  }

  private async poll(): Promise<void> {
    this.pollAgain = this.polling;
    if (this.polling || this.stopped) return;
    this.polling = true;
    try {
      if (this.pacing.isInForeground()) {
        if (await this.workspace.poll()) this.isSetStale = true;
        void this.prefetch();
      }
    } catch {
      // The client has reported the outcome, and the next poll is the retry.
    }
    this.polling = false;
    this.pollIn(this.pollAgain ? SETTLE_MS : POLL_MS);
  }

  private async prefetch(): Promise<void> {
    if (!this.isSetStale || this.prefetching || Date.now() < this.restsUntil) return;
    this.prefetching = true;
    this.isSetStale = false;
    const began = Date.now();
    await this.workspace.reads.inBackground(this.pacing.prefetch).catch(() => (this.isSetStale = true));
    const rest = Math.min(LONGEST_REST_MS, Math.max(WORKING_SET_MS, (Date.now() - began) * REST_FACTOR));
    this.restsUntil = Date.now() + rest;
    this.prefetching = false;
  }
}
