import { isWithdrawn } from '@hqms/domain/documents';
import { refuseField, requireAllowed } from '@hqms/domain/errors';
import type { Id } from '@hqms/domain/records';
import {
  createProgram,
  editProgram,
  mayEditPrograms,
  newProgramSchema,
  programEditSchema,
  withQuizVersion,
} from '@hqms/domain/training';
import type { Db } from '../db/open';
import { documentTable } from '../documents/tables';
import { changeRoute, createRoute } from '../records/resource';
import { readRoute, type Route } from '../records/route';
import { findNamed, findReadable, forReader } from '../records/table';
import { readablePrograms } from './lists';
import { programTable } from './tables';

const programs = { table: programTable };

async function requireContent(db: Db, documentId: Id | null): Promise<void> {
  if (documentId === null) return;
  const document = await findNamed(db, documentTable, documentId, 'documentId');
  if (isWithdrawn(document)) refuseField('documentId', 'documentWithdrawn');
}

export const programRoutes: Route[] = [
  readRoute({
    path: '/training-programs/:id',
    summary: 'Read one program. Only quality roles are given the correct answers.',
    read: async (reading, { id }) => {
      const { db, actor } = reading;
      const program = await findReadable(reading, programTable, id);
      const readable = db.selectFrom('trainingPrograms').select('id').where(readablePrograms(actor));
      requireAllowed((await readable.where('id', '=', id).executeTakeFirst()) !== undefined);
      return forReader(actor, programTable, program);
    },
  }),
  createRoute(programs, {
    summary: 'Add a training program with its quiz.',
    body: newProgramSchema,
    allowed: mayEditPrograms,
    create: async (write, body) => {
      const program = createProgram(body, write);
      await requireContent(write.db, program.documentId);
      return write.insert(programTable, program);
    },
  }),
  changeRoute(programs, {
    summary:
      'Change a program. After new questions or a new pass mark, attempts at the old ones are refused.',
    body: programEditSchema,
    allowed: mayEditPrograms,
    apply: async (write, program, body, save) => {
      const next = editProgram(program, body, write);
      if (next.documentId !== program.documentId) await requireContent(write.db, next.documentId);
      return save(withQuizVersion(program, next));
    },
  }),
];
