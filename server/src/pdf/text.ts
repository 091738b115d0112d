import type { Line, Pen } from './flow';
import { FONT_FILES, MISSING_MARK, printable, widthOf } from './fonts';
import type { TextStyle } from './theme';

/** What stands in a column, once the column's width is known. */
export type Content = (width: number) => Line[];

const LEADING = 1.4;
const ALIGNMENT = { center: 0.5, right: 1 };

/** Breaks at spaces, and inside a word only when it is wider than the column. */
function wrap(paragraph: string, { weight, size }: TextStyle, width: number): string[] {
  const measure = (part: string): number => widthOf(part, weight, size);
  if (measure(paragraph) <= width) return [paragraph];
  const parts = paragraph
    .split(/(?<= )/)
    .flatMap((word) => (measure(word.trimEnd()) > width ? [...word] : word));
  const lines: string[] = [];
  let [line, used] = ['', 0];
  for (const part of parts) {
    if (line && used + measure(part.trimEnd()) > width) {
      lines.push(line.trimEnd());
      [line, used] = ['', 0];
    }
    line += part;
    used += measure(part);
  }
  return [...lines, line];
}

/** Draws one line of the product's own words. Users' words go through `text`. */
export function write(pen: Pen, words: string, style: TextStyle, x: number, y: number, width = 0): void {
  pen.font(FONT_FILES[style.weight]).fontSize(style.size).fillColor(style.color);
  const indent = style.align ? (width - pen.widthOfString(words)) * ALIGNMENT[style.align] : 0;
  pen.text(words, x + indent, y, { lineBreak: false });
}

/** Wrapped text, which is never cut short. Nothing, if there are no words. */
export function text(words: string | number | null | undefined, style: TextStyle): Content {
  const paragraphs = printable(String(words ?? '')).split('\n');
  return (width) =>
    paragraphs
      .filter((paragraph) => paragraph.trim())
      .flatMap((paragraph) => wrap(paragraph, style, width))
      .map((line) => ({
        height: style.size * LEADING,
        lacksGlyphs: line.includes(MISSING_MARK),
        draw: (pen, x, y) => write(pen, line, style, x, y, width),
      }));
}

export function stack(...contents: Content[]): Content {
  return (width) => contents.flatMap((content) => content(width));
}

export function space(height: number): Content {
  return () => [{ height, draw: () => undefined }];
}
