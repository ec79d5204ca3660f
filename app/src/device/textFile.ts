import { File, Paths } from 'expo-file-system';
import type { FilePart } from './contracts';

const NAME = 'pasted.txt';

/** Text as a file to upload. A device's form takes only a file's address, so it is written out first. */
export function textFile(text: string): FilePart {
  const file = new File(Paths.cache, NAME);
  file.create({ overwrite: true });
  file.write(text);
  return { uri: file.uri, name: NAME, type: 'text/plain' };
}
