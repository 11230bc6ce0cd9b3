/** Sides in the page's own units, with y growing downwards. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A run of characters with no space in it; a table's cell is one word. A superscript follows a `^`. */
export interface Word extends Box {
  text: string;
  /** From 0 to 1: that of the least certain character for OCR, else 1. */
  confidence: number;
}

/** An upright, flat page. */
export interface Page {
  width: number;
  height: number;
  source: 'text' | 'ocr' | 'table';
  words: Word[];
  /** The median confidence of the words that OCR read. */
  legibility?: number;
}
