import { joinWithAnd } from '@vena/core/knowledge';

const LETTERS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ß: 'ss',
  µ: 'u',
  μ: 'u',
  '&': ' and ',
  '+': ' and ',
};

const SHORTHAND = new Map(
  Object.entries({
    u: 'you',
    ur: 'your',
    r: 'are',
    pls: 'please',
    plz: 'please',
    wat: 'what',
    wht: 'what',
    waht: 'what',
    wot: 'what',
    wats: 'whats',
    whts: 'whats',
    hw: 'how',
    hwo: 'how',
    teh: 'the',
    abt: 'about',
    shud: 'should',
    shld: 'should',
    cud: 'could',
    avg: 'average',
    wk: 'week',
    wks: 'weeks',
    hrs: 'hours',
    yr: 'year',
    yrs: 'years',
    mins: 'minutes',
    nite: 'night',
    yday: 'yesterday',
    lvl: 'level',
    lvls: 'levels',
    lst: 'last',
    prev: 'previous',
    wanna: 'want to',
    gonna: 'going to',
    b4: 'before',
    rly: 'really',
    gimme: 'give me',
    supps: 'supplements',
    supp: 'supplement',
    versus: 'vs',
    lld: 'ldl',
    hld: 'hdl',
    hvr: 'hrv',
    irn: 'iron',
    hab: 'habe',
    nich: 'nicht',
    nix: 'nichts',
    wieviel: 'wie viel',
    wieviele: 'wie viele',
  })
);

/** No word of ours is this long, and patterns slow down on one that is. */
const OVERLONG_WORD = /(\S{48})\S+/g;

/** Lower-case words with single spaces. Only decimals, dates and units keep any punctuation. */
export function normalise(text: string): string {
  return text
    .replace(OVERLONG_WORD, '$1')
    .normalize('NFC')
    .toLowerCase()
    .replace(/\bwe['’]re\b/g, 'we are')
    .replace(/[äöüßµμ&+]/g, letter => LETTERS[letter] ?? letter)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’‘`´]/g, '')
    .replace(/(?<=\b[1-9]\d{0,2})[,.](?=000\b)|(?<=\b[1-9]\d{0,2}),(?=\d{3}\b)/g, '')
    .replace(/(?<=\d),(?=\d)/g, '.')
    .replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1')
    .replace(/(?<!\d)\.|\.(?!\d)|\/(?!(?:[dmun]?l|mol|min)\b)|[^a-z0-9./%<>]/g, ' ')
    .replace(
      /(?<=\d)(?=[a-z]+\/|(?:h|hrs?|hours?|days?|weeks?|mg|iu|ms|bpm|min)\b)|(?=[%<>])|(?<=[<>])/g,
      ' '
    )
    .replace(
      /(?<=[a-z0-9]{2})(?<!\b(?:be|ver|aus|mittel|grenz|ziel|norm|normal|referenz|hoechst|best|tiefst|richt|soll))(werte?n?|spiegel|status|mangel|verlauf|tabletten?|praeparate?)\b/g,
      ' $1'
    )
    .split(' ')
    .filter(Boolean)
    .map(word => SHORTHAND.get(word) ?? word)
    .join(' ');
}

/**
 * Compiles alternatives, separated by `|` or a line break, that match whole words of normalised
 * text. `*` ends a stem, `~` skips up to five words, and an umlaut also matches its plain vowel.
 */
export function phrases(source: string, flags = ''): RegExp {
  const pattern = source
    .trim()
    .replace(/\s*\n\s*/g, '|')
    .replace(/(?<!\\w)\*/g, '\\w*')
    .replace(/~ /g, '(?:\\S+ ){0,5}?')
    .replace(/[äöü]/g, letter => `${LETTERS[letter]}?`)
    .replace(/ß/g, 'ss');
  return new RegExp(`(?<![a-z0-9])(?:${pattern})(?![a-z0-9])`, flags);
}

export function toWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

/** A full stop after a small number ("10. Woche") or an abbreviation ends no sentence. */
export function toSentences(text: string): string[] {
  return text
    .split(
      /(?<=[?!;\n])|(?<=\.)(?<!\b(?:vs|vit|dr|st|e\.g|i\.e|ca|bzw|z\.b)\.)(?=\s)(?!(?<=\b\d\d?\.) (?:woche|ssw|monat|test|jan|feb|mär|apr|mai|jun|jul|aug|sep|okt|nov|dez))/i
    )
    .map(sentence => sentence.trim())
    .filter(sentence => /[\p{L}\d]/u.test(sentence));
}

export function joinWithOr(items: string[]): string {
  return joinWithAnd(items).replace(/ and (?!.* and )/, ' or ');
}

export function capitalise(text: string): string {
  return /^[a-z][A-Z]/.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

/** Lowers the first letter of an ordinary word, and leaves "LDL" or "HbA1c" alone. */
export function uncapitalise(text: string): string {
  return /^[A-Z][a-z]+(?![A-Za-z0-9])(?!Age)/.test(text)
    ? text.charAt(0).toLowerCase() + text.slice(1)
    : text;
}

export function unique<Item>(items: Iterable<Item>): Item[] {
  return [...new Set(items)];
}
