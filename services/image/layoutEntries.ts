import { GAME_ICON_SIZE } from '@/constants/crest';
import { colors, fonts } from '@/constants/theme';
import { formatEntryOptions, getStatLines } from '@/logic/export/entryDetails';
import type { ExportDocument, ExportEntry } from '@/logic/export/types';

import type { Painter } from './createPainter';
import { CONTENT_WIDTH, getCenterOffset, padBlock, scaleBlock, stackBlocks } from './layout';
import { layoutStatTable } from './layoutStatTable';
import type { Block } from './types';

const PORTRAIT_SIZE = 92;
const PORTRAIT_BORDER_WIDTH = 4;
const PORTRAIT_ICON_SIZE = 60;
const COLUMN_GAP = 20;
const ROW_GAP = 10;
const ENTRY_GAP = 32;
/** A long list is drawn smaller, because chat apps shrink an image by its longest side. */
const MAX_FULL_SIZE_ENTRY_COUNT = 12;
const LONG_LIST_SCALE = 0.75;

const textStyles = {
  title: { fontFamily: fonts.display, fontSize: 44, color: colors.textOnSurface },
  detail: { fontFamily: fonts.body, fontSize: 34, color: colors.textMutedOnSurface },
};

function layoutPortrait(painter: Painter, iconPath: string, color: string): Block {
  return {
    height: PORTRAIT_SIZE,
    draw(canvas, x, y) {
      function fillDisc(inset: number, discColor: string): void {
        const size = PORTRAIT_SIZE - 2 * inset;
        const rect = { x: x + inset, y: y + inset, width: size, height: size };
        painter.fillRoundedRect(canvas, { rect, rx: size / 2, ry: size / 2 }, discColor);
      }
      fillDisc(0, colors.surfaceBorder);
      fillDisc(PORTRAIT_BORDER_WIDTH, color);
      const iconOffset = getCenterOffset(PORTRAIT_SIZE, PORTRAIT_ICON_SIZE);
      painter.drawPath(canvas, iconPath, {
        x: x + iconOffset,
        y: y + iconOffset,
        scale: PORTRAIT_ICON_SIZE / GAME_ICON_SIZE,
        color: colors.textOnBackground,
      });
    },
  };
}

function layoutHeading(
  painter: Painter,
  entry: ExportEntry,
  warbandColor: string,
  width: number,
): Block {
  const portrait = layoutPortrait(painter, entry.iconPath, warbandColor);
  const textOffset = PORTRAIT_SIZE + COLUMN_GAP;
  const textWidth = width - textOffset;
  const cost = painter.layoutText(entry.cost, textStyles.title, textWidth);
  const titleWidth = textWidth - cost.width - COLUMN_GAP;
  const title = painter.layoutText(entry.title, textStyles.title, titleWidth);
  const options = formatEntryOptions(entry);
  const detail = options ? painter.layoutText(options, textStyles.detail, textWidth) : null;
  const text = stackBlocks([title, detail], 0);
  const height = Math.max(portrait.height, text.height);
  return {
    height,
    draw(canvas, x, y) {
      const textY = y + getCenterOffset(height, text.height);
      portrait.draw(canvas, x, y);
      text.draw(canvas, x + textOffset, textY);
      cost.draw(canvas, x + width - cost.width, textY);
    },
  };
}

function layoutEntry(
  painter: Painter,
  entry: ExportEntry,
  document: ExportDocument,
  width: number,
): Block {
  const heading = layoutHeading(painter, entry, document.warbandColor, width);
  const statTable = layoutStatTable(painter, document.statLabels, getStatLines(entry), width);
  return stackBlocks([heading, statTable], ROW_GAP);
}

export function layoutEntries(painter: Painter, document: ExportDocument): Block {
  const { entries, labels } = document;
  const scale = entries.length > MAX_FULL_SIZE_ENTRY_COUNT ? LONG_LIST_SCALE : 1;
  const width = CONTENT_WIDTH / scale;
  const blocks =
    entries.length > 0
      ? entries.map((entry) => layoutEntry(painter, entry, document, width))
      : [painter.layoutText(labels.noEntries, textStyles.detail, width)];
  return padBlock(scaleBlock(stackBlocks(blocks, ENTRY_GAP), scale), ENTRY_GAP);
}
