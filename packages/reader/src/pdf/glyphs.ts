import { PROBLEMS, UnreadableError } from '../problems';
import { readDouble, readFloat, readInt, type Engine } from './engine';

const MAX_GLYPHS = 60_000;
const INVISIBLE_MODE = 3;
const MAX_LEAN = 0.12;

/** What the glyphs of one text object share. */
export interface Style {
  size: number;
  /** Quarter turns anticlockwise from PDF's x axis; null for slanted lines. */
  direction: number | null;
  /** Light grey or see-through, as watermarks are. */
  pale: boolean;
  invisible: boolean;
}

/** A character in PDF coordinates: its origin on the baseline, and the length it takes along the line. */
export interface Glyph {
  text: string;
  x: number;
  y: number;
  advance: number;
  afterSpace: boolean;
  style: Style;
}

function readStyle(engine: Engine, textPage: number, index: number, object: number): Style {
  const { api, out } = engine;
  api._FPDFText_GetMatrix(textPage, index, out);
  const [a, b, c, d] = [
    readFloat(engine, 0),
    readFloat(engine, 1),
    readFloat(engine, 2),
    readFloat(engine, 3),
  ];
  const fontSize = api._FPDFText_GetFontSize(textPage, index);
  const turns = Math.atan2(b * fontSize, a * fontSize) / (Math.PI / 2);
  const coloured = api._FPDFText_GetFillColor(textPage, index, out, out + 4, out + 8, out + 12);
  const darkness = 1 - (readInt(engine, 0) + readInt(engine, 1) + readInt(engine, 2)) / 765;
  return {
    size: Math.abs((fontSize * (a * d - b * c)) / Math.hypot(a, b)),
    direction: Math.abs(turns - Math.round(turns)) < MAX_LEAN ? (Math.round(turns) + 4) % 4 : null,
    pale: coloured !== 0 && (darkness * readInt(engine, 3)) / 255 < 0.4,
    invisible: api._FPDFTextObj_GetTextRenderMode(object) === INVISIBLE_MODE,
  };
}

function decodeCharacter(code: number): string {
  // PDFium reports a hyphen at the end of a line as U+0002, and some fonts map their hyphen to the soft one.
  if (code === 2 || code === 0xad) return '-';
  // The Symbol font's private-use codes for the signs that reports print.
  if (code >= 0xf000)
    return (
      { 0xf06d: 'µ', 0xf03c: '<', 0xf03e: '>', 0xf0a3: '≤', 0xf0b3: '≥', 0xf02d: '-' }[code] ??
      String.fromCharCode(code).normalize('NFKC')
    );
  return String.fromCharCode(code);
}

/** The page's characters in the order they are drawn. */
export function readGlyphs(engine: Engine, page: number): Glyph[] {
  const { api, out } = engine;
  const textPage = api._FPDFText_LoadPage(page);
  try {
    const count = api._FPDFText_CountChars(textPage);
    if (count > MAX_GLYPHS) throw new UnreadableError(PROBLEMS.tooMuchText);
    const styles = new Map<number, Style>();
    const glyphs: Glyph[] = [];
    let afterSpace = false;
    for (let index = 0; index < count; index++) {
      const code = api._FPDFText_GetUnicode(textPage, index);
      if (
        code === 32 ||
        code === 160 ||
        code === 9 ||
        code === 10 ||
        code === 13 ||
        (code >= 0x2000 && code <= 0x200b)
      ) {
        afterSpace = true;
        continue;
      }
      const object = api._FPDFText_GetTextObject(textPage, index);
      if (!object) continue;
      let style = styles.get(object);
      const isFirst = !style;
      style ??= readStyle(engine, textPage, index, object);
      api._FPDFText_GetCharOrigin(textPage, index, out + 16, out + 24);
      api._FPDFText_GetLooseCharBox(textPage, index, out);
      const [width, height] = [
        readFloat(engine, 2) - readFloat(engine, 0),
        readFloat(engine, 1) - readFloat(engine, 3),
      ];
      const isSideways = (style.direction ?? 0) % 2 === 1;
      if (isFirst) {
        // A Type 3 font states its size in a unit of its own, so the glyph's box must stand in.
        const drawnSize = Math.abs(isSideways ? width : height);
        if (!(style.size > drawnSize / 3 && style.size < drawnSize * 8) && drawnSize > 0)
          style.size = drawnSize;
        styles.set(object, style);
      }
      glyphs.push({
        text: decodeCharacter(code),
        x: readDouble(engine, 2),
        y: readDouble(engine, 3),
        advance: Math.abs(isSideways ? height : width),
        afterSpace,
        style,
      });
      afterSpace = false;
    }
    return glyphs;
  } finally {
    api._FPDFText_ClosePage(textPage);
  }
}
