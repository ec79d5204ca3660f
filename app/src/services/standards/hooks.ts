import type { Id } from '@hqms/domain/records';
import type {
  Checklist,
  ChecklistFilter,
  ImportOptions,
  ImportPreview,
  Standard,
} from '@hqms/domain/standards';
import { useCallback } from 'react';
import { useAll, useOnline, useRecord, useService, type FilePart, type Read, type ReadState } from '../core';
import { checklistResource, standardResource } from './resource';
import { standardWritesOf, type StandardWrites } from './writes';

export const useStandardWrites = (): StandardWrites => useService(standardWritesOf);

/** All of them, by code, each with its clauses. */
export const useStandards = (): ReadState & { items: Standard[] } => useAll(standardResource, {});

export const useStandard = (id: Id | null | undefined): Read<Standard> => useRecord(standardResource, id);

/** All that match, by title, each with its questions. */
export const useChecklists = (filter: ChecklistFilter): ReadState & { items: Checklist[] } =>
  useAll(checklistResource, filter);

export const useChecklist = (id: Id | null | undefined): Read<Checklist> => useRecord(checklistResource, id);

export function useImportPreview(): (file: FilePart, options: ImportOptions) => Promise<ImportPreview> {
  const { upload } = useOnline();
  return useCallback(
    (file, { columns, ...options }) =>
      upload('/imports/preview', { ...options, columns: columns && JSON.stringify(columns) }, file),
    [upload],
  );
}
