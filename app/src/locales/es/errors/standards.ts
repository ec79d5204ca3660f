import type { ErrorCodeOf } from '@hqms/domain/errors';

export const standards: Record<ErrorCodeOf<'standards'>, string> = {};
