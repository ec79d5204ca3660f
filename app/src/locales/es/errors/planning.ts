import type { ErrorCodeOf } from '@hqms/domain/errors';

export const planning: Record<ErrorCodeOf<'planning'>, string> = {};
