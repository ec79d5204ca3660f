import { getDocumentAsync } from 'expo-document-picker';
import type { FilePart } from './contracts';

export interface PickedDocument {
  name: string;
  sizeBytes: number | undefined;
  part: FilePart;
}

/** Null if the user backs out. `types` are MIME types. */
export async function pickDocument(types: string[] = ['*/*']): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ type: types, base64: false })).assets?.[0];
  if (!asset) return null;
  const { name, uri, size, file, mimeType = 'application/octet-stream' } = asset;
  return { name, sizeBytes: size, part: file ?? { uri, name, type: mimeType } };
}
