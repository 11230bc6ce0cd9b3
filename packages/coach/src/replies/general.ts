import type { Topic } from '@vena/core/content';
import { joinWithAnd, sideOfRange } from '@vena/core/knowledge';

import { findSubjects, type MarkerSubject } from '../language/lexicon';
import { normalise, phrases } from '../language/text';
import type { Question } from '../question';
import { findTopic } from '../search';
import type { Composer } from './composer';
import { omitAvoided } from './limits';
import { findFlagged, warnOfSerious } from './overview';
import { mention } from './wording';

const OFFER =
  'I can help with your blood results and how they have changed, your sleep, steps and recovery, and food, training and supplements.';

export function sayTopic(composer: Composer, topic: Topic | undefined): void {
  if (!topic) return;
  composer.say(omitAvoided(composer, topic.text));
  composer.cite(...topic.evidenceIds);
}

/** Whether a general answer has anything to say about one of these markers. */
export function touchesAny({ text }: Topic, subjects: MarkerSubject[]): boolean {
  const named = findSubjects(normalise(text)).markers.flatMap(({ series }) => series);
  return subjects.some(({ series }) => series.some(code => named.includes(code)));
}

const MEDICAL = phrases(`
  pain(s|ful)?|hurt*|ache*|symptoms?|treat*|cure|disease|syndrome|surgery|infection|virus|rash|fever|swell*|swollen|bleed*|lump|cough|nause*|diarrh*|constipat*|doctor|side effects?|health*|body|vaccin*|injur*
  supplements?|vitamins?|blood|skin|stomach|schmerz*|krank*|gesund*|ausschlag|fieber|husten|übel*|durchfall|bauch*`);

/** The best general answer, with the member's flagged results that it touches; else an honest "I don't know". */
export function answerGeneral(composer: Composer, question: Question): void {
  const topic = findTopic(question.text.split(' ')) ?? findTopic(question.whole.split(' '));
  if (!topic) {
    if (!MEDICAL.test(question.whole)) answerOffTopic(composer);
    else
      composer.say(
        'I don’t know enough to answer that safely, so please ask a doctor or pharmacist, and soon if you feel unwell.',
        OFFER
      );
    return;
  }
  sayTopic(composer, topic);
  const touched = findSubjects(normalise(topic.text.split('. ')[0] ?? '')).markers.flatMap(
    ({ series }) => (series[0] && composer.latestOf(series[0])) ?? []
  );
  const flagged = touched
    .filter(({ flag, series }) => (flag === 'high' || flag === 'low') && series !== 'CHOL')
    .slice(0, 2);
  for (const { series } of flagged) composer.show(series);
  composer.say(
    flagged.length > 0 &&
      `This bears on you: your ${joinWithAnd(flagged.map(point => `${mention(composer, point)} is ${point.flag}`))}.`
  );
}

export function answerUnclear(composer: Composer): void {
  const flagged = findFlagged(composer).slice(0, 4);
  composer.say(
    'I am not sure what you mean.',
    flagged.length > 0 &&
      `If it is about your results, what stands out is your ${joinWithAnd(flagged.map(point => `${sideOfRange(point) ?? 'flagged'} ${mention(composer, point)}`))}.`,
    OFFER
  );
  warnOfSerious(
    composer,
    flagged.filter(({ critical }) => critical)
  );
}

export function answerOffTopic(composer: Composer): void {
  composer.say('I can’t help with that, as I only know about health.', OFFER);
}

export function answerAbilities(composer: Composer): void {
  composer.say(
    'I am Vena’s automated coach, not a doctor, and I answer from your own data.',
    OFFER,
    'I also remember what you tell me, such as an allergy or an injury.'
  );
}

export function answerGreeting(composer: Composer): void {
  const name = composer.member.profile.name?.split(' ')[0];
  composer.say(`Hello${name ? `, ${name}` : ''}.`, OFFER, 'What would you like to know?');
}

export function answerThanks(composer: Composer): void {
  composer.say('You are welcome. Ask me whenever something in your results is unclear.');
}
