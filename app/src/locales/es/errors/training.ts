import type { ErrorCodeOf } from '@hqms/domain/errors';

export const training: Record<ErrorCodeOf<'training'>, string> = {};
