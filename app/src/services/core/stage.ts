type Listener = () => void;

/** Holds back listeners, and lets each hear once when released. */
export class Waiting extends Set<Listener> {
  release(): void {
    for (const listener of [...this]) if (this.delete(listener)) listener();
  }
}

/** From the start of a frame until it has been painted, on a slow tablet. */
const PAINT_MS = 50;

/** What waits until the next frame has been painted. */
export const late = new Waiting();

export function afterPaint(listener: Listener): void {
  if (late.size === 0) requestAnimationFrame(() => setTimeout(() => late.release(), PAINT_MS));
  late.add(listener);
}

/** Whether a screen shows. It is no React state, so that covering a screen redraws nothing on it. */
export class Stage {
  /** Those who had news while the screen was covered. */
  readonly missed = new Waiting();
  /** They hear whenever it is covered or shown. */
  readonly followers = new Set<Listener>();

  constructor(public isShown: boolean) {}

  set(isShown: boolean): void {
    if (isShown === this.isShown) return;
    this.isShown = isShown;
    for (const follower of this.followers) follower();
    if (isShown) this.missed.release();
  }
}
