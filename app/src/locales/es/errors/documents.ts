import type { ErrorCodeOf } from '@hqms/domain/errors';

export const documents: Record<ErrorCodeOf<'documents'>, string> = {};
