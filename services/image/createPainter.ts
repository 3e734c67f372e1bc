import type {
  InputRRect,
  SkCanvas,
  SkPaint,
  SkParagraph,
  SkPath,
  SkRect,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { fonts } from '@/constants/theme';

import type { Block, SkiaApi } from './types';

export interface TextStyle {
  fontFamily: string;
  fontSize: number;
  color: string;
}

export interface TextBlock extends Block {
  /** The width of the longest line. */
  width: number;
}

export interface PathStyle {
  x: number;
  y: number;
  scale: number;
  color: string;
  opacity?: number;
  /** Draws the outline of the path instead of its interior. */
  strokeWidth?: number;
}

/** Owns the Skia objects of one image. */
export interface Painter {
  layoutText(text: string, style: TextStyle, maxWidth: number): TextBlock;
  fillRect(canvas: SkCanvas, rect: SkRect, color: string): void;
  fillRoundedRect(canvas: SkCanvas, roundedRect: InputRRect, color: string): void;
  drawPath(canvas: SkCanvas, pathData: string, style: PathStyle): void;
  dispose(): void;
}

const LINE_HEIGHT_RATIO = 1.25;

export function createPainter(skia: SkiaApi, fontProvider: SkTypefaceFontProvider): Painter {
  const paint = skia.Paint();
  // One builder for all text: on a phone, each builder has its own font cache and no `dispose`.
  const builder = skia.ParagraphBuilder.Make({}, fontProvider);
  // Stat cells repeat, so most text is shaped once and drawn many times.
  const paragraphCache = new Map<string, SkParagraph>();

  function getPaint(color: string, opacity: number = 1): SkPaint {
    paint.setColor(skia.Color(color));
    paint.setAlphaf(opacity);
    return paint;
  }

  function buildParagraph(text: string, style: TextStyle, maxWidth: number): SkParagraph {
    builder.reset();
    builder.pushStyle({
      // The display font covers only Western European text.
      fontFamilies: [style.fontFamily, fonts.bodyBold],
      fontSize: style.fontSize,
      color: skia.Color(style.color),
      heightMultiplier: LINE_HEIGHT_RATIO,
      halfLeading: true,
    });
    const paragraph = builder.addText(text).build();
    paragraph.layout(maxWidth);
    return paragraph;
  }

  function buildPath(pathData: string, strokeWidth: number | undefined): SkPath {
    const path = skia.Path.MakeFromSVGString(pathData);
    if (!path) throw new Error(`Invalid SVG path data "${pathData}"`);
    if (strokeWidth === undefined) return path;
    const outline = skia.Path.Stroke(path, { width: strokeWidth });
    path.dispose();
    if (!outline) throw new Error(`Failed to stroke SVG path data "${pathData}"`);
    return outline;
  }

  return {
    layoutText(text, style, maxWidth) {
      const cacheKey = JSON.stringify([text, style, maxWidth]);
      const paragraph = paragraphCache.get(cacheKey) ?? buildParagraph(text, style, maxWidth);
      paragraphCache.set(cacheKey, paragraph);
      return {
        width: Math.ceil(paragraph.getLongestLine()),
        height: Math.ceil(paragraph.getHeight()),
        draw: (canvas, x, y) => paragraph.paint(canvas, x, y),
      };
    },
    fillRect: (canvas, rect, color) => canvas.drawRect(rect, getPaint(color)),
    fillRoundedRect: (canvas, roundedRect, color) => canvas.drawRRect(roundedRect, getPaint(color)),
    drawPath(canvas, pathData, { x, y, scale, color, opacity, strokeWidth }) {
      const path = buildPath(pathData, strokeWidth);
      canvas.save();
      canvas.translate(x, y);
      canvas.scale(scale, scale);
      canvas.drawPath(path, getPaint(color, opacity));
      canvas.restore();
      path.dispose();
    },
    dispose() {
      paragraphCache.forEach((paragraph) => paragraph.dispose());
      paint.dispose();
    },
  };
}
