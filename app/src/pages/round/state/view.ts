import type { Result } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import type { Section } from './outline';

/** One tap's worth of answers, which Undo takes back together. */
export interface Step {
  itemIds: Id[];
  from: Result;
  to: Result;
}

export type RoundDialog =
  | { kind: 'withdraw'; itemId: Id; result: Result; isUndo: boolean }
  | { kind: 'addFinding' }
  | { kind: 'complete' };

/** What the screen remembers that is no part of the audit. */
export interface ViewState {
  /** The item last touched. Keys and Next pending start from it. */
  at: Id | null;
  /** `at` was reached without touching it, so it is outlined. */
  isMarked: boolean;
  usesKeys: boolean;
  /** The line to scroll to. A new object scrolls again. */
  target: { key: string } | null;
  /** The section that is being worked on or looked at. */
  section: Section | undefined;
  /** With Pending only: what was pending when it was asked for, so that no row leaves from under a finger. */
  only: ReadonlySet<Id> | null;
  /** Items that the user has opened or shut. The others are open while they are findings. */
  opened: Readonly<Record<Id, boolean | undefined>>;
  /** The item whose note should take the keyboard. */
  typingIn: Id | null;
  /** Complete was refused, so whatever is in its way is highlighted. */
  showsBlockers: boolean;
  steps: readonly Step[];
  dialog: RoundDialog | null;
}

/** Lets each row watch its own part of the state, where React state would redraw them all. */
export class RoundView {
  state: ViewState = {
    at: null,
    isMarked: false,
    usesKeys: false,
    target: null,
    section: undefined,
    only: null,
    opened: {},
    typingIn: null,
    showsBlockers: false,
    steps: [],
    dialog: null,
  };

  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  set(changes: Partial<ViewState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }

  setOpened(id: Id, isOpen: boolean | undefined): void {
    if (this.state.opened[id] !== isOpen) this.set({ opened: { ...this.state.opened, [id]: isOpen } });
  }
}
