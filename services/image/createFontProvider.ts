import type { SkData, SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { SkiaApi } from './types';

/** Registers each font file under its key. Throws when a file is not a valid font. */
export function createFontProvider(
  skia: SkiaApi,
  fontDataByFamily: Record<string, SkData | null>,
): SkTypefaceFontProvider {
  const fontProvider = skia.TypefaceFontProvider.Make();
  for (const [family, fontData] of Object.entries(fontDataByFamily)) {
    const typeface = fontData && skia.Typeface.MakeFreeTypeFaceFromData(fontData);
    if (!typeface) throw new Error(`Failed to decode font "${family}"`);
    fontProvider.registerFont(typeface, family);
  }
  return fontProvider;
}
