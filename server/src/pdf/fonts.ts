import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';

export const FONT_FILES = {
  regular: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};
export type Weight = keyof typeof FONT_FILES;

const open = (weight: Weight): Font => create(readFileSync(FONT_FILES[weight])) as Font;
const FONTS = { regular: open('regular'), bold: open('bold') };

/** Stands for each character that the font lacks. */
export const MISSING_MARK = '□';

const hasGlyph = (character: string): boolean =>
  FONTS.regular.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);

/** Text as the font can show it. Only what is invisible anyway is left out. */
export function printable(text: string): string {
  return text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^\S\n]/g, ' ')
    .replace(/[^\n -~]/gu, (character) => (hasGlyph(character) ? character : MISSING_MARK));
}

// By character, as a share of the font's size.
const advances: Record<Weight, Record<string, number>> = { regular: {}, bold: {} };

/** Without kerning, which is slow to work out and moves a line's end by less than the gap between columns. */
export function widthOf(text: string, weight: Weight, size: number): number {
  const [font, known] = [FONTS[weight], advances[weight]];
  let width = 0;
  for (const character of text)
    width += known[character] ??=
      font.glyphForCodePoint(character.codePointAt(0) ?? 0).advanceWidth / font.unitsPerEm;
  return width * size;
}
