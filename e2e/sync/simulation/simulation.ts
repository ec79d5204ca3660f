import { Refusal } from '@hqms/domain/errors';
import type { LogEntry } from '@hqms/domain/history';
import assert from 'node:assert/strict';
import { Failure } from '../../../app/src/api';
import type { QueueEntry } from '../../../app/src/redux';
import { Hospital, type Account } from '../hospital';
import { deadZone, perfect, Tablet, type Network } from '../tablet';
import { Auditor } from './auditor';
import { Dice } from './dice';
import { Ledger } from './ledger';
import { assertSameAsServer } from './sameness';

const MINUTE = 60_000;
const WRITES_BETWEEN_CHECKS = 500;

const noEvents = () => ({
  writes: 0,
  withheld: 0,
  conflicts: 0,
  parked: 0,
  droppedRequests: 0,
  droppedReplies: 0,
  loginPages: 0,
  slowReads: 0,
  appKills: 0,
  fullDisks: 0,
  serverRestarts: 0,
  tokenExpiries: 0,
  userSwitches: 0,
});
export type Events = ReturnType<typeof noEvents>;

const passing = (error: unknown) => {
  if (!(error instanceof Refusal || error instanceof Failure)) throw error;
};

class Simulation {
  readonly events = noEvents();
  private readonly ledger = new Ledger();
  private readonly auditor: Auditor;
  private readonly tablets: Tablet[];
  private readonly users = new Map<Tablet, Account>();

  constructor(
    private readonly hospital: Hospital,
    private readonly dice: Dice,
  ) {
    this.auditor = new Auditor(hospital, dice);
    this.tablets = [0, 1, 2].map(() => new Tablet(hospital, dice.id));
  }

  async run(writes: number) {
    const { dice, hospital, tablets } = this;
    for (const [index, tablet] of tablets.entries()) {
      tablet.skew = (index - 1) * 7 * MINUTE;
      await tablet.restart();
      await this.seat(tablet, hospital.officers[index]!);
    }
    while (this.ledger.size < writes) {
      const goal = Math.min(writes, this.ledger.size + WRITES_BETWEEN_CHECKS);
      while (this.ledger.size < goal) await this.step(dice.pick(tablets)!);
      await this.converge();
    }
    for (const tablet of tablets) await this.emptyEveryQueue(tablet);
    this.ledger.check(await hospital.list<LogEntry>('/audit-logs'));
    return { ...this.events, writes: this.ledger.size, withheld: this.ledger.withheld };
  }

  private async step(tablet: Tablet) {
    const { dice, events, hospital } = this;
    await this.signInIfNeeded(tablet);
    hospital.advance(dice.below(3000));
    await dice.weighted<() => unknown>([
      [700, () => this.write(tablet)],
      [140, () => this.push(tablet)],
      [40, () => tablet.pull().catch(passing)],
      [10, () => this.pushDuringSlowRead(tablet)],
      [20, () => (tablet.network = dice.pick([perfect, this.flaky, this.flaky, deadZone])!)],
      [15, () => this.kill(tablet)],
      [4, () => this.writeOnFullDisk(tablet)],
      [4, () => (events.userSwitches++, this.switchUser(tablet))],
      [
        4,
        () => (events.tokenExpiries++, hospital.advance(dice.chance(0.15) ? 13 * 60 * MINUTE : 16 * MINUTE)),
      ],
      [2, () => (events.serverRestarts++, hospital.restart())],
    ])();
  }

  private readonly flaky: Network = async (_, deliver) => {
    const { dice, events } = this;
    if (dice.chance(0.04)) throw (events.droppedRequests++, new Error('Dropped.'));
    if (dice.chance(0.01)) return (events.loginPages++, { status: 200, body: undefined });
    const reply = await deliver();
    if (dice.chance(0.06)) throw (events.droppedReplies++, new Error('Dropped after the commit.'));
    return reply;
  };

  private seatOf = (tablet: Tablet) => `${this.tablets.indexOf(tablet)}/${tablet.workspace.userId}`;

  private isSolo = ({ target, parents }: QueueEntry) =>
    [target.id, ...parents].some((id) => this.auditor.solo.has(id));

  private async write(tablet: Tablet) {
    const seat = this.seatOf(tablet);
    const known = new Set(tablet.queue.map(({ seq }) => seq));
    await this.auditor.act(tablet, seat).catch(passing);
    for (const entry of tablet.queue.filter(({ seq }) => !known.has(seq))) {
      this.ledger.made(seat, tablet.workspace.userId, entry, this.isSolo(entry));
    }
  }

  private async writeOnFullDisk(tablet: Tablet) {
    const { length } = tablet.queue;
    this.events.fullDisks++;
    tablet.device.full = true;
    await this.write(tablet);
    assert.equal(tablet.queue.length, length, 'A change shows as saved although the disk is full.');
    await tablet.push();
    tablet.device.full = false;
  }

  /** Sends, and does about conflicts and refusals what a user might. */
  private async push(tablet: Tablet) {
    const { dice, events } = this;
    const { workspace } = tablet;
    const seen = new Set(workspace.outbox.stopped.map(({ id }) => id));
    await tablet.push();
    if (!(await this.isSignedIn(tablet))) return;
    for (const entry of workspace.outbox.stopped) {
      assert(
        !this.isSolo(entry) || entry.kind === 'upload',
        `Alone, and yet stopped: ${JSON.stringify(entry)}`,
      );
      if (!seen.has(entry.id)) events[entry.state === 'conflict' ? 'conflicts' : 'parked']++;
      if (entry.state === 'conflict') {
        await this.decide(tablet, entry, entry.keepMine && dice.chance(0.7) ? 'keepMine' : 'takeTheirs');
      } else if (entry.error?.code === 'serverFault') {
        await this.decide(tablet, entry, 'retry');
      } else if (dice.chance(0.5)) {
        await this.decide(tablet, entry, dice.chance(0.2) ? 'retry' : 'discard');
      }
    }
  }

  private async decide(
    tablet: Tablet,
    entry: QueueEntry,
    choice: 'keepMine' | 'takeTheirs' | 'retry' | 'discard',
  ) {
    const { queue, workspace } = tablet;
    await workspace.decide(entry, choice);
    for (const gone of queue.filter(({ seq }) => !workspace.outbox.at(seq)))
      this.ledger.withhold(this.seatOf(tablet), gone);
  }

  /** The server answers a read, the queue drains, and only then does the reply arrive. */
  private async pushDuringSlowRead(tablet: Tablet) {
    const { network, workspace } = tablet;
    const entry = workspace.outbox.next;
    const auditId =
      entry && [entry.target.id, ...entry.parents].find((id) => workspace.records.said('audit', id));
    if (!auditId) return;
    tablet.network = async (request, deliver) => {
      tablet.network = network;
      const reply = await network(request, deliver);
      this.events.slowReads++;
      await tablet.push();
      return reply;
    };
    await workspace.reads.fetchRecord('audit', auditId).catch(passing);
  }

  /** At rest, or at some write to disk while it is sending. */
  private async kill(tablet: Tablet) {
    const { device } = tablet;
    let writesLeft = this.dice.below(8);
    await new Promise<unknown>((resolve) => {
      device.beforeWrite = () => writesLeft-- === 0 && resolve(device.kill());
      void tablet.push().then(resolve);
    });
    device.beforeWrite = () => {};
    this.events.appKills++;
    await tablet.restart();
  }

  private async switchUser(tablet: Tablet) {
    await tablet.runtime.signOut();
    await this.seat(tablet, this.dice.pick(this.hospital.officers)!);
  }

  private async seat(tablet: Tablet, account: Account) {
    const { network } = tablet;
    tablet.network = perfect;
    this.users.set(tablet, account);
    await tablet.signIn(account);
    await tablet.pull();
    tablet.network = network;
  }

  private async isSignedIn(tablet: Tablet) {
    // Taking a turn lets a sign-out that is under way finish.
    await tablet.runtime.setPreferences({}).catch(passing);
    return tablet.state.session.phase === 'ready';
  }

  private async signInIfNeeded(tablet: Tablet) {
    if (!(await this.isSignedIn(tablet))) await this.seat(tablet, this.users.get(tablet)!);
  }

  private async drain(tablet: Tablet) {
    tablet.network = perfect;
    await tablet.workspace?.poll().catch(passing);
    await this.signInIfNeeded(tablet);
    for (let tries = 0; tablet.workspace.outbox.next; tries++) {
      assert(tries < 5000, 'The queue does not drain.');
      await this.push(tablet);
    }
  }

  private async converge() {
    for (const tablet of this.tablets) await this.drain(tablet);
    for (const tablet of this.tablets) await tablet.pull();
    await assertSameAsServer(this.hospital, this.tablets);
  }

  /** Each user returns to the tablet. What cannot be sent must be parked with a reason, or held behind that. */
  private async emptyEveryQueue(tablet: Tablet) {
    for (const account of this.hospital.officers) {
      await tablet.runtime.signOut();
      await this.seat(tablet, account);
      await this.drain(tablet);
      for (const entry of tablet.queue) {
        assert(entry.state === 'parked' ? entry.error : tablet.workspace.outbox.isHeld(entry));
        this.ledger.withhold(this.seatOf(tablet), entry);
      }
    }
    assert(
      [...tablet.device.files.keys()].every(
        (key) =>
          !key.startsWith('queue-') ||
          [...tablet.device.rows.values()].some((row) => row.includes(key.split('/')[1]!)),
      ),
      'A photo is left without its entry.',
    );
  }
}

/** Three tablets and four users work against a real server while all that can go wrong does. Throws if a promise is broken. */
export async function simulate(seed: number, writes: number): Promise<Events> {
  const hospital = await Hospital.open();
  try {
    return await new Simulation(hospital, new Dice(seed)).run(writes);
  } finally {
    await hospital.close();
  }
}
