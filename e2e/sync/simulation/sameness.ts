import type { Audit, AuditDetail } from '@hqms/domain/audits';
import type { Stored } from '@hqms/domain/records';
import { isOpenAudit } from '@hqms/domain/audits';
import assert from 'node:assert/strict';
import type { Hospital } from '../hospital';
import type { Tablet } from '../tablet';

const byId = <T extends Stored>(records: T[]) => [...records].sort((a, b) => a.id.localeCompare(b.id));

/** `held` with only the fields of `truth`, since a device adds some of its own. */
const like = (held: object | undefined, truth: object) =>
  Object.fromEntries(Object.keys(truth).map((field) => [field, (held as Record<string, unknown>)?.[field]]));

/** Each tablet holds the server's open audits, their items and actions, and no others. */
export async function assertSameAsServer(hospital: Hospital, tablets: Tablet[]) {
  const open = await hospital.list<Audit>('/audits', { open: true });
  const details = await Promise.all(open.map(({ id }) => hospital.get<AuditDetail>(`/audits/${id}`)));

  for (const { workspace } of tablets) {
    const { records, outbox } = workspace;
    const heldOpen = records
      .ids('audit')
      .flatMap((id) => records.said<Audit>('audit', id) ?? [])
      .filter(isOpenAudit);
    assert.deepEqual(heldOpen.map(({ id }) => id).sort(), open.map(({ id }) => id).sort());

    for (const { items, actions, ...detail } of details) {
      // Section scores are worked out from the items, and `previous` moves with other audits.
      const audit = { ...detail, sections: undefined, previous: undefined };
      // What the user sees, unless a parked change of theirs is laid over it.
      const read = (outbox.countAbout(audit.id) > 0 ? records.said : records.get).bind(records);
      assert.deepEqual(like({ ...read('audit', audit.id), previous: undefined }, audit), audit);
      for (const [entity, truth] of [
        ['auditItem', items],
        ['correctiveAction', actions],
      ] as const) {
        const held = byId(records.idsWithin(entity, audit.id).flatMap((id) => read(entity, id) ?? []));
        const expected = byId<Stored>(truth);
        assert.deepEqual(
          held.map((one, index) => like(one, expected[index] ?? one)),
          expected,
        );
      }
    }
  }
}
