import { readFileSync } from 'node:fs';

import { loadData } from '@shopify/react-native-skia';

import { loadSkia } from '@/testing/canvasKit';
import { buildDocument } from '@/testing/exportBuilders';
import { buildValidList } from '@/testing/listBuilders';

import type { SkiaApi } from '../image/types';
import { renderImageWithSkia } from './renderImageWithSkia';

let mockSkia: SkiaApi;

jest.mock('@shopify/react-native-skia', () => ({
  get Skia() {
    return mockSkia;
  },
  loadData: jest.fn(),
}));
jest.mock('@expo-google-fonts/lilita-one/400Regular', () => ({ LilitaOne_400Regular: 1 }));
jest.mock('@expo-google-fonts/nunito/600SemiBold', () => ({ Nunito_600SemiBold: 2 }));
jest.mock('@expo-google-fonts/nunito/800ExtraBold', () => ({ Nunito_800ExtraBold: 3 }));

const document = buildDocument(buildValidList());
const fontPath = require.resolve('@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf');

beforeAll(async () => {
  mockSkia = await loadSkia();
});

afterEach(() => jest.useRealTimers());

it('renders the image with the three bundled fonts', async () => {
  jest
    .mocked(loadData)
    .mockClear()
    .mockResolvedValue(mockSkia.Data.fromBytes(readFileSync(fontPath)));

  expect((await renderImageWithSkia(document)).width).toBe(1080);
  expect(jest.mocked(loadData).mock.calls.map(([fontAsset]) => fontAsset)).toEqual([1, 2, 3]);
});

it('rejects when a font loads as empty data, as on iOS', async () => {
  jest.mocked(loadData).mockResolvedValue(mockSkia.Data.fromBytes(new Uint8Array()));

  await expect(renderImageWithSkia(document)).rejects.toThrow('Failed to decode font "LilitaOne"');
});

it('rejects when a font never loads, as on Android', async () => {
  jest.useFakeTimers();
  jest.mocked(loadData).mockReturnValue(new Promise(() => {}));

  const result = renderImageWithSkia(document).catch((error: Error) => error.message);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toBe('Fonts did not load within 10000 ms');
});
