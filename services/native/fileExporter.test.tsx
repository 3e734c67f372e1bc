import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { fileExporter } from './fileExporter';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

beforeEach(async () => {
  await fileExporter.deleteFiles();
  let idCount = 0;
  jest.mocked(randomUUID).mockImplementation(() => `id-${++idCount}`);
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const printedFile = new File(Paths.cache, 'printed.pdf');
    printedFile.write('%PDF');
    return { uri: printedFile.uri, numberOfPages: 1, base64: btoa('%PDF') };
  });
});

it('writes a file under its name in the cache directory', async () => {
  const file = await fileExporter.writeFile('Raiders.png', 'image/png', Uint8Array.of(1, 2));

  expect(file).toEqual({
    uri: 'file:///mock/cache/exports/id-1/Raiders.png',
    mimeType: 'image/png',
  });
  expect([...(await new File(file.uri).bytes())]).toEqual([1, 2]);
});

it('keeps an earlier file of the same name', async () => {
  const firstFile = await fileExporter.writeFile('lists.json', 'application/json', 'first');

  await fileExporter.writeFile('lists.json', 'application/json', 'second');

  expect(await new File(firstFile.uri).text()).toBe('first');
});

it('rejects a failed write', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await expect(fileExporter.writeFile('a.png', 'image/png', '')).rejects.toThrow('No space left');
});

it('writes a printed PDF under its readable name', async () => {
  const file = await fileExporter.writePdf('Raiders.pdf', '<head></head>', 'a4');

  expect(file.uri).toBe('file:///mock/cache/exports/id-1/Raiders.pdf');
  expect(await new File(file.uri).text()).toBe('%PDF');
});

it('deletes the file that expo-print wrote', async () => {
  await fileExporter.writePdf('Raiders.pdf', '<head></head>', 'a4');

  expect(new File(Paths.cache, 'printed.pdf').exists).toBe(false);
});

it('writes the PDF when the printed file is not accessible', async () => {
  const result = { uri: 'file:///unscoped/printed.pdf', numberOfPages: 1, base64: btoa('%PDF') };
  jest.mocked(printToFileAsync).mockResolvedValueOnce(result);

  const file = await fileExporter.writePdf('Raiders.pdf', '<head></head>', 'a4');

  expect(await new File(file.uri).text()).toBe('%PDF');
});

it.each([
  ['a4', { width: 595, height: 842 }],
  ['letter', { width: 612, height: 792 }],
] as const)('prints on %s paper', async (paperSize, expected) => {
  await fileExporter.writePdf('Raiders.pdf', '<head></head>', paperSize);

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expected));
});

it('sets the margins once, in the way that the platform reads them', async () => {
  await fileExporter.writePdf('Raiders.pdf', '<head></head>', 'a4');

  const expected = Platform.select({
    ios: { html: '<head></head>', margins: { top: 36, right: 36, bottom: 36, left: 36 } },
    android: {
      html: '<head><style>@page { size: a4; margin: 36pt; }</style></head>',
      textZoom: 100,
    },
  });
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    width: 595,
    height: 842,
    base64: true,
    ...expected,
  });
});

it('rejects a failed print', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('Print failed'));

  await expect(fileExporter.writePdf('a.pdf', '', 'a4')).rejects.toThrow('Print failed');
});

it('deletes the exported files', async () => {
  const file = await fileExporter.writeFile('Raiders.png', 'image/png', '');

  await fileExporter.deleteFiles();

  expect(new File(file.uri).exists).toBe(false);
});

it('resolves when there are no files to delete', async () => {
  await expect(fileExporter.deleteFiles()).resolves.toBeUndefined();
});
