import { useEffect, useEffectEvent, useState } from 'react';

import { ImageTooTallError } from '@/logic/export/errors';
import { buildFileName } from '@/logic/export/fileName';
import type { ExportDocument, ExportImage } from '@/logic/export/types';
import type { AppServices } from '@/store/createAppContext';

import { useServices } from './useServices';

interface ExportImageState {
  image: ExportImage;
  retry(): void;
}

async function createImage(document: ExportDocument, services: AppServices): Promise<ExportImage> {
  try {
    const { pngBytes, width, height } = await services.renderImage(document);
    const fileName = buildFileName(document.title, 'png');
    const file = await services.fileExporter.writeFile(fileName, 'image/png', pngBytes);
    return { status: 'ready', file, aspectRatio: width / height };
  } catch (error) {
    return { status: error instanceof ImageTooTallError ? 'tooTall' : 'failed' };
  }
}

/** Creates the PNG file when `isVisible` first becomes true, and again if the content changes. */
export function useExportImage(document: ExportDocument, isVisible: boolean): ExportImageState {
  const services = useServices();
  const [result, setResult] = useState<{ contentKey: string; image: ExportImage } | null>(null);
  // The share link encodes the whole list.
  const contentKey = `${document.language} ${document.shareLink}`;
  const image = result?.contentKey === contentKey ? result.image : null;
  const shouldCreateImage = isVisible && image === null;
  const createCurrentImage = useEffectEvent(() => createImage(document, services));

  useEffect(() => {
    if (!shouldCreateImage) return;
    let isCancelled = false;
    void createCurrentImage().then((createdImage) => {
      if (!isCancelled) setResult({ contentKey, image: createdImage });
    });
    return () => {
      isCancelled = true;
    };
  }, [shouldCreateImage, contentKey]);

  return { image: image ?? { status: 'pending' }, retry: () => setResult(null) };
}
