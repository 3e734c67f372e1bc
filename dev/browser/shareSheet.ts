import type { ShareSheet } from '@/services/types';

import { fileExporter } from './fileExporter';

function downloadFile(uri: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = decodeURIComponent(new URL(uri).hash.slice(1));
  link.click();
}

function printHtml(uri: string): void {
  const frame = document.createElement('iframe');
  frame.name = 'print';
  frame.hidden = true;
  frame.src = uri;
  frame.onload = () => frame.contentWindow?.print();
  document.querySelector('iframe[name="print"]')?.remove();
  document.body.append(frame);
}

/** Downloads text and files, and opens the print dialog on the HTML of a PDF. */
export const shareSheet: ShareSheet = {
  async shareText(message) {
    const file = await fileExporter.writeFile('message.txt', 'text/plain', message);
    downloadFile(file.uri);
  },
  async shareFile({ uri, mimeType }) {
    if (mimeType === 'text/html') printHtml(uri);
    else downloadFile(uri);
  },
};
