import { addPageRule } from '@/logic/export/paper';
import type { FileExporter, LocalFile } from '@/services/types';

/** The file name travels in the URI's fragment, where `shareSheet` reads it. */
function createBlobFile(fileName: string, mimeType: string, content: BlobPart): LocalFile {
  const blobUrl = URL.createObjectURL(new Blob([content], { type: mimeType }));
  return { uri: `${blobUrl}#${encodeURIComponent(fileName)}`, mimeType };
}

/** Keeps files in memory. A browser cannot write a PDF, so `writePdf` stores the HTML to print. */
export const fileExporter: FileExporter = {
  async writeFile(fileName, mimeType, content) {
    const blobPart = typeof content === 'string' ? content : Uint8Array.from(content);
    return createBlobFile(fileName, mimeType, blobPart);
  },
  async writePdf(fileName, html, paperSize) {
    return createBlobFile(fileName, 'text/html', addPageRule(html, paperSize));
  },
  // The browser releases blobs when the page unloads.
  async deleteFiles() {},
};
