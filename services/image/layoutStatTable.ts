import { colors, fonts } from '@/constants/theme';
import type { ExportStatLine } from '@/logic/export/types';

import type { Painter, TextStyle } from './createPainter';
import { getCenterOffset, stackBlocks } from './layout';
import type { Block } from './types';

const BORDER_WIDTH = 3;
const CORNER_RADIUS = 18;
const HEADER_HEIGHT = 40;
const MIN_ROW_HEIGHT = 55;
const LABEL_WIDTH_RATIO = 0.32;
const LABEL_PADDING = 16;

const textStyles = {
  header: { fontFamily: fonts.bodyBold, fontSize: 28, color: colors.textOnBackground },
  label: { fontFamily: fonts.bodyBold, fontSize: 29, color: colors.textMutedOnSurface },
  value: { fontFamily: fonts.display, fontSize: 42, color: colors.textOnSurface },
};

interface Columns {
  labelWidth: number;
  cellWidth: number;
}

/** Centres each of `texts` in its column, to the right of the label column. */
function layoutCells(
  painter: Painter,
  texts: string[],
  style: TextStyle,
  { labelWidth, cellWidth }: Columns,
  height: number,
): Block {
  const cells = texts.map((text) => painter.layoutText(text, style, cellWidth));
  return {
    height,
    draw(canvas, x, y) {
      cells.forEach((cell, index) => {
        const cellX = x + labelWidth + index * cellWidth + getCenterOffset(cellWidth, cell.width);
        cell.draw(canvas, cellX, y + getCenterOffset(height, cell.height));
      });
    },
  };
}

function layoutRow(painter: Painter, statLine: ExportStatLine, columns: Columns): Block {
  const labelWidth = columns.labelWidth - 2 * LABEL_PADDING;
  const label = painter.layoutText(statLine.label, textStyles.label, labelWidth);
  const height = Math.max(MIN_ROW_HEIGHT, label.height + LABEL_PADDING / 2);
  const values = layoutCells(painter, statLine.values, textStyles.value, columns, height);
  return {
    height,
    draw(canvas, x, y) {
      label.draw(canvas, x + LABEL_PADDING, y + getCenterOffset(height, label.height));
      values.draw(canvas, x, y);
    },
  };
}

/** Lays out a header row of `statLabels` above one row per stat line. */
export function layoutStatTable(
  painter: Painter,
  statLabels: string[],
  statLines: ExportStatLine[],
  width: number,
): Block {
  const innerWidth = width - 2 * BORDER_WIDTH;
  const labelWidth = Math.round(innerWidth * LABEL_WIDTH_RATIO);
  const columns = { labelWidth, cellWidth: (innerWidth - labelWidth) / statLabels.length };
  const header = layoutCells(painter, statLabels, textStyles.header, columns, HEADER_HEIGHT);
  const rows = statLines.map((statLine) => layoutRow(painter, statLine, columns));
  const body = stackBlocks(rows, 0);
  const height = header.height + body.height + BORDER_WIDTH;
  const square = { x: 0, y: 0 };
  const round = { x: CORNER_RADIUS - BORDER_WIDTH, y: CORNER_RADIUS - BORDER_WIDTH };
  const bodyCorners = { topLeft: square, topRight: square, bottomLeft: round, bottomRight: round };
  return {
    height,
    draw(canvas, x, y) {
      const frame = { rect: { x, y, width, height }, rx: CORNER_RADIUS, ry: CORNER_RADIUS };
      const left = x + BORDER_WIDTH;
      const bodyRect = { x: left, y: y + header.height, width: innerWidth, height: body.height };
      painter.fillRoundedRect(canvas, frame, colors.outline);
      painter.fillRoundedRect(canvas, { rect: bodyRect, ...bodyCorners }, colors.surfaceRaised);
      for (let index = 1; index < statLabels.length; index += 2) {
        const stripeX = left + labelWidth + index * columns.cellWidth;
        const stripe = { ...bodyRect, x: stripeX, width: columns.cellWidth };
        painter.fillRect(canvas, stripe, colors.surfaceSunken);
      }
      const divider = { ...bodyRect, x: left + labelWidth, width: BORDER_WIDTH };
      painter.fillRect(canvas, divider, colors.surfaceDivider);
      header.draw(canvas, left, y);
      body.draw(canvas, left, bodyRect.y);
    },
  };
}
