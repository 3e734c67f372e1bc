import { CREST, GAME_ICON_SIZE } from '@/constants/crest';
import { colors, fonts } from '@/constants/theme';
import type { ExportDocument } from '@/logic/export/types';

import type { Painter } from './createPainter';
import { CONTENT_WIDTH, getCenterOffset, IMAGE_PADDING, IMAGE_WIDTH, stackBlocks } from './layout';
import type { Block } from './types';

const CREST_SCALE = 1.25;
const COLUMN_GAP = 28;
const VERTICAL_PADDING = 34;
const RULE_HEIGHT = 6;
const BANNER_HEIGHT = 92;

const textStyles = {
  title: { fontFamily: fonts.display, fontSize: 66, color: colors.textOnBackground },
  warband: { fontFamily: fonts.body, fontSize: 40, color: colors.textOnBackground },
  points: { fontFamily: fonts.display, fontSize: 52, color: colors.accentHighlight },
  banner: { fontFamily: fonts.display, fontSize: 54, color: colors.textErrorOnBackground },
};

function layoutCrest(painter: Painter, { warbandColor, crestIconPath }: ExportDocument): Block {
  const { outerPath, outlineWidth, fieldPath, shadePath, shadeOpacity } = CREST;
  return {
    height: CREST.height * CREST_SCALE,
    draw(canvas, x, y) {
      const shield = { x, y, scale: CREST_SCALE, color: colors.outline };
      painter.drawPath(canvas, outerPath, { ...shield, color: colors.accent });
      painter.drawPath(canvas, outerPath, { ...shield, strokeWidth: outlineWidth });
      painter.drawPath(canvas, fieldPath, { ...shield, color: warbandColor });
      painter.drawPath(canvas, shadePath, { ...shield, opacity: shadeOpacity });
      painter.drawPath(canvas, crestIconPath, {
        x: x + CREST.iconX * CREST_SCALE,
        y: y + CREST.iconY * CREST_SCALE,
        scale: (CREST.iconSize * CREST_SCALE) / GAME_ICON_SIZE,
        color: colors.textOnBackground,
      });
    },
  };
}

function layoutInvalidBanner(painter: Painter, label: string): Block {
  const text = painter.layoutText(label, textStyles.banner, CONTENT_WIDTH);
  return {
    height: BANNER_HEIGHT,
    draw(canvas, x, y) {
      const rect = { x, y, width: IMAGE_WIDTH, height: BANNER_HEIGHT };
      painter.fillRect(canvas, rect, colors.background);
      const textX = x + getCenterOffset(IMAGE_WIDTH, text.width);
      text.draw(canvas, textX, y + getCenterOffset(BANNER_HEIGHT, text.height));
    },
  };
}

/** Puts the warband's name at the left and the points at the right. */
function layoutSubtitle(painter: Painter, document: ExportDocument, width: number): Block {
  const points = painter.layoutText(document.points, textStyles.points, width);
  const nameWidth = width - points.width - COLUMN_GAP;
  const warbandName = painter.layoutText(document.warbandName, textStyles.warband, nameWidth);
  const height = Math.max(points.height, warbandName.height);
  return {
    height,
    draw(canvas, x, y) {
      warbandName.draw(canvas, x, y + getCenterOffset(height, warbandName.height));
      points.draw(canvas, x + width - points.width, y + getCenterOffset(height, points.height));
    },
  };
}

function layoutTitleBand(painter: Painter, document: ExportDocument): Block {
  const crest = layoutCrest(painter, document);
  const textOffset = CREST.width * CREST_SCALE + COLUMN_GAP;
  const textWidth = CONTENT_WIDTH - textOffset;
  const title = painter.layoutText(document.title, textStyles.title, textWidth);
  const text = stackBlocks([title, layoutSubtitle(painter, document, textWidth)], 0);
  const height = Math.max(crest.height, text.height) + 2 * VERTICAL_PADDING;
  return {
    height: height + RULE_HEIGHT,
    draw(canvas, x, y) {
      const band = { x, y, width: IMAGE_WIDTH, height };
      painter.fillRect(canvas, band, document.warbandColor);
      painter.fillRect(canvas, { ...band, y: y + height, height: RULE_HEIGHT }, colors.accent);
      const left = x + IMAGE_PADDING;
      crest.draw(canvas, left, y + getCenterOffset(height, crest.height));
      text.draw(canvas, left + textOffset, y + getCenterOffset(height, text.height));
    },
  };
}

/** Lays out the INVALID banner, the crest, the names and the points at the image's full width. */
export function layoutHeader(painter: Painter, document: ExportDocument): Block {
  const { invalidLabel } = document;
  const banner = invalidLabel === null ? null : layoutInvalidBanner(painter, invalidLabel);
  return stackBlocks([banner, layoutTitleBand(painter, document)], 0);
}
