import { isWithdrawn, type FolderCount, type LibraryDocument } from '@hqms/domain/documents';
import { groupBy } from '@hqms/domain/records';
import { useDerived, useGet } from '../core';

/** The server's folders. Offline they are those of the documents on the device, waiting ones included. */
export function useFolders(): FolderCount[] {
  const { data, offline } = useGet<{ items: FolderCount[] }>('/document-folders');
  const said = offline ? undefined : data?.items;
  return useDerived(
    ['document'],
    ({ records }) => {
      if (said) return said;
      const held = records.all<LibraryDocument>('document').filter((document) => !isWithdrawn(document));
      return [...groupBy(held, ({ folder }) => folder)].map(([folder, { length }]) => ({
        folder,
        count: length,
      }));
    },
    [said],
  );
}
