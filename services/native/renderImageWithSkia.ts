import { LilitaOne_400Regular } from '@expo-google-fonts/lilita-one/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { loadData, Skia } from '@shopify/react-native-skia';

import { fonts } from '@/constants/theme';
import type { ExportDocument } from '@/logic/export/types';

import { createFontProvider } from '../image/createFontProvider';
import { renderPng } from '../image/renderPng';
import type { RenderedImage } from '../types';

/** On Android, `loadData` never settles when it fails to read an asset. */
const FONT_TIMEOUT_MS = 10_000;

function rejectAfterTimeout<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const error = new Error(`Fonts did not load within ${FONT_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => reject(error), FONT_TIMEOUT_MS);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export async function renderImageWithSkia(document: ExportDocument): Promise<RenderedImage> {
  const [displayData, bodyData, bodyBoldData] = await rejectAfterTimeout(
    Promise.all([
      loadData(LilitaOne_400Regular, (data) => data),
      loadData(Nunito_600SemiBold, (data) => data),
      loadData(Nunito_800ExtraBold, (data) => data),
    ]),
  );
  const fontProvider = createFontProvider(Skia, {
    [fonts.display]: displayData,
    [fonts.body]: bodyData,
    [fonts.bodyBold]: bodyBoldData,
  });
  return renderPng(document, Skia, fontProvider);
}
