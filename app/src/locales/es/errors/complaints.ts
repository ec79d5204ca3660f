import type { ErrorCodeOf } from '@hqms/domain/errors';

export const complaints: Record<ErrorCodeOf<'complaints'>, string> = {};
