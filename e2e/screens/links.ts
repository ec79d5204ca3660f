import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import type { Client } from '../../server/test/support';

const SOURCE = join(import.meta.dirname, '../../app/src');
const AREAS = join(SOURCE, 'routes/areas');

/** The first word of every translation key. */
export const localeAreas = () => readdirSync(join(SOURCE, 'locales/es')).map((file) => parse(file).name);

/** Every link that the app declares. The routes import React Native, so they are read as text. */
const declaredPaths = () =>
  readdirSync(AREAS).flatMap((file) =>
    Array.from(readFileSync(join(AREAS, file), 'utf8').matchAll(/\bpath: '([^']+)'/g), (match) => match[1]!),
  );

/** Links to each screen's main states. A screen with a parameter must be listed here. */
export async function linksFor(admin: Client) {
  const first = async (path: string) => (await admin.get(path)).items[0];
  const idOf = async (path: string) => (await first(path)).id as string;
  const each = (list: string, statuses: string[]) =>
    Promise.all(statuses.map((status) => idOf(`${list}?status=${status}`)));

  const [planned, started, completed, closed] = await each('/audits', [
    'planned',
    'inProgress',
    'completed',
    'closed',
  ]);
  const actions = await each('/corrective-actions', ['open', 'submitted', 'verified']);
  const standard = await idOf('/standards');
  const checklist = await first('/checklists');
  const complaint = await idOf('/complaints?open=true');
  const order = await idOf('/work-orders?open=true');
  const question = (await admin.get(`/checklists/${checklist.id}`)).questions[0].id;
  const document = await first('/documents?status=approved');
  const program = await idOf('/training-programs');
  const { userId } = (await admin.get('/me')).membership;
  const own = `/training-assignments?status=assigned&userId=${userId}`;
  if (!(await first(own)))
    await admin.post('/training-assignments', {
      programId: program,
      userIds: [userId],
      dueDate: '2099-01-01',
    });
  const assignment = await idOf(own);

  const samples: Record<string, string[]> = {
    audits: ['audits', ...['programme', 'actions', 'insights'].map((view) => `audits?view=${view}`)],
    'audits/:id': [planned, started, completed, closed].map((id) => `audits/${id}`),
    'audits/:id/round': [`audits/${started}/round`],
    'audit-list': [`audit-list?filter=${encodeURIComponent('{"open":true}')}`],
    'plan-audit': [`plan-audit?id=${planned}`],
    'actions/:id': actions.map((id) => `actions/${id}`),
    'actions/edit': [`actions/edit?id=${actions[0]}`],
    'insights/answers': [`insights/answers?questionId=${question}`],
    'insights/standards/:standardId': [`insights/standards/${standard}`],
    'history/:rootId': [`history/${closed}`],
    'standards/:id': [`standards/${standard}`],
    'standard-editor': [`standard-editor?id=${standard}`],
    'checklists/:id': [`checklists/${checklist.id}`],
    'checklist-editor': [`checklist-editor?id=${checklist.id}`],
    'import/:kind': ['import/checklist'],
    'complaints/:id': [`complaints/${complaint}`],
    maintenance: ['maintenance', 'maintenance?section=equipment', 'maintenance?section=schedules'],
    'work-orders/:id': [`work-orders/${order}`],
    'work-orders/:id/work': [`work-orders/${order}/work?completes=true`],
    'equipment/:id': [`equipment/${await idOf('/equipment')}`],
    'documents/:id': [`documents/${document.id}`],
    'documents/versions/:id': [`documents/versions/${document.currentVersionId}`],
    'documents/versions/:id/readers': [`documents/versions/${document.currentVersionId}/readers`],
    training: ['training', 'training?section=programs'],
    'training-programs/:id': [`training-programs/${program}`],
    'training-programs/form': [`training-programs/form?id=${program}`],
    'training-assignments/:id': [`training-assignments/${assignment}`],
    'training-assignments/:id/quiz': [`training-assignments/${assignment}/quiz`],
    'users/:id': [`users/${await idOf('/users?role=manager')}`],
  };
  return declaredPaths().flatMap((path) => {
    if (path.includes(':') && !samples[path]) throw new Error(`Add a sample link for ${path}.`);
    return samples[path] ?? path;
  });
}
