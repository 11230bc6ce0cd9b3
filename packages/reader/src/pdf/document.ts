import type { Box, Page } from '../page';
import type { Raster } from '../picture/raster';
import { PROBLEMS, UnreadableError } from '../problems';
import { copyIn, loadEngine, readFloat, readInt, type Engine } from './engine';
import { readGlyphs, type Glyph } from './glyphs';
import { buildWords, type Placer } from './words';

const PASSWORD_ERROR = 4;
const [IMAGE_OBJECT, FORM_OBJECT] = [3, 5];
/** FPDF_ANNOT and FPDF_REVERSE_BYTE_ORDER, which gives RGBA. */
const RENDER_FLAGS = 0x01 | 0x10;

export interface TextLayer {
  page: Page;
  /** Clockwise quarter turns that make the displayed page upright. */
  turns: number;
  /** Where the page draws bitmaps. */
  pictures: Box[];
  /** Nothing at all is drawn. */
  isBlank: boolean;
}

export interface PdfDocument {
  pageCount: number;
  readText(index: number): TextLayer;
  render(index: number, longSide: number, turns: number): Raster;
  close(): void;
}

function measure({ api }: Engine, page: number, turns: number): [width: number, height: number] {
  const [width, height] = [api._FPDF_GetPageWidth(page), api._FPDF_GetPageHeight(page)];
  return turns % 2 ? [height, width] : [width, height];
}

/** Asks PDFium where three points land, which settles the crop box and the page's own rotation. */
function makePlacer(engine: Engine, page: number, turns: number): Placer {
  const [precision, span] = [100, 1000];
  const [width, height] = measure(engine, page, turns);
  const probe: Placer = (x, y) => {
    engine.api._FPDF_PageToDevice(
      page,
      0,
      0,
      width * precision,
      height * precision,
      turns,
      x,
      y,
      engine.out,
      engine.out + 4
    );
    return [readInt(engine, 0) / precision, readInt(engine, 1) / precision];
  };
  const [[x0, y0], [x1, y1], [x2, y2]] = [probe(0, 0), probe(span, 0), probe(0, span)];
  return (x, y) => [
    x0 + ((x1 - x0) * x + (x2 - x0) * y) / span,
    y0 + ((y1 - y0) * x + (y2 - y0) * y) / span,
  ];
}

function holdsImage(engine: Engine, object: number): boolean {
  const { api } = engine;
  const type = api._FPDFPageObj_GetType(object);
  if (type !== FORM_OBJECT) return type === IMAGE_OBJECT;
  return Array.from({ length: api._FPDFFormObj_CountObjects(object) }).some((_, index) =>
    holdsImage(engine, api._FPDFFormObj_GetObject(object, index))
  );
}

function findPictures(engine: Engine, page: number, place: Placer): Box[] {
  const { api, out } = engine;
  return Array.from({ length: api._FPDFPage_CountObjects(page) }, (_, index) =>
    api._FPDFPage_GetObject(page, index)
  )
    .filter(object => holdsImage(engine, object))
    .map(object => {
      api._FPDFPageObj_GetBounds(object, out, out + 4, out + 8, out + 12);
      const [[x1, y1], [x2, y2]] = [
        place(readFloat(engine, 0), readFloat(engine, 1)),
        place(readFloat(engine, 2), readFloat(engine, 3)),
      ];
      return {
        left: Math.min(x1, x2),
        top: Math.min(y1, y2),
        right: Math.max(x1, x2),
        bottom: Math.max(y1, y2),
      };
    });
}

function findDirection(glyphs: Glyph[]): number {
  const counts = [0, 1, 2, 3].map(
    direction => glyphs.filter(glyph => glyph.style.direction === direction).length
  );
  return counts.indexOf(Math.max(...counts));
}

function readTextLayer(engine: Engine, page: number): TextLayer {
  // Invisible text is a scanner's own OCR, whose slips would pass for certain.
  const glyphs = readGlyphs(engine, page).filter(glyph => !glyph.style.invisible);
  const direction = findDirection(glyphs);
  const turns = glyphs.length ? (direction - engine.api._FPDFPage_GetRotation(page) + 4) % 4 : 0;
  const place = makePlacer(engine, page, turns);
  const [width, height] = measure(engine, page, turns);
  const words = buildWords(glyphs, direction, place).filter(
    word => word.right > 0 && word.left < width && word.bottom > 0 && word.top < height
  );
  return {
    page: { width, height, source: 'text', words },
    turns,
    pictures: findPictures(engine, page, place),
    isBlank: engine.api._FPDFPage_CountObjects(page) === 0,
  };
}

function renderRaster(engine: Engine, page: number, longSide: number, turns: number): Raster {
  const { api } = engine;
  const size = measure(engine, page, turns);
  const [width = 1, height = 1] = size.map(side =>
    Math.max(1, Math.round((side * longSide) / Math.max(...size)))
  );
  const bitmap = api._FPDFBitmap_Create(width, height, 1);
  api._FPDFBitmap_FillRect(bitmap, 0, 0, width, height, 0xffffffff);
  api._FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, turns, RENDER_FLAGS);
  const start = api._FPDFBitmap_GetBuffer(bitmap);
  const data = api.HEAPU8.slice(start, start + width * height * 4);
  api._FPDFBitmap_Destroy(bitmap);
  return { data, width, height, channels: 4 };
}

export async function openPdf(bytes: Uint8Array, password?: string): Promise<PdfDocument> {
  const engine = await loadEngine();
  const { api } = engine;
  const [content, secret] = [copyIn(engine, bytes), copyIn(engine, Buffer.from(password ?? ''))];
  let document = api._FPDF_LoadMemDocument(content, bytes.length, secret);
  // One report can mix locked files with ones that only restrict printing, and those open with no password.
  if (!document && password) document = api._FPDF_LoadMemDocument(content, bytes.length, 0);
  api.wasmExports.free(secret);
  if (!document) {
    api.wasmExports.free(content);
    if (api._FPDF_GetLastError() !== PASSWORD_ERROR) throw new UnreadableError(PROBLEMS.brokenPdf);
    throw new UnreadableError(password ? PROBLEMS.passwordWrong : PROBLEMS.passwordNeeded);
  }

  function withPage<T>(index: number, work: (page: number) => T): T {
    const page = api._FPDF_LoadPage(document, index);
    if (!page) throw new UnreadableError(PROBLEMS.brokenPdf);
    try {
      return work(page);
    } finally {
      api._FPDF_ClosePage(page);
    }
  }

  return {
    pageCount: api._FPDF_GetPageCount(document),
    readText(index) {
      // What was typed into a form's fields joins the text only once the page is flattened and loaded again.
      if (api._FPDF_GetFormType(document)) withPage(index, page => api._FPDFPage_Flatten(page, 0));
      return withPage(index, page => readTextLayer(engine, page));
    },
    render: (index, longSide, turns) =>
      withPage(index, page => renderRaster(engine, page, longSide, turns)),
    close() {
      api._FPDF_CloseDocument(document);
      api.wasmExports.free(content);
    },
  };
}
