import { useService } from '../core';
import { documentWritesOf, type DocumentWrites } from './writes';

export * from './folders';
export * from './resources';

export const useDocumentWrites = (): DocumentWrites => useService(documentWritesOf);
