import { paperColors } from '@/constants/paperColors';
import { colors, fonts } from '@/constants/theme';
import type { ExportDocument, QrCode } from '@/logic/export/types';

import type { Painter } from './createPainter';
import { CONTENT_WIDTH, getCenterOffset, IMAGE_WIDTH, padBlock, stackBlocks } from './layout';
import type { Block } from './types';

/** In whole pixels, so that the edges of a module are never anti-aliased. */
const QR_MODULE_SIZE = 5;
const COLUMN_GAP = 36;
const VERTICAL_PADDING = 40;
/** Below this width the text goes above the code instead of beside it. */
const MIN_TEXT_WIDTH = 400;

const textStyles = {
  summary: { fontFamily: fonts.display, fontSize: 42, color: colors.textOnBackground },
  caption: { fontFamily: fonts.body, fontSize: 32, color: colors.textMutedOnBackground },
};

function layoutQrCode(painter: Painter, qrCode: QrCode, containerWidth: number): Block {
  const size = qrCode.size * QR_MODULE_SIZE;
  return {
    height: size,
    draw(canvas, containerX, y) {
      const x = containerX + getCenterOffset(containerWidth, size);
      const rect = { x, y, width: size, height: size };
      const radius = 2 * QR_MODULE_SIZE;
      painter.fillRoundedRect(canvas, { rect, rx: radius, ry: radius }, paperColors.paper);
      painter.drawPath(canvas, qrCode.path, {
        x,
        y,
        scale: QR_MODULE_SIZE,
        color: paperColors.ink,
      });
    },
  };
}

function layoutFooterText(painter: Painter, document: ExportDocument, width: number): Block {
  const summary = painter.layoutText(document.footer, textStyles.summary, width);
  const caption =
    document.qrCode && painter.layoutText(document.labels.qrCaption, textStyles.caption, width);
  return stackBlocks([summary, caption], 12);
}

function layoutFooterContent(painter: Painter, document: ExportDocument): Block {
  const { qrCode } = document;
  if (!qrCode) return layoutFooterText(painter, document, CONTENT_WIDTH);

  const codeWidth = qrCode.size * QR_MODULE_SIZE;
  const textWidth = CONTENT_WIDTH - codeWidth - COLUMN_GAP;
  if (textWidth < MIN_TEXT_WIDTH) {
    const text = layoutFooterText(painter, document, CONTENT_WIDTH);
    return stackBlocks([text, layoutQrCode(painter, qrCode, CONTENT_WIDTH)], COLUMN_GAP);
  }
  const text = layoutFooterText(painter, document, textWidth);
  const code = layoutQrCode(painter, qrCode, codeWidth);
  const height = Math.max(text.height, code.height);
  return {
    height,
    draw(canvas, x, y) {
      text.draw(canvas, x, y + getCenterOffset(height, text.height));
      code.draw(canvas, x + CONTENT_WIDTH - codeWidth, y);
    },
  };
}

/** Lays out the model count, the edition and the QR code at the image's full width. */
export function layoutFooter(painter: Painter, document: ExportDocument): Block {
  const content = padBlock(layoutFooterContent(painter, document), VERTICAL_PADDING);
  return {
    height: content.height,
    draw(canvas, x, y) {
      const rect = { x, y, width: IMAGE_WIDTH, height: content.height };
      painter.fillRect(canvas, rect, colors.outline);
      content.draw(canvas, x, y);
    },
  };
}
