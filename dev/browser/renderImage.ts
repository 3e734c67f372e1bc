import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

import type { ExportDocument } from '@/logic/export/types';
import { renderImage as renderNativeImage } from '@/services/native/renderImage';
import type { RenderedImage } from '@/services/types';

/** Runs the production renderer on CanvasKit, which must load before Skia is first imported. */
export async function renderImage(document: ExportDocument): Promise<RenderedImage> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
  return renderNativeImage(document);
}
