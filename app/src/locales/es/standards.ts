import type { standards as english } from '../en/standards';

export const standards: typeof english = {};
