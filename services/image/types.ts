import type { Skia, SkCanvas } from '@shopify/react-native-skia';

/** A parameter, not an import, so that the renderer also runs on CanvasKit in Node. */
export type SkiaApi = typeof Skia;

/** A measured part of the image. All blocks are measured before the surface is allocated. */
export interface Block {
  height: number;
  /** Draws the block with its top left corner at (`x`, `y`). */
  draw(canvas: SkCanvas, x: number, y: number): void;
}
