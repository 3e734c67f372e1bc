import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { pickFile } from './pickFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const isIos = Platform.OS === 'ios';
const readText = jest.fn();
const deleteFile = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'lists.txt', uri: 'file:///cache/lists.txt', size: 42, lastModified: 0 }],
  });
  jest.mocked(File).mockImplementation(() => ({ size: 0, text: readText, delete: deleteFile }));
});

it('offers every file type and asks for a copy on iOS only', async () => {
  await pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: isIos });
});

it('reports the size of the asset without reading the file', async () => {
  const file = await pickFile();

  expect(file?.byteCount).toBe(42);
  expect(readText).not.toHaveBeenCalled();
});

it('reads the file at the URI of the asset', async () => {
  readText.mockResolvedValue('{}');

  const file = await pickFile();

  await expect(file?.readText()).resolves.toBe('{}');
  expect(File).toHaveBeenCalledWith('file:///cache/lists.txt');
});

it('deletes the copy on iOS, and never the original on Android', async () => {
  const file = await pickFile();

  file?.deleteCopy?.();

  expect(deleteFile).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

it('ignores a failure to delete the copy', async () => {
  deleteFile.mockImplementation(() => {
    throw new Error('Delete failed');
  });

  const file = await pickFile();

  expect(() => file?.deleteCopy?.()).not.toThrow();
});

it('resolves to null on cancellation', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await expect(pickFile()).resolves.toBeNull();
});

it('rejects when the picker fails', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Failed to read the document'));

  await expect(pickFile()).rejects.toThrow('Failed to read the document');
});
