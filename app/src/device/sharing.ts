import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName, type SharedFile } from './sharedFile';

/** Opens the share sheet with the file. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  // The receiving app may read it after the sheet closes, so it stays until the next export.
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, safeFileName(name));
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
