import { mayRunAudits, requireAuditor, type Audit } from '@hqms/domain/audits';
import { cancelSeries, editSeries, seriesEditSchema } from '@hqms/domain/planning';
import type { Id } from '@hqms/domain/records';
import { field } from '@hqms/domain/validation';
import { audits } from '../audits/resource';
import { auditTable } from '../audits/tables';
import { namedPerson } from '../people/users';
import { requireVersion } from '../records/resource';
import type { Route } from '../records/route';
import { findReadable } from '../records/table';
import type { Note, Write } from '../records/write';
import { writeRoute, type Outcome } from '../records/writePath';
import { lockAudits } from './lockAudits';
import { programmeOutcome, replayProgramme, type ProgrammeReceipt } from './programmes';

async function changeSeries(
  write: Write,
  { id, version }: { id: Id; version: number },
  rule: (from: Audit, candidates: Audit[]) => Audit[],
  note?: Note,
): Promise<Outcome<ProgrammeReceipt>> {
  const { programmeId, departmentId } = await findReadable(write, auditTable, id);
  const siblings = await write.db
    .selectFrom('audits')
    .select('id')
    .where('programmeId', '=', programmeId ?? '')
    .where('departmentId', '=', departmentId)
    .where('status', '=', 'planned')
    .execute();
  const candidates = await lockAudits(write, [id, ...siblings.map((row) => row.id)]);
  const from = await write.lock(auditTable, id);
  await requireVersion(write, audits, from, version);
  write.notBefore(write.now);

  const changed: Audit[] = [];
  for (const next of rule(from, candidates)) {
    changed.push(await write.update(auditTable, await write.lock(auditTable, next.id), next, note));
  }
  return programmeOutcome({ id: programmeId ?? '', audits: changed });
}

export const seriesRoutes: Route[] = [
  writeRoute({
    path: '/audits/:id/edit-series',
    summary: 'Reschedule or reassign this audit and the later planned ones of its programme and department.',
    allowed: mayRunAudits,
    body: seriesEditSchema,
    replay: replayProgramme,
    async act(write, { id, body: { version, ...edit } }) {
      const path = 'leadAuditorId';
      if (edit[path]) requireAuditor(await namedPerson(write.db, edit[path], path), path);
      return changeSeries(write, { id, version }, (from, others) =>
        editSeries(from, others, edit, write.weekend),
      );
    },
  }),
  writeRoute({
    path: '/audits/:id/cancel-series',
    summary: 'Cancel this audit and the later planned ones of its programme and department.',
    allowed: mayRunAudits,
    body: field.versionAndReason,
    replay: replayProgramme,
    act: (write, { id, body: { version, reason } }) =>
      changeSeries(write, { id, version }, (from, others) => cancelSeries(from, others, reason), {
        action: 'cancel',
        reason,
      }),
  }),
];
