import { flattenText } from '@vena/core/aliases';

import type { TokenLine } from './dates';
import { saysFemale, saysMale } from './layout/labels';
import type { Sex } from './meaning/ranges';

const HEADER_LINES = 40;
const SEX_FIELD =
  /\b(?:sex[eo]?|gender|geschlecht|sesso|geslacht|genero)\b(?: ?\/ ?age)?\W*(?:\d+ ?(?:y\w*|anos)?\W*)?([a-z]+)/;

/** The sex in the report's header, which picks among ranges printed for each. */
export function findSexOfPatient(lines: TokenLine[]): Sex | null {
  for (const { line } of lines.slice(0, HEADER_LINES)) {
    const word = SEX_FIELD.exec(flattenText(line.text))?.[1];
    if (word && saysFemale(word)) return 'female';
    if (word && saysMale(word)) return 'male';
  }
  return null;
}
