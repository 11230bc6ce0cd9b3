import type { ImportedDay } from '../cycle';
import type { Day } from '../dates';
import { createAppleScanner } from './appleHealth';
import { ImportFault, mergeDays, WRONG_FILE, type Sighting } from './days';
import { readDrip } from './drip';
import { readJsonExport } from './json';

export { ImportFault, mergeDays, spanDays, type Sighting } from './days';

const MAX_TEXT_LENGTH = 50_000_000;

async function readSightings(
  nextBytes: () => Promise<Uint8Array | undefined>
): Promise<Sighting[]> {
  const decoder = new TextDecoder();
  const nextPiece = async () => {
    const bytes = await nextBytes();
    return bytes && decoder.decode(bytes, { stream: true });
  };
  let text = (await nextPiece()) ?? '';
  if (text.trimStart().startsWith('<')) {
    const found: Sighting[] = [];
    const scan = createAppleScanner(found);
    for (let piece: string | undefined = text; piece !== undefined; piece = await nextPiece())
      scan(piece);
    return found;
  }
  if (text.includes('\0')) throw new ImportFault(`${WRONG_FILE} Text must be in UTF-8.`);
  for (let piece = await nextPiece(); piece !== undefined; piece = await nextPiece()) {
    text += piece;
    if (text.length > MAX_TEXT_LENGTH)
      throw new ImportFault('A CSV or JSON export may have at most 50 MB.');
  }
  return /^\s*[[{]/.test(text) ? readJsonExport(text) : readDrip(text);
}

/** The logged days of a drip, Clue, Flo or Apple Health export, told apart by content. */
export async function readCycleExport(
  nextBytes: () => Promise<Uint8Array | undefined>,
  today: Day
): Promise<ImportedDay[]> {
  const days = mergeDays(await readSightings(nextBytes), today);
  if (!days.length) throw new ImportFault('This file holds no period days or symptoms.');
  return days;
}
