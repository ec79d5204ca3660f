import { fold } from '../records';

export const FOLDER_LENGTH = 250;

/** `count` documents lie directly in `folder`. */
export interface FolderCount {
  folder: string;
  count: number;
}

export const folderNames = (path: string): string[] =>
  path
    .split('/')
    .map((name) => name.trim())
    .filter(Boolean);

/** A path as it is stored: no blank names, and no spaces around the slashes. */
export const folderPath = (typed: string): string => folderNames(typed).join('/');

/** `typed` in the spelling of the folders that exist, so that case or accents do not make a twin of one. */
export function amongFolders(typed: string, counts: readonly FolderCount[]): string {
  return folderNames(typed).reduce((parent, name) => {
    const path = parent ? `${parent}/${name}` : name;
    const twins = subfolders(counts, parent).filter(({ folder }) => fold(folder) === fold(path));
    return twins.some(({ folder }) => folder === path) ? path : (twins[0]?.folder ?? path);
  }, '');
}

export const isInFolder = (path: string, folder: string): boolean => `${path}/`.startsWith(`${folder}/`);

/** The folders directly under `parent` by name, each counting all that lies below it. The root is ''. */
export function subfolders(counts: readonly FolderCount[], parent: string): FolderCount[] {
  const prefix = parent && `${parent}/`;
  const totals = new Map<string, number>();
  for (const { folder, count } of counts) {
    if (!folder.startsWith(prefix)) continue;
    const child = prefix + folderNames(folder.slice(prefix.length))[0];
    totals.set(child, (totals.get(child) ?? 0) + count);
  }
  return [...totals]
    .map(([folder, count]) => ({ folder, count }))
    .sort((a, b) => (fold(a.folder) < fold(b.folder) ? -1 : 1));
}
