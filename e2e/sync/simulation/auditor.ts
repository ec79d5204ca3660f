import { awaitsEvidence, type CorrectiveAction } from '@hqms/domain/actions';
import { completionBlockers, isOpenAudit, type AuditItem } from '@hqms/domain/audits';
import { addDays } from '@hqms/domain/calendar';
import { actionsOf, itemsOf, type HeldAudit } from '../../../app/src/services/audits/resource';
import { photoWritesOf } from '../../../app/src/services/photos/writes';
import type { Hospital } from '../hospital';
import type { Tablet } from '../tablet';
import type { Dice } from './dice';

type Move = () => Promise<unknown>;

const MOST_SHARED = 4;

/** Does one thing that an auditor might do next, going by what their tablet shows. */
export class Auditor {
  /** The audits that one user on one tablet has to themselves, with that tablet's number and user. */
  readonly solo = new Map<string, string>();
  private texts = 0;

  constructor(
    private readonly hospital: Hospital,
    private readonly dice: Dice,
  ) {}

  /** No two writes share a text, which is how the log is searched for each. */
  private text = () => `Text ${++this.texts}`;

  async act(tablet: Tablet, seat: string) {
    const { records, outbox } = tablet.workspace;
    const isAlone = this.dice.chance(0.4);
    const isStuck = (id: string) =>
      outbox.about(id).some((one) => one.state === 'parked' || outbox.isHeld(one));
    const audits = records
      .all<HeldAudit>('audit')
      .filter((audit) => isOpenAudit(audit) && audit.questions && !isStuck(audit.id))
      .filter((audit) => this.solo.get(audit.id) === (isAlone ? seat : undefined))
      // Alone, nobody can verify an action, so a completed audit is soon left behind.
      .filter((audit) => !isAlone || audit.status !== 'completed' || outbox.countAbout(audit.id) > 0);
    const audit = this.dice.pick(audits);
    if (!audit || (!isAlone && audits.length < MOST_SHARED && this.dice.chance(0.02))) {
      return this.plan(tablet, isAlone ? seat : undefined);
    }
    const moves = this.movesOn(tablet, audit).filter(([weight]) => weight > 0);
    if (moves.length > 0) await this.dice.weighted(moves)();
  }

  private questions = () =>
    Array.from({ length: 6 + this.dice.below(20) }, () => ({ question: this.text() }));

  private async plan(tablet: Tablet, seat: string | undefined) {
    const id = this.dice.id();
    if (seat) this.solo.set(id, seat);
    await tablet.audits.plan({
      ...this.hospital.plan(0),
      id,
      title: this.text(),
      questions: this.questions(),
    });
  }

  private movesOn(tablet: Tablet, audit: HeldAudit): [number, Move][] {
    const { audits, workspace } = tablet;
    const { text } = this;
    const actions = actionsOf(workspace, audit.id);
    const retitle: Move = () => audits.edit(audit, { title: text() });
    if (audit.status === 'planned') {
      const reworded = audit
        .questions!.slice(1)
        .map((one, index) => (index === 0 ? { ...one, question: text() } : one));
      return [
        [10, () => audits.start(audit)],
        [2, retitle],
        [reworded.length > 2 ? 1 : 0, () => audits.edit(audit, { title: text(), questions: reworded })],
      ];
    }
    const onAction = this.movesOnAction(tablet, this.dice.pick(actions));
    if (audit.status === 'completed') {
      const isVerified = actions.every((action) => action.status === 'verified');
      return [
        ...onAction,
        [isVerified ? 20 : 0, () => audits.close(audit)],
        [1, () => audits.reopen(audit, text())],
      ];
    }
    const items = itemsOf(workspace, audit.id);
    const { pending, withoutAction } = completionBlockers(items, actions);
    const next = this.dice.pick(
      this.dice.chance(0.6) && pending.length > 0 ? pending : items.map(({ id }) => id),
    );
    const item = items.find(({ id }) => id === next);
    if (!item) return [];
    return [
      ...onAction,
      ...this.movesOnItem(tablet, item),
      [withoutAction.length > 0 ? 60 : 0, () => this.raise(tablet, withoutAction[0]!)],
      [pending.length + withoutAction.length === 0 ? 100 : 0, () => audits.complete(audit, text())],
      [4, () => audits.addFinding({ auditId: audit.id, question: text() })],
      [4, retitle],
      [this.dice.chance(0.3) ? 1 : 0, () => audits.cancel(audit, text())],
    ];
  }

  private movesOnItem(tablet: Tablet, item: AuditItem): [number, Move][] {
    const { audits, workspace } = tablet;
    const result = this.dice.weighted([
      [6, 'compliant'],
      [2, 'nonCompliant'],
      [2, 'na'],
    ] as const);
    const [photoId] = item.photoIds;
    return [
      [120, () => audits.answer(item, result, { withdrawActions: true })],
      [70, () => audits.note(item, this.text())],
      [
        item.result === 'nonCompliant' ? 20 : 0,
        () => audits.grade(item, this.dice.pick(['major', 'critical'] as const)!),
      ],
      [6, () => tablet.attach('auditItem', item.id)],
      [photoId ? 15 : 0, () => photoWritesOf(workspace).remove({ type: 'auditItem', id: item.id }, photoId!)],
    ];
  }

  private movesOnAction(tablet: Tablet, action: CorrectiveAction | undefined): [number, Move][] {
    if (!action) return [];
    const { actions, workspace } = tablet;
    const isOwn = action.ownerId === workspace.userId;
    const isToCheck = !isOwn && action.status === 'submitted';
    return [
      [awaitsEvidence(action) ? 2 : 0, () => actions.edit(action, { description: this.text() })],
      [isOwn && awaitsEvidence(action) ? 20 : 0, () => actions.submit(action, { evidenceNote: this.text() })],
      [isOwn && awaitsEvidence(action) ? 2 : 0, () => tablet.attach('correctiveAction', action.id)],
      [isToCheck ? 20 : 0, () => actions.verify(action)],
      [isToCheck ? 3 : 0, () => actions.reopen(action, this.text())],
    ];
  }

  private raise(tablet: Tablet, sourceId: string) {
    return tablet.actions.raise({
      sourceType: 'auditItem',
      sourceId,
      ownerId: tablet.workspace.userId,
      description: this.text(),
      dueDate: addDays(tablet.workspace.viewpoint().today, 14),
    });
  }
}
