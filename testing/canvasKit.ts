import { readFileSync } from 'node:fs';

import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';

import { fonts } from '@/constants/theme';
import type { ExportDocument } from '@/logic/export/types';
import { createFontProvider } from '@/services/image/createFontProvider';
import { renderPng } from '@/services/image/renderPng';
import type { SkiaApi } from '@/services/image/types';
import type { RenderedImage } from '@/services/types';

const FONT_PATHS = {
  [fonts.display]: 'lilita-one/400Regular/LilitaOne_400Regular.ttf',
  [fonts.body]: 'nunito/600SemiBold/Nunito_600SemiBold.ttf',
  [fonts.bodyBold]: 'nunito/800ExtraBold/Nunito_800ExtraBold.ttf',
};

/** Loads Skia's WebAssembly build, which has the same API as Skia on a phone. */
export async function loadSkia(): Promise<SkiaApi> {
  // The package's CommonJS build has its own copy of the enum declarations, so the types differ.
  return JsiSkApi(await CanvasKitInit()) as unknown as SkiaApi;
}

/** Returns the production PNG renderer, bound to `skia` and the bundled fonts. */
export function createPngRenderer(skia: SkiaApi): (document: ExportDocument) => RenderedImage {
  const fontEntries = Object.entries(FONT_PATHS).map(([family, fontPath]) => {
    const fontBytes = readFileSync(require.resolve(`@expo-google-fonts/${fontPath}`));
    return [family, skia.Data.fromBytes(fontBytes)] as const;
  });
  const fontProvider = createFontProvider(skia, Object.fromEntries(fontEntries));
  return (document) => renderPng(document, skia, fontProvider);
}
