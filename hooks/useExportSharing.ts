import { useRef, useState } from 'react';

import { buildFileName } from '@/logic/export/fileName';
import { getPaperSize } from '@/logic/export/paper';
import { renderHtml } from '@/logic/export/renderHtml';
import { renderText } from '@/logic/export/renderText';
import type {
  ExportDocument,
  ExportFormat,
  ExportImage,
  ExportNotice,
  PaperSize,
} from '@/logic/export/types';

import { useServices } from './useServices';

/**
 * After the share sheet opens, further taps are ignored for this long. The sheet's promise cannot
 * end the lock: on Android it can resolve at once, and on iOS it may never settle.
 */
const SHARE_LOCK_MS = 1000;

interface ExportSharing {
  paperSize: PaperSize;
  isCreatingPdf: boolean;
  /** The result of the last action, if the player must be told of it. */
  notice: ExportNotice | null;
  clearNotice(): void;
  share(format: ExportFormat): void;
  copy(format: 'text' | 'link'): void;
}

export function useExportSharing(
  document: ExportDocument,
  image: ExportImage,
  includeRules: boolean,
): ExportSharing {
  const { clipboard, fileExporter, getDeviceLocale, playHaptic, shareSheet } = useServices();
  const [isCreatingPdf, setIsCreatingPdf] = useState(false);
  const [notice, setNotice] = useState<ExportNotice | null>(null);
  const lockedFormatsRef = useRef(new Set<ExportFormat>());
  const paperSize = getPaperSize(getDeviceLocale().regionCode);

  function getMessage(format: 'text' | 'link'): string {
    return format === 'text' ? renderText(document) : document.shareLink;
  }

  function reportFailure(failure: ExportNotice): void {
    playHaptic('error');
    setNotice(failure);
  }

  function watchShareSheet(format: ExportFormat, sheetResult: Promise<void>): void {
    lockedFormatsRef.current.add(format);
    setTimeout(() => lockedFormatsRef.current.delete(format), SHARE_LOCK_MS);
    sheetResult.catch(() => reportFailure('shareFailed'));
  }

  async function sharePdf(): Promise<void> {
    lockedFormatsRef.current.add('pdf');
    setIsCreatingPdf(true);
    const fileName = buildFileName(document.title, 'pdf');
    const html = renderHtml(document, { includeRules });
    const file = await fileExporter.writePdf(fileName, html, paperSize).catch(() => null);
    setIsCreatingPdf(false);
    if (file) {
      watchShareSheet('pdf', shareSheet.shareFile(file));
    } else {
      lockedFormatsRef.current.delete('pdf');
      reportFailure('fileFailed');
    }
  }

  function share(format: ExportFormat): void {
    if (lockedFormatsRef.current.has(format)) return;
    setNotice(null);
    if (format === 'text' || format === 'link') {
      watchShareSheet(format, shareSheet.shareText(getMessage(format)));
    } else if (format === 'pdf') {
      void sharePdf();
    } else if (image.status === 'ready') {
      watchShareSheet(format, shareSheet.shareFile(image.file));
    }
  }

  function copy(format: 'text' | 'link'): void {
    clipboard.setText(getMessage(format)).then(
      () => setNotice('copied'),
      () => reportFailure('copyFailed'),
    );
  }

  return { paperSize, isCreatingPdf, notice, clearNotice: () => setNotice(null), share, copy };
}
