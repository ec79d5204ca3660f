import type { ErrorCodeOf } from '@hqms/domain/errors';

export const reports: Record<ErrorCodeOf<'reports'>, string> = {};
