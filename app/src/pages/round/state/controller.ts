import type { CorrectiveAction } from '@hqms/domain/actions';
import { completionBlockers, type AuditItem, type Result } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import type { AuditWrites } from '../../../services/audits';
import { isRefusal, type Workspace } from '../../../services/core';
import { takingTurns } from '../../../sync/turns';
import { inReadingOrder, nextAmong, sectionKey, type Section } from './outline';
import { RoundView, type Step } from './view';

/** What a tap or a key does. It reads records when it acts, so no control redraws to stay current. */
export class RoundController {
  readonly view = new RoundView();
  /** Taps can outrun the disk. Each waits for those before it, so that Undo retraces them exactly. */
  private readonly inTurn = takingTurns();

  constructor(
    readonly auditId: Id,
    private readonly records: Workspace['records'],
    private readonly writes: AuditWrites,
    /** Shows the user a write that failed. */
    readonly report: (error: unknown) => void,
  ) {}

  item(id: Id | null): AuditItem | undefined {
    return this.records.get<AuditItem>('auditItem', id ?? '');
  }

  items(): AuditItem[] {
    return inReadingOrder(this.records.children<AuditItem>('auditItem', this.auditId));
  }

  touch(id: Id): void {
    if (this.view.state.at !== id)
      this.view.set({ at: id, isMarked: false, section: this.item(id)?.section });
  }

  reveal(id: Id | undefined): void {
    const item = this.item(id ?? null);
    if (!item) return;
    const { only } = this.view.state;
    this.view.set({
      at: item.id,
      isMarked: true,
      target: { key: item.id },
      section: item.section,
      only: only && !only.has(item.id) ? new Set([...only, item.id]) : only,
    });
  }

  revealSection(section: Section): void {
    const { only } = this.view.state;
    const items = this.items();
    const isListed = items.some((item) => item.section === section && only?.has(item.id));
    const before = items[items.findIndex((item) => item.section === section) - 1];
    const target = { key: sectionKey(section) };
    this.view.set({ section, target, at: before?.id ?? null, isMarked: false, only: isListed ? only : null });
  }

  move(by: 1 | -1): void {
    const { at, only } = this.view.state;
    const ids = this.items().flatMap(({ id }) => (!only || only.has(id) || id === at ? [id] : []));
    this.reveal(at === null ? ids[0] : (ids[ids.indexOf(at) + by] ?? at));
  }

  /** Resolves to whether the item now has that answer. Leaving a finding that has actions asks first. */
  answer(item: AuditItem, result: Result, { withdrawActions = false } = {}): Promise<boolean> {
    this.touch(item.id);
    return this.inTurn(async () => {
      const from = this.item(item.id)?.result ?? item.result;
      const isStored = await this.write(item, result, withdrawActions, false);
      if (isStored && from !== result) this.remember({ itemIds: [item.id], from, to: result });
      return isStored;
    });
  }

  /** Resolves to how many items it marked. */
  markRestNa(section: Section): Promise<number> {
    return this.inTurn(async () => {
      const rest = this.items().filter((item) => item.section === section && item.result === 'pending');
      await this.writes.answerAll(rest, 'pending', 'na');
      if (rest.length > 0) this.remember({ itemIds: rest.map(({ id }) => id), from: 'pending', to: 'na' });
      return rest.length;
    });
  }

  undo({ withdrawActions = false } = {}): Promise<void> {
    return this.inTurn(() => this.takeBack(withdrawActions));
  }

  /** An item that a colleague has answered otherwise in the meantime is left alone. */
  private async takeBack(withdrawActions: boolean): Promise<void> {
    const step = this.view.state.steps.at(-1);
    if (!step) return;
    const items = step.itemIds.flatMap((id) => this.item(id) ?? []).filter((one) => one.result === step.to);
    const [first] = items;
    this.reveal(first?.id);
    if (items.length > 1) await this.writes.answerAll(items, step.to, step.from);
    else if (first && !(await this.write(first, step.from, withdrawActions, true))) return;
    this.forget(step);
  }

  /** So that an answer which can no longer be taken back does not bar the way to earlier ones. */
  forget(step: Step | undefined): void {
    this.view.set({ steps: this.view.state.steps.filter((one) => one !== step) });
  }

  setPendingOnly(isOn: boolean): void {
    const only = isOn ? new Set(this.blockers()) : null;
    const first = this.items().find(({ id }) => only?.has(id));
    const key = first ? sectionKey(first.section) : this.view.state.at;
    this.view.set({ only, target: key === null ? null : { key } });
  }

  nextPending(): void {
    const order = this.items().map(({ id }) => id);
    this.revealBlocker(nextAmong(order, this.blockers(), this.view.state.at));
  }

  /** Shows what is in the way, or else the summary to confirm. */
  askToComplete(): void {
    const blockers = this.blockers();
    if (blockers.length === 0) return this.view.set({ dialog: { kind: 'complete' } });
    this.view.set({ showsBlockers: true });
    const order = this.items().map(({ id }) => id);
    this.revealBlocker(nextAmong(order, blockers, null));
  }

  private blockers(): Id[] {
    const actions = this.records.children<CorrectiveAction>('correctiveAction', this.auditId);
    const { pending, withoutAction } = completionBlockers(this.items(), actions);
    return [...pending, ...withoutAction];
  }

  private revealBlocker(id: Id | undefined): void {
    if (id !== undefined) this.view.setOpened(id, undefined);
    this.reveal(id);
  }

  private remember(step: Step): void {
    this.view.set({ steps: [...this.view.state.steps, step] });
  }

  private async write(
    item: AuditItem,
    result: Result,
    withdrawActions: boolean,
    isUndo: boolean,
  ): Promise<boolean> {
    if (result === 'nonCompliant' && this.view.state.opened[item.id] === false)
      this.view.setOpened(item.id, undefined);
    try {
      await this.writes.answer(item, result, { withdrawActions });
    } catch (error) {
      if (!isRefusal(error, 'withdrawActionsFirst')) throw error;
      this.view.set({ dialog: { kind: 'withdraw', itemId: item.id, result, isUndo } });
      return false;
    }
    return true;
  }
}
