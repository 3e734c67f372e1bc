import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { pickFile } from './pickFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const readText = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'lists.txt', uri: 'file:///cache/lists.txt', lastModified: 0 }],
  });
  jest.mocked(File).mockImplementation(() => ({ size: 42, text: readText }));
});

it('offers every file type and asks for a readable copy', async () => {
  await pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

it('reports the size without reading the file', async () => {
  const file = await pickFile();

  expect(file?.byteCount).toBe(42);
  expect(readText).not.toHaveBeenCalled();
});

it('reads the copy in the cache directory', async () => {
  readText.mockResolvedValue('{}');

  const file = await pickFile();

  await expect(file?.readText()).resolves.toBe('{}');
  expect(File).toHaveBeenCalledWith('file:///cache/lists.txt');
});

it('resolves to null on cancellation', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await expect(pickFile()).resolves.toBeNull();
});

it('rejects when the picker fails', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Failed to read the document'));

  await expect(pickFile()).rejects.toThrow('Failed to read the document');
});
