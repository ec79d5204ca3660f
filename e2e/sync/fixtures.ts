import type { AuditDetail, AuditItem } from '@hqms/domain/audits';
import type { LogEntry } from '@hqms/domain/history';
import { test as base } from 'vitest';
import { itemsOf, type HeldAudit } from '../../app/src/services/audits/resource';
import { Hospital } from './hospital';
import { Tablet, type Network } from './tablet';

/** One audit, as the server and any tablet have it. */
export class Round {
  constructor(
    private readonly hospital: Hospital,
    readonly id: string,
  ) {}

  audit = (tablet: Tablet) => tablet.workspace.records.get<HeldAudit>('audit', this.id)!;
  item = (tablet: Tablet, position: number): AuditItem => itemsOf(tablet.workspace, this.id)[position]!;
  onServer = () => this.hospital.get<AuditDetail>(`/audits/${this.id}`);
  log = (entityId: string) => this.hospital.list<LogEntry>('/audit-logs', { entityId });
}

interface Fixtures {
  hospital: Hospital;
  ana: Tablet;
  ben: Tablet;
  /** Four questions, on both tablets. */
  planned: Round;
  /** The same, started. */
  round: Round;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern
  hospital: async ({}, use) => {
    const hospital = await Hospital.open();
    await use(hospital);
    await hospital.close();
  },
  ana: async ({ hospital }, use) => use(await Tablet.of(hospital, hospital.officers[0]!)),
  ben: async ({ hospital }, use) => use(await Tablet.of(hospital, hospital.officers[1]!)),
  planned: async ({ hospital, ana, ben }, use) => {
    const { id } = await ana.audits.plan(hospital.plan(4));
    await ana.push();
    await ben.pull();
    await use(new Round(hospital, id));
  },
  round: async ({ planned, ana, ben }, use) => {
    await ana.audits.start(planned.audit(ana));
    await ana.push();
    await ben.pull();
    await use(planned);
  },
});

export const losingReplies: Network = async (_, deliver) => {
  await deliver();
  throw new Error('The reply was lost.');
};
