import type { Block } from './types';

/** All lengths are in pixels. */
export const IMAGE_WIDTH = 1080;
export const IMAGE_PADDING = 48;
export const CONTENT_WIDTH = IMAGE_WIDTH - 2 * IMAGE_PADDING;

/** Stacks `blocks` from top to bottom, omitting nulls, with `gap` between neighbours. */
export function stackBlocks(blocks: (Block | null)[], gap: number): Block {
  const rows = blocks.filter((block) => block !== null);
  return {
    height: rows.reduce((height, row, index) => height + row.height + (index > 0 ? gap : 0), 0),
    draw(canvas, x, y) {
      let rowY = y;
      for (const row of rows) {
        row.draw(canvas, x, rowY);
        rowY += row.height + gap;
      }
    },
  };
}

/** Insets `block` by IMAGE_PADDING at the left and by `verticalPadding` above and below. */
export function padBlock(block: Block, verticalPadding: number): Block {
  return {
    height: block.height + 2 * verticalPadding,
    draw: (canvas, x, y) => block.draw(canvas, x + IMAGE_PADDING, y + verticalPadding),
  };
}

export function scaleBlock(block: Block, scale: number): Block {
  return {
    height: Math.ceil(block.height * scale),
    draw(canvas, x, y) {
      canvas.save();
      canvas.translate(x, y);
      canvas.scale(scale, scale);
      block.draw(canvas, 0, 0);
      canvas.restore();
    },
  };
}

/** Returns the whole-pixel offset that centres `innerLength` in `outerLength`. */
export function getCenterOffset(outerLength: number, innerLength: number): number {
  return Math.round((outerLength - innerLength) / 2);
}
