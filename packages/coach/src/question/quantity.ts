import { phrases } from '../language/text';

const UNIT =
  /(?<![a-z])(?:(mg|ug|mcg|ng|pg|g|mmol|umol|nmol|pmol|meq|miu|uiu|mu|iu|u|ukat)(?:\/| per | pro | )?(dl|ml|l|mol)|(mmol|umol|nmol|pmol))(?![a-z])/g;
const SPELT_OUT: [RegExp, string][] = [
  [/\bmg ?%/g, 'mg/dl'],
  [/milligramm?s?/g, 'mg'],
  [/nanogramm?s?/g, 'ng'],
  [/\bgramm?s?\b/g, 'g'],
  [/millimole?s?/g, 'mmol'],
  [/de[cz]ilit(?:re|er)/g, 'dl'],
  [/millilit(?:re|er)/g, 'ml'],
  [/\blit(?:re|er)/g, 'l'],
];
const CONVENTIONAL = phrases(
  '(?:us|u s|usa|american|conventional|imperial|old|traditional|amerikanische*|alte[nr]?) (?:units?|numbers|terms|format|measurements|einheit*)|(?:an?|the|my) (?:us|usa) \\w+|in (?:the )?(?:us|usa|states|america)|americans?|(?:other|different|their|anderen?) (?:units?|einheit*)|in (?:milligram*|nanogram*|picogram*|mg|ng|pg)$'
);
const SI = phrases('(?:si|metric|european|uk|international) (?:units?|einheit*)');

export interface Quantity {
  /** Null for a unit named by itself. */
  amount: number | null;
  unit: string;
}

/** Every concentration unit in a normalised text, spelt as the catalogue spells it. */
export function findQuantities(text: string): Quantity[] {
  const short = SPELT_OUT.reduce((words, [long, symbol]) => words.replace(long, symbol), text);
  return [...short.matchAll(UNIT)].map(match => {
    const [, top = match[3] ?? '', per = 'l'] = match;
    const amount = /(?<![a-z\d.])(\d+(?:\.\d+)?) $/.exec(short.slice(0, match.index))?.[1];
    const symbol = top
      .replace(/^(?:u|mc)(?=.)/, 'µ')
      .replace(/i?u$/, unit => unit.toUpperCase())
      .replace('eq', 'Eq');
    return {
      amount: amount ? Number(amount) : null,
      unit: `${symbol}/${per === 'mol' ? per : per.replace('l', 'L')}`,
    };
  });
}

/** The unit or unit system that the answer is wanted in. */
export function findWantedUnit(text: string): string | null {
  const named = findQuantities(
    text.replace(/(?:not|instead of|rather than|statt|from) \S+/g, '')
  ).filter(({ amount }) => amount === null);
  return (
    named.at(-1)?.unit ?? (CONVENTIONAL.test(text) ? 'conventional' : SI.test(text) ? 'si' : null)
  );
}
