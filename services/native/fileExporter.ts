import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import { addPageRule, PAGE_MARGIN, PAPER_DIMENSIONS } from '@/logic/export/paper';
import type { PaperSize } from '@/logic/export/types';

import type { FileExporter } from '../types';

const EXPORT_DIRECTORY_NAME = 'exports';

/**
 * Each file gets its own directory, because `Image` caches by URI and a share target may still be
 * reading an earlier file of the same name.
 */
function createOutputDirectory(): Directory {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

/** iOS takes the margins from an option, and Android from the CSS `@page` rule. */
function buildPrintOptions(html: string, paperSize: PaperSize): FilePrintOptions {
  const dimensions = PAPER_DIMENSIONS[paperSize];
  if (Platform.OS === 'ios') {
    const margins = {
      top: PAGE_MARGIN,
      right: PAGE_MARGIN,
      bottom: PAGE_MARGIN,
      left: PAGE_MARGIN,
    };
    return { ...dimensions, html, margins };
  }
  return { ...dimensions, html: addPageRule(html, paperSize), textZoom: 100 };
}

export const fileExporter: FileExporter = {
  async writeFile(fileName, mimeType, content) {
    const file = new File(createOutputDirectory(), fileName);
    file.write(content);
    return { uri: file.uri, mimeType };
  },
  async writePdf(fileName, html, paperSize) {
    // In Expo Go on Android, the printed file is outside the directories that File may move from.
    const { uri, base64 } = await printToFileAsync({
      ...buildPrintOptions(html, paperSize),
      base64: true,
    });
    if (!base64) throw new Error(`printToFileAsync returned no base64 content for ${uri}`);
    const file = new File(createOutputDirectory(), fileName);
    file.write(base64, { encoding: 'base64' });
    // `exists` is false for a file that File may not access.
    const printedFile = new File(uri);
    if (printedFile.exists) printedFile.delete();
    return { uri: file.uri, mimeType: 'application/pdf' };
  },
  async deleteFiles() {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
