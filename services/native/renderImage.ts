import type { ExportDocument } from '@/logic/export/types';

import type { RenderedImage } from '../types';

/** Imports Skia at first use, so that its initialization is not part of the app's launch. */
export async function renderImage(document: ExportDocument): Promise<RenderedImage> {
  const { renderImageWithSkia } = await import('./renderImageWithSkia');
  return renderImageWithSkia(document);
}
