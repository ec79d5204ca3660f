import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStore } from './contracts';

const EXTENSION = '.jpg';

// Addresses are worked out afresh each time, because iOS moves an app's folders when it is updated.
function directory(folder: string): Directory {
  const found = new Directory(Paths.document, 'photos', folder);
  found.create({ intermediates: true, idempotent: true });
  return found;
}

const fileOf = (folder: string, name: string): File => new File(directory(folder), name + EXTENSION);

const later = <T>(work: () => T | Promise<T>): Promise<T> => Promise.resolve().then(work);

function uriOf(folder: string, name: string): string | null {
  const file = fileOf(folder, name);
  return file.exists ? file.uri : null;
}

export const photoStore: PhotoStore = {
  keep: (folder, name, uri) => later(() => new File(uri).copy(fileOf(folder, name))),
  save: (folder, name, bytes) => later(() => fileOf(folder, name).write(bytes)),
  uri: (folder, name) => later(() => uriOf(folder, name)),
  part: (folder, name) =>
    later(() => {
      const uri = uriOf(folder, name);
      return uri === null ? null : { uri, name: name + EXTENSION, type: 'image/jpeg' };
    }),
  move: (from, to, name) => later(() => fileOf(from, name).move(fileOf(to, name))),
  remove: (folder, name) =>
    later(() => {
      const file = fileOf(folder, name);
      if (file.exists) file.delete();
    }),
  list: (folder) =>
    later(() =>
      directory(folder)
        .list()
        .map((file) => file.name.slice(0, -EXTENSION.length)),
    ),
};
