import { PDFiumModule } from '@hyzyla/pdfium';

/** Calls of PDFium's C API that the WebAssembly build exports and the wrapper's types leave out. */
type ExtraCall =
  | '_FPDF_InitLibrary'
  | '_FPDF_GetFormType'
  | '_FPDF_PageToDevice'
  | '_FPDFPage_Flatten'
  | '_FPDFPage_GetRotation'
  | '_FPDFPageObj_GetBounds'
  | '_FPDFBitmap_Create'
  | '_FPDFText_GetUnicode'
  | '_FPDFText_GetTextObject'
  | '_FPDFText_GetMatrix'
  | '_FPDFText_GetFontSize'
  | '_FPDFText_GetFillColor'
  | '_FPDFText_GetCharOrigin'
  | '_FPDFText_GetLooseCharBox'
  | '_FPDFTextObj_GetTextRenderMode'
  | '_FPDFFormObj_CountObjects'
  | '_FPDFFormObj_GetObject';

type Module = Awaited<ReturnType<typeof PDFiumModule>> &
  Record<ExtraCall, (...values: number[]) => number> & {
    HEAPF32: Float32Array;
    HEAPF64: Float64Array;
  };

export interface Engine {
  api: Module;
  /** The address of a few bytes for PDFium to write its answers to. */
  out: number;
}

let engine: Promise<Engine> | undefined;

export function loadEngine(): Promise<Engine> {
  engine ??= PDFiumModule({}).then(loaded => {
    const api = loaded as Module;
    api._FPDF_InitLibrary();
    return { api, out: api.wasmExports.malloc(64) };
  });
  return engine;
}

// The heap views are looked up on each call because they are replaced whenever the heap grows.
export const readFloat = ({ api, out }: Engine, index: number): number =>
  api.HEAPF32[out / 4 + index] ?? 0;
export const readDouble = ({ api, out }: Engine, index: number): number =>
  api.HEAPF64[out / 8 + index] ?? 0;
export const readInt = ({ api, out }: Engine, index: number): number =>
  api.HEAP32[out / 4 + index] ?? 0;

/** Copies bytes to the heap with a closing zero. The caller frees the address. */
export function copyIn({ api }: Engine, bytes: Uint8Array): number {
  const address = api.wasmExports.malloc(bytes.length + 1);
  api.HEAPU8.set(bytes, address);
  api.HEAPU8[address + bytes.length] = 0;
  return address;
}
