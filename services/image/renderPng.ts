import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

import { colors } from '@/constants/theme';
import { ImageTooTallError } from '@/logic/export/errors';
import type { ExportDocument } from '@/logic/export/types';

import type { RenderedImage } from '../types';
import { createPainter } from './createPainter';
import { IMAGE_WIDTH, stackBlocks } from './layout';
import { layoutEntries } from './layoutEntries';
import { layoutFooter } from './layoutFooter';
import { layoutHeader } from './layoutHeader';
import type { Block, SkiaApi } from './types';

/** A bitmap of this height takes 69 MB; Android refuses to draw one above 100 MB. */
const MAX_IMAGE_HEIGHT = 16_000;

function encodePng(skia: SkiaApi, content: Block): Uint8Array {
  // A CPU surface, because a GPU texture above the device's size limit aborts the app on iOS.
  const surface = skia.Surface.Make(IMAGE_WIDTH, content.height);
  if (!surface) throw new Error(`Failed to allocate a ${IMAGE_WIDTH}×${content.height} surface`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color(colors.surface));
    content.draw(canvas, 0, 0);
    const image = surface.makeImageSnapshot();
    const pngBytes: Uint8Array | null = image.encodeToBytes();
    image.dispose();
    if (!pngBytes) throw new Error(`Failed to encode a ${IMAGE_WIDTH}×${content.height} PNG`);
    return pngBytes;
  } finally {
    surface.dispose();
  }
}

/** Draws `document` offscreen. Throws `ImageTooTallError` above MAX_IMAGE_HEIGHT. */
export function renderPng(
  document: ExportDocument,
  skia: SkiaApi,
  fontProvider: SkTypefaceFontProvider,
): RenderedImage {
  const painter = createPainter(skia, fontProvider);
  try {
    const header = layoutHeader(painter, document);
    const entries = layoutEntries(painter, document);
    const footer = layoutFooter(painter, document);
    const content = stackBlocks([header, entries, footer], 0);
    const { height } = content;
    if (height > MAX_IMAGE_HEIGHT) throw new ImageTooTallError(height, MAX_IMAGE_HEIGHT);
    return { pngBytes: encodePng(skia, content), width: IMAGE_WIDTH, height };
  } finally {
    painter.dispose();
  }
}
