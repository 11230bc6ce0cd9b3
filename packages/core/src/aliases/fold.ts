const GREEK: Record<string, string> = {
  α: ' alpha ',
  β: ' beta ',
  γ: ' gamma ',
  ɣ: ' gamma ',
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
};
/** Shorter words are abbreviations, where every letter counts. */
const SHORTEST_FOLDED = 4;

/** Lower case without accents. */
export function flattenText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Evens out the spellings that the seven languages give to one Greek or Latin word. */
export function foldWord(word: string): string {
  if (word.length < SHORTEST_FOLDED) return word;
  return word
    .replace(/ph/g, 'f')
    .replace(/th/g, 't')
    .replace(/[ao]e(?=[a-z]{2})/g, 'e')
    .replace(/y/g, 'i')
    .replace(/[kz]|ch(?=[aeiolr])/g, 'c')
    .replace(/([b-df-hj-np-tv-z])\1/g, '$1');
}

/** The runs of letters and of digits in a name, and the signs for count and share. */
export function splitName(name: string): string[] {
  const plain = flattenText(name).replace(/[αβγɣßœæ]/g, letter => GREEK[letter] ?? letter);
  return plain.match(/[a-z]+|\d+|[%#]/g) ?? [];
}

export function foldName(name: string): string {
  return splitName(name).map(foldWord).join('');
}
