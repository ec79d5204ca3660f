import type { Instant } from '@hqms/domain/calendar';
import type { Downtime, Spell } from '@hqms/domain/maintenance';
import type { Id, Membership } from '@hqms/domain/records';
import {
  completionSample,
  complianceSample,
  resolutionSample,
  spellOf,
  uptimeSamples,
} from '@hqms/domain/reports';
import type { Metric, Period, Sample } from '@hqms/domain/reports';
import { sql } from 'kysely';
import type { Db } from '../db/open';
import {
  allOf,
  anyOf,
  betweenDays,
  equals,
  isOneOf,
  onLocalDays,
  overseenBy,
  type Condition,
} from '../records/conditions';
import { OWED_TRAINING } from '../training/lists';

export interface Scope extends Period {
  actor: Membership;
  departmentId?: Id;
  timeZone: string;
  now: Instant;
}

/** An engineer reaches only the uptime report, and sees all of it. */
const inDepartments = ({ actor, departmentId }: Scope): Condition =>
  allOf([actor.role === 'engineer' ? undefined : overseenBy(actor), equals('departmentId', departmentId)]);

const inScope = (column: string, scope: Scope): Condition =>
  allOf([inDepartments(scope), ...onLocalDays(column, scope.from, scope.to, scope.timeZone)]);

async function auditCompliance(db: Db, scope: Scope): Promise<Sample[]> {
  const audits = await db
    .selectFrom('audits')
    .select(['departmentId', 'score', 'completedAt'])
    .where(allOf([isOneOf('status', ['completed', 'closed']), inScope('completedAt', scope)]))
    .orderBy('completedAt')
    .$narrowType<{ completedAt: Instant }>()
    .execute();
  return audits.map((audit) => complianceSample(audit, scope.timeZone));
}

async function complaintResolution(db: Db, scope: Scope): Promise<Sample[]> {
  const complaints = await db
    .selectFrom('complaints')
    .select(['departmentId', 'receivedAt', 'resolvedAt'])
    .where(inScope('resolvedAt', scope))
    .orderBy('resolvedAt')
    .$narrowType<{ resolvedAt: Instant }>()
    .execute();
  return complaints.map((complaint) => resolutionSample(complaint, scope.timeZone));
}

async function trainingCompletion(db: Db, scope: Scope): Promise<Sample[]> {
  const isPassed = isOneOf('status', ['passed', 'expired']);
  const months = await db
    .selectFrom('trainingAssignments')
    .select([
      'departmentId',
      sql<string>`substr("dueDate", 1, 7)`.as('month'),
      sql<number>`count(*) filter (where ${isPassed})`.as('passed'),
      sql<number>`count(*)`.as('due'),
    ])
    .where(allOf([inDepartments(scope), ...betweenDays('dueDate', scope.from, scope.to)]))
    .where(anyOf(isPassed, OWED_TRAINING))
    .groupBy(['month', 'departmentId'])
    .orderBy('departmentId')
    .execute();
  return months.map((month) => completionSample(month, scope.from));
}

async function equipmentUptime(db: Db, scope: Scope): Promise<Sample[]> {
  const { start } = spellOf(scope, scope.timeZone);
  const equipment = await db
    .selectFrom('equipment')
    .select(['id', 'departmentId', 'commissionedAt', 'retiredAt'])
    .where(inDepartments(scope))
    .orderBy('departmentId')
    .execute();
  const orders = await db
    .selectFrom('workOrders')
    .select(['equipmentId', 'downtimeStart', 'downtimeEnd', 'earlierDowntime'])
    .where('downtimeStart', 'is not', null)
    .where((order) => order('downtimeEnd', 'is', null).or('downtimeEnd', '>', start))
    .execute();

  const assets = new Map(equipment.map((one) => [one.id, { ...one, downtime: [] as Downtime[] }]));
  for (const order of orders) {
    const earlierDowntime = JSON.parse(order.earlierDowntime) as Spell[];
    assets.get(order.equipmentId)?.downtime.push({ ...order, earlierDowntime });
  }
  return uptimeSamples([...assets.values()], scope, scope);
}

export const SAMPLERS: Record<Metric, (db: Db, scope: Scope) => Promise<Sample[]>> = {
  'audit-compliance': auditCompliance,
  'complaint-resolution': complaintResolution,
  'training-completion': trainingCompletion,
  'equipment-uptime': equipmentUptime,
};
