import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '@/services/types';

/** Reads the browser's own File object, because expo-file-system does not run in a browser. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return { byteCount: file.size, readText: () => file.text() };
}
