import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '../types';

/** Offers every file type, because mail and cloud apps rename a backup and change its MIME type. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { byteCount: file.size, readText: () => file.text() };
}
