import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile } from '../types';

function deleteCachedFile(file: File): void {
  try {
    file.delete();
  } catch {
    // The system clears the cache directory eventually, so the restore can continue.
  }
}

/** Offers every file type, because mail and cloud apps rename a backup and change its MIME type. */
export async function pickFile(): Promise<PickedFile | null> {
  // Android reads the content URI: in Expo Go, a copy is outside the directories that File may read.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    byteCount: asset.size ?? file.size,
    readText: () => file.text(),
    deleteCopy: copyToCacheDirectory ? () => deleteCachedFile(file) : undefined,
  };
}
