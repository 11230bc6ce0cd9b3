import { PROBLEMS, UnreadableError } from './problems';

const PICTURE = /^(?:\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftyp(?:hei[cx]|hev[cx]|m[is]f1|avif))/s;
const OFFICE = /^(?:PK\x03\x04|\xd0\xcf\x11\xe0)/;
const NOT_TEXT = /[\0-\x08\x0e-\x19]|^\s*(?:<[!?a-z]|\{\\rtf)/i;
const UTF16_MARK = /^(?:\xff\xfe|\xfe\xff)/;

/** Tells the type from the bytes, since names and declared types are often wrong. */
export function findFileType(bytes: Uint8Array): 'pdf' | 'picture' | 'table' {
  const head = Buffer.from(bytes.subarray(0, 1024)).toString('latin1');
  if (!head) throw new UnreadableError(PROBLEMS.empty);
  if (PICTURE.test(head)) return 'picture';
  if (OFFICE.test(head)) throw new UnreadableError(PROBLEMS.workbook);
  if (head.includes('%PDF-')) return 'pdf';
  if (NOT_TEXT.test(head) && !UTF16_MARK.test(head))
    throw new UnreadableError(PROBLEMS.unsupported);
  return 'table';
}
