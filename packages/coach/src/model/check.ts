import { collectSeries } from '@vena/core/body';
import { isSeriesCode } from '@vena/core/markers';
import type { MemberRecord } from '@vena/core/member';
import { presentResult } from '@vena/core/results';

import { findSubjects } from '../language/lexicon';
import { normalise, phrases, toSentences } from '../language/text';
import { ANY_MEDICINE, findMedicines } from '../vocabulary/medicines';

export type Fault = 'number' | 'citation' | 'flag' | 'medicine';

const UNIT = '[a-z]+/[a-z]+|%|mg|ug|mcg|g|kg|iu|ml|ms|bpm|min|h|steps|kcal';
const AMOUNT = new RegExp(`(?<![a-z\\d.])(\\d+(?:\\.\\d+)?)(?: ?(${UNIT})(?![a-z]))?`, 'g');
const LONG_UNITS: [RegExp, string][] = Object.entries({
  min: 'minutes?|minuten',
  h: 'hours?|stunden?',
  '%': 'percent|per cent|prozent',
  mg: 'milligrams?',
  ug: 'micrograms?|mcg',
  g: 'grams?|gramm',
  iu: 'international units|ie',
}).map(([unit, words]) => [phrases(words, 'g'), unit]);
const SPELLED_AMOUNT = phrases(
  `(one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|[a-z]+teen|(twen|thir|for|fif|six|seven|eigh|nine)ty|half a|zwei|drei|vier|fünf|zehn) (${UNIT}|point|komma|tablets?|capsules?|pills?)|hundred|thousand|[a-z]*(hundert|tausend)`,
  'g'
);
const CITATION =
  /\b10\.\d{4,}\/\S*[^\s.,;)]|(?:https?:\/\/|www\.)\S*[^\s.,;)]|\p{Lu}[\p{L}-]+ (?:et al|and colleagues|(?:study|trial|guidelines?)\b)|(?<=[Aa]ccording to (?:the |a )?|published in (?:the )?|[Ll]aut )\p{Lu}[\p{L}-]+/gu;
const PLAIN_OPENER = /^(?:The|This|That|One|Another|No) /;
const FLAG_CLAIM =
  /\b(?:is|are|looks?|remains?|ist) (?:now |still |currently |too |very |quite |a bit |slightly |zu )*(high|elevated|raised|hoch|erhoeht|low|niedrig|optimal|normal|fine|healthy|in range|within range)\b/;
const PRESENT_VALUE =
  /\b(?:is|ist|liegt) (?:(?:now|at|currently|still|jetzt|aktuell|bei) )*(\d+(?:\.\d+)?)/;
const CHANGE = phrases(
  'stop*|start*|quit*|skip*|pause|doubl*|halv*|increas*|reduc*|lower|raise|come off|dont need|no longer need|take|absetz*|setze*|nimm|verdopp*|erhöh*|reduzier*'
);

interface Statement {
  /** Marker codes and wearable measures. */
  subjects: string[];
  amounts: { value: number; unit: string | undefined }[];
}

function readStatement(text: string): Statement & { words: string } {
  const words = LONG_UNITS.reduce(
    (short, [long, unit]) => short.replace(long, unit),
    normalise(text)
  );
  const { markers, metrics } = findSubjects(words);
  return {
    words,
    subjects: [...markers.flatMap(({ series }) => series), ...metrics],
    amounts: Array.from(words.matchAll(AMOUNT), ([, value, unit]) => ({
      value: Number(value),
      unit,
    })),
  };
}

/** Decides whether a model's sentence says only what the facts support. */
export class FactCheck {
  readonly #member: MemberRecord;
  readonly #statements: Statement[] = [];
  #text = '';
  #words = '';
  /** "It is 3.4" is about whatever the sentence before named. */
  #subjects: string[] = [];

  constructor(member: MemberRecord) {
    this.#member = member;
  }

  /** Each line is one statement: its numbers hold for the subjects that it names. */
  learn(facts: string): void {
    this.#text += `\n${facts}`;
    for (const line of facts.split('\n')) {
      const statement = readStatement(line);
      this.#statements.push(statement);
      this.#words += ` ${statement.words}`;
    }
  }

  findFault(text: string): Fault | null {
    for (const sentence of toSentences(text)) {
      const { words, subjects, amounts } = readStatement(sentence);
      if (subjects.length > 0) this.#subjects = subjects;
      if (
        sentence
          .match(CITATION)
          ?.some(cited => !PLAIN_OPENER.test(cited) && !this.#text.includes(cited))
      )
        return 'citation';
      if (
        !amounts.every(amount => this.#supports(amount)) ||
        this.#isNew(words.match(SPELLED_AMOUNT) ?? [])
      )
        return 'number';
      if (this.#isOutdated(words)) return 'number';
      if (this.#contradictsFlag(words)) return 'flag';
      const isAboutMedicine = ANY_MEDICINE.test(words) || findMedicines(words).length > 0;
      if (isAboutMedicine && CHANGE.test(words) && this.#isNew([words])) return 'medicine';
    }
    return null;
  }

  #isNew(wordings: string[]): boolean {
    return wordings.some(wording => !this.#words.includes(wording));
  }

  #supports({ value, unit }: Statement['amounts'][number]): boolean {
    return this.#statements.some(
      ({ subjects, amounts }) =>
        (this.#subjects.length === 0 ||
          subjects.length === 0 ||
          subjects.some(subject => this.#subjects.includes(subject))) &&
        amounts.some(
          fact =>
            fact.value === value &&
            (unit === undefined ||
              fact.unit === unit ||
              (fact.unit === undefined &&
                subjects.length > 0 &&
                amounts.some(other => other.unit === unit)))
        )
    );
  }

  /** Whether an earlier result is given as the present one. */
  #isOutdated(words: string): boolean {
    const claimed = PRESENT_VALUE.exec(words)?.[1];
    if (claimed === undefined) return false;
    const { tests, profile } = this.#member;
    return [...collectSeries(tests)].some(([series, points]) => {
      if (!this.#subjects.includes(series)) return false;
      const values = points.map(point => Number(presentResult(point, profile.units ?? 'si').value));
      return values.includes(Number(claimed)) && values.at(-1) !== Number(claimed);
    });
  }

  #contradictsFlag(words: string): boolean {
    const claim = FLAG_CLAIM.exec(words)?.[1];
    if (!claim || /\b(if|when|wenn|falls)\b/.test(words)) return false;
    const claimed = /high|elevated|raised|hoch|erhoeht/.test(claim)
      ? ['high']
      : /low|niedrig/.test(claim)
        ? ['low']
        : claim === 'optimal'
          ? ['optimal']
          : ['optimal', 'normal'];
    const flags = [...collectSeries(this.#member.tests)]
      .filter(([series]) => this.#subjects.includes(series))
      .map(([, points]) => points.at(-1)?.flag ?? '');
    const namesMarker = this.#subjects.some(isSeriesCode);
    return namesMarker && !flags.some(flag => claimed.includes(flag));
  }
}
