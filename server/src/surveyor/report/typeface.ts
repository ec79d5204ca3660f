import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const fileOf = (weight: string): string =>
  createRequire(import.meta.url).resolve(`pdfmake/fonts/Roboto/Roboto-${weight}.ttf`);

export const TYPEFACE = { normal: fileOf('Regular'), bold: fileOf('Medium') };

const fonts = Object.values(TYPEFACE).map((file) => create(readFileSync(file)) as Font);

const BEYOND_ASCII = /[^\n\x20-\x7e]/gu;

export interface Printable {
  text: string;
  /** False when some character had to be written as its number. */
  whole: boolean;
}

/** A character with no glyph would print as a blank, so it is written as its Unicode number instead. */
export function printable(written: string): Printable {
  let whole = true;
  const text = written
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replaceAll('\t', ' ')
    .replace(BEYOND_ASCII, (character) => {
      const code = character.codePointAt(0) ?? 0;
      if (fonts.every((font) => font.hasGlyphForCodePoint(code))) return character;
      whole = false;
      return `[U+${code.toString(16).toUpperCase().padStart(4, '0')}]`;
    });
  return { text, whole };
}
