import type { ErrorCodeOf } from '@hqms/domain/errors';

export const maintenance: Record<ErrorCodeOf<'maintenance'>, string> = {};
