const UMLAUTS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };
const UNLESS_DENIAL =
  '(?!(?:not|no|isnt|arent|doesnt|dont|never|without|but|nicht|kein[a-z]*|ohne|aber) )';
const NEAR = `(?:${UNLESS_DENIAL}[a-z0-9/_]+ ){0,4}?`;
const FAR = `(?:${UNLESS_DENIAL}[a-z0-9/_,]+ ){0,8}?`;

/**
 * Lower-case words and the marks `.`, `,` and `?`, each with one space on either side.
 * Words are cut at 40 letters, which with the bounded gaps keeps matching linear in the text.
 */
export function normalise(text: string): string {
  const words = text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüß]/g, letter => UMLAUTS[letter] ?? letter)
    .normalize('NFKD')
    .replace(/['’‘`\u0300-\u036f\u00ad\u200b]/g, '')
    .replace(/(\d),(\d{3})\b/g, '$1$2')
    .replace(/(\d)[.,](\d)/g, '$1_$2')
    .replace(/(\d) ?\/ ?(\d)/g, '$1/$2')
    .replace(/(\d)([a-z])/g, '$1 $2')
    .replace(/[&+]/g, ' and ')
    .replace(/[.!;\n]/g, ' . ')
    .replace(/,|[–—]| - /g, ' , ')
    .replace(/\?/g, ' ? ')
    .replace(/[^a-z0-9_/.,?]+/g, ' ')
    .replace(/([a-z])\/([a-z])/g, '$1 $2')
    .replace(/([^ ]{40})[^ ]+/g, '$1')
    .replace(/\b(?:can ?not|(?:is |am |are )?(?:unable|not able) to|inability to)\b/g, 'cant')
    .replace(/\b(do|does|did|is|are|was|has|have|had|could) not\b/g, '$1nt')
    .replace(/\bwill not\b/g, 'wont');
  return ` ${words.trim()} `;
}

function translate(phrase: string): string {
  return phrase
    .replace(/^(.+) & (.+)$/, '$1 ~ $2|$2 ~ $1')
    .replace(/^(.+) \^ (.+)$/, '$1 % $2|$2 % $1')
    .replace(/\((?!\?)/g, '(?:')
    .replace(/\*/g, '[a-z]*')
    .replace(/#/g, '[0-9_]+')
    .replace(/ä/g, '(?:ae?)')
    .replace(/ö/g, '(?:oe?)')
    .replace(/ü/g, '(?:ue?)')
    .replace(/ß/g, 'ss')
    .replace(/~ /g, NEAR)
    .replace(/% /g, FAR);
}

/**
 * Turns phrases, parted by `;` or line breaks, into one pattern over whole words of normalised text.
 *
 * `(a|b)` and `?` are as in a regular expression, `*` is any letters, `#` a number, `a ~ b` allows
 * four words between (none of them a denial), `a & b` is the same in either order, and `a ^ b`
 * likewise with up to eight words and commas.
 */
export function compilePhrases(phrases: string, flags = ''): RegExp {
  const sources = phrases
    .split(/[;\n]/)
    .map(phrase => phrase.trim())
    .filter(Boolean)
    .map(translate);
  return new RegExp(` (?:${sources.join('|')})(?= )`, flags);
}
