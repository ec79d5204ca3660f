import type { audits as english } from '../en/audits';

export const audits: typeof english = {};
