import { useState } from 'react';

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
import { useShareLock } from './useShareLock';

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
  const shareLock = useShareLock();
  const paperSize = getPaperSize(getDeviceLocale().regionCode);

  function getMessage(format: 'text' | 'link'): string {
    return format === 'text' ? renderText(document) : document.shareLink;
  }

  function reportFailure(failure: ExportNotice): void {
    playHaptic('error');
    setNotice(failure);
  }

  function handleShareResult(format: ExportFormat, sheetResult: Promise<void>): void {
    shareLock.releaseAfterDelay(format);
    sheetResult.catch(() => reportFailure('shareFailed'));
  }

  async function sharePdf(): Promise<void> {
    setIsCreatingPdf(true);
    const fileName = buildFileName(document.title, 'pdf');
    const html = renderHtml(document, { includeRules });
    const file = await fileExporter.writePdf(fileName, html, paperSize).catch(() => null);
    setIsCreatingPdf(false);
    if (file) {
      handleShareResult('pdf', shareSheet.shareFile(file));
    } else {
      shareLock.release('pdf');
      reportFailure('fileFailed');
    }
  }

  function share(format: ExportFormat): void {
    if (!shareLock.acquire(format)) return;
    setNotice(null);
    if (format === 'text' || format === 'link') {
      handleShareResult(format, shareSheet.shareText(getMessage(format)));
    } else if (format === 'pdf') {
      void sharePdf();
    } else if (image.status === 'ready') {
      handleShareResult(format, shareSheet.shareFile(image.file));
    } else {
      shareLock.release(format);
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
