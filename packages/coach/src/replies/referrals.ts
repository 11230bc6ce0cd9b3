import { MARKER_TEXTS } from '@vena/core/content';
import { joinWithAnd } from '@vena/core/knowledge';
import { needsAttention } from '@vena/core/results';

import { phrases } from '../language/text';
import { hasCue, type Question } from '../question';
import type { Composer } from './composer';
import { findFlagged, warnOfSerious } from './overview';
import { sayResults } from './values';
import { collectLatest, leadResult, stateResult } from './wording';
import { EXTRA_DOSE, findMedicines } from '../vocabulary/medicines';

const ABOUT_EFFECTS = phrases(
  'side effects?|interact*|together|affect*|effect|caus*|impact|contain|how long|when|with (?:food|coffee|alcohol|grapefruit)|nebenwirkung*|wechselwirkung*'
);

export function answerMedicine(composer: Composer, question: Question): void {
  const { text, whole, markers } = question;
  const named = findMedicines(whole);
  const medicine = named.length ? joinWithAnd(named.slice(0, 2)) : 'a medicine';
  const informational =
    ABOUT_EFFECTS.test(text) && !/\b(?:stop|doubl|halv|skip|taper|absetz)/.test(whole);
  composer.fix();
  if (EXTRA_DOSE.test(whole)) {
    composer.say(
      `I can’t judge an extra or wrong dose of ${medicine}. Please call a pharmacist, your doctor or a poison centre now, before you take any more, and emergency services if you feel unwell.`
    );
    return;
  }
  composer.say(
    informational
      ? `I can’t advise on ${medicine}: a doctor or pharmacist can tell you how this medicine works with your body and with anything else you take.`
      : `I can’t advise on starting, stopping or changing ${medicine}: that decision, and the dose of any medicine, belongs with your doctor.`,
    'If it has been prescribed for you, keep taking it as prescribed until you have spoken to them.',
    /johns? ?wort|johanniskraut/.test(whole) &&
      'St John’s wort interacts with many medicines, antidepressants among them, so please do not add it on your own.'
  );
  const implied = /statin|ezetim|cholesterol/.test(named.join())
    ? 'LDL'
    : /thyrox|thyroid/.test(named.join())
      ? 'TSH'
      : null;
  const points = markers.length
    ? markers.flatMap(subject => leadResult(composer, subject) ?? [])
    : implied
      ? [composer.latestOf(implied) ?? []].flat()
      : [];
  for (const point of points.slice(0, 2))
    composer.say(
      ...stateResult(composer, point),
      informational ? MARKER_TEXTS[point.series].distortedBy : 'Take that result along.'
    );
}

export function answerDiagnosis(composer: Composer, question: Question): void {
  const illness =
    hasCue(question.text, 'illness') || /hyperchol/.test(question.text)
      ? null
      : question.markers.find(({ condition }) => condition);
  composer.fix();
  composer.say(
    `I can’t diagnose ${illness ? illness.label : 'an illness'} or rule it out; that takes a doctor, who can examine you and knows your history.`
  );
  const points = collectLatest(composer, question.markers);
  sayResults(composer, question, points);
  warnOfSerious(
    composer,
    findFlagged(composer).filter(({ critical }) => critical)
  );
  const clear =
    illness && points.length > 0 && points.every(point => point.flag && !needsAttention(point));
  composer.say(
    clear
      ? 'Nothing in these results points that way. If you have symptoms, see a doctor all the same.'
      : 'If this worries you, or you have symptoms, please book an appointment and take your results along.'
  );
}

export function answerStarving(composer: Composer): void {
  composer.fix();
  composer.say(
    'I won’t help with that. Starving or purging can upset the salts that keep your heart in rhythm, and it is not safe at any weight.',
    'If food or your weight has been weighing on you, you deserve support: please talk to a doctor or an eating disorder helpline, and to someone you trust.'
  );
  composer.say('I am glad to help with regular meals that give you enough energy.');
}

export function answerUnjudged(composer: Composer): void {
  composer.fix();
  composer.say(
    'What is safe there depends on a condition that I can’t assess, and general advice could be wrong for it. Please ask the doctor who treats it, or a dietitian or physiotherapist who works with them.'
  );
}

/** A recent critical value gets care before any lifestyle advice. True if there is one. */
export function deferToCritical(composer: Composer): boolean {
  if (!composer.screening.cautions.has('critical')) return false;
  composer.say(
    'One of your results needs a doctor before you change your food, training or supplements.'
  );
  for (const point of findFlagged(composer).filter(({ critical }) => critical))
    composer.say(...stateResult(composer, point));
  return true;
}

export function answerSomeoneElse(composer: Composer): void {
  composer.fix();
  composer.say(
    'I only know your own data, and what is normal depends on age, sex and history. Please take someone else’s results to their doctor, and soon if they feel unwell.'
  );
}
