import { randomUUID } from 'node:crypto';
import { httpTransport, type HttpReply, type HttpRequest } from '../../app/src/api/transport';
import { actionWritesOf } from '../../app/src/services/actions/writes';
import { auditWritesOf } from '../../app/src/services/audits/writes';
import { prefetchAll } from '../../app/src/services/core/lists';
import { defineResource, departmentResource } from '../../app/src/services/core/resource';
import { writesOf } from '../../app/src/services/core/writes';
import { photoWritesOf } from '../../app/src/services/photos/writes';
import { auditsSet } from '../../app/src/services/workingSet/audits';
import { Runtime } from '../../app/src/sync';
import type { Account, Hospital } from './hospital';
import { MemoryDevice } from './memoryDevice';

/** Stands between a tablet and the server. `deliver` passes the request on. */
export type Network = (request: HttpRequest, deliver: () => Promise<HttpReply>) => Promise<HttpReply>;

export const perfect: Network = (_, deliver) => deliver();
export const deadZone: Network = () => Promise.reject(new Error('No network.'));

const standards = defineResource('standard', {
  matches: () => true,
  order: () => ({ field: 'id' }),
  searchable: () => [],
});

/** The app's own data layer on a device in memory. Only its timers are missing: the test says when it syncs. */
export class Tablet {
  readonly device = new MemoryDevice();
  runtime!: Runtime;
  network = perfect;
  /** How far its clock is from the server's, in milliseconds. */
  skew = 0;

  constructor(
    private readonly hospital: Hospital,
    private readonly newId: () => string = randomUUID,
  ) {}

  static async of(hospital: Hospital, account: Account) {
    const tablet = new Tablet(hospital);
    await tablet.restart();
    await tablet.signIn(account);
    await tablet.pull();
    return tablet;
  }

  /** Kills the app, and starts it from what is on disk. */
  async restart() {
    const { hospital } = this;
    this.runtime = new Runtime(
      this.device.boot({
        homeServer: 'https://hospital.test',
        newId: this.newId,
        now: () => hospital.now() + this.skew,
        transport: (_, request) => this.network(request, () => httpTransport(hospital.url, request)),
      }),
    );
    await this.runtime.start();
  }

  get state() {
    return this.runtime.store.getState();
  }
  get workspace() {
    return this.runtime.workspace!;
  }
  get queue() {
    return this.workspace.outbox.entries;
  }
  get writes() {
    return writesOf(this.workspace);
  }
  get audits() {
    return auditWritesOf(this.workspace);
  }
  get actions() {
    return actionWritesOf(this.workspace);
  }

  signIn({ identity, password }: Account) {
    return this.runtime.signIn({ identity, password });
  }

  /** The picker's file is deleted at once, as a system short of space would. */
  async attach(type: 'auditItem' | 'correctiveAction', id: string) {
    this.device.picked.set('picker:photo', this.hospital.photo);
    try {
      return await photoWritesOf(this.workspace).attach({ type, id }, 'picker:photo');
    } finally {
      this.device.picked.clear();
    }
  }

  push() {
    return this.workspace.sender.drain();
  }

  async pull() {
    const { workspace } = this;
    await workspace.poll();
    for (const prefetch of auditsSet) await prefetch(workspace);
    if (workspace.records.ids('standard').length > 0) return;
    await prefetchAll(workspace, departmentResource, {});
    for (const { id } of await prefetchAll(workspace, standards, {}))
      await workspace.reads.recheck('standard', id);
  }
}
