import { ageOn, formatDay } from '@vena/core/dates';
import { joinWithAnd } from '@vena/core/knowledge';

import { readWords } from '../language/spelling';
import { capitalise } from '../language/text';
import { addressMember, isConversationSummary } from '../memory';
import type { Question } from '../question';
import type { Composer } from './composer';

const MAX_RECALLED = 12;

export function answerRecall(composer: Composer): void {
  const { memories, profile } = composer.member;
  const facts = memories.filter(memory => !isConversationSummary(memory)).slice(-MAX_RECALLED);
  const talks = memories.filter(isConversationSummary).slice(-4);
  const listed = Object.entries({
    diet: profile.diet === 'omnivore' || !profile.diet ? [] : [profile.diet],
    allergies: profile.allergies,
    conditions: profile.conditions,
    medicines: profile.medicines,
  })
    .filter(([, items]) => items.length)
    .map(([name, items]) => `${capitalise(name)}: ${items.join(', ')}`);
  if (!memories.length)
    composer.say(
      'I have no memories from our conversations. Tell me about a diet, an allergy, an injury or a medicine, and I will keep it in mind.'
    );
  composer.list(
    'Here is what I remember:',
    [...facts, ...talks].map(({ summary }) =>
      capitalise(addressMember(summary).replace('their', 'your'))
    )
  );
  composer.list('From your profile:', listed);
  composer.say(memories.length > 0 && 'You can see and delete each memory under Memories.');
}

export function answerProfile(composer: Composer, { text }: Pick<Question, 'text'>): void {
  const {
    profile: { birthDate, heightCm, weightKg, goals },
    today,
  } = composer.member;
  const bmi =
    heightCm && weightKg ? Math.round((weightKg / (heightCm / 100) ** 2) * 10) / 10 : null;
  const band = bmi && (bmi < 18.5 ? 'below' : bmi < 25 ? 'within' : 'above');
  const facts: [RegExp, string, string | null][] = [
    [
      /bmi|mass index|\wweight|obese|healthy weight|uebergewicht/,
      'height and weight',
      bmi
        ? `Your BMI is ${bmi}, from ${weightKg} kg at ${heightCm} cm, which is ${band} the usual healthy range of 18.5 to 24.9.`
        : null,
    ],
    [
      /\b(?:age|old|alt|alter|profile?)\b/,
      'date of birth',
      birthDate && `You are ${ageOn(birthDate, today)} years old.`,
    ],
    [
      /\b(?:height|tall|gross|groesse|profile?)\b/,
      'height',
      heightCm ? `Your height is ${heightCm} cm.` : null,
    ],
    [
      /\b(?:my weight|weigh|heavy|gewicht|wiege|schwer|profile?)\b/,
      'weight',
      weightKg ? `Your profile gives your weight as ${weightKg} kg.` : null,
    ],
    [
      /\b(?:goals?|ziele?|profile?)\b/,
      'goals',
      goals.length
        ? `Your goals are ${joinWithAnd(goals.map(goal => goal.replace('_', ' ')))}.`
        : null,
    ],
  ];
  composer.say(
    ...facts
      .filter(([cue]) => cue.test(text))
      .map(([, name, fact]) => fact ?? `I don’t have your ${name}; you can add that in Profile.`)
  );
}

/** Things that Vena does not interpret. A laboratory's own row for one is quoted as printed. */
export function answerUntracked(composer: Composer, { untracked }: Question): void {
  for (const name of untracked) {
    if (!quoteOtherResult(composer, readWords(name)))
      composer.say(
        `I have no data on your ${name}: it is not measured in your tests or your wearable data here.`
      );
  }
}

/** Quotes the newest result from outside the catalogue that a text names. True if there is one. */
export function quoteOtherResult(composer: Composer, text: string): boolean {
  for (const { drawnAt, others } of composer.member.tests.toReversed()) {
    const found = others.find(({ name }) => {
      const [word = ''] = readWords(name).split(' ');
      return word.length > 2 && !/^(?:total|free|blood|serum|vitamin|anti)$/.test(word)
        ? ` ${text} `.includes(` ${word} `)
        : ` ${text} `.includes(` ${readWords(name)} `);
    });
    if (!found) continue;
    const { name, value, unit, range, flag } = found;
    composer.say(
      `Your ${name} was ${[value, unit].filter(Boolean).join(' ')} on ${formatDay(drawnAt)}${range ? ` (the lab’s range is ${range})` : ''}${flag ? `, and the lab marked it ${flag}` : ''}.`,
      'It is outside the markers that I can interpret, so please ask a doctor what it means.'
    );
    return true;
  }
  return false;
}

const MAX_QUOTED = 600;

export function answerLetter(composer: Composer): void {
  const letter = composer.member.letters
    ?.toSorted((a, b) => a.sentAt.localeCompare(b.sentAt))
    .at(-1);
  if (!letter) {
    composer.say('You have no letter from a doctor in Vena so far.');
    return;
  }
  const { doctorName, drawnAt, messages, retestDate, retestDone } = letter;
  const quote = (text: string) =>
    `“${text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED).replace(/\s+\S*$/, '')} …` : text}”`.replace(
      /\s+/g,
      ' '
    );
  const open = messages.filter(
    ({ id, kind }) => kind === 'question' && !messages.some(({ replyTo }) => replyTo === id)
  );
  composer.fix();
  composer.say(
    `${doctorName} wrote about your test of ${formatDay(drawnAt)}: ${quote(letter.letter)}`
  );
  composer.say(
    ...messages
      .filter(({ kind }) => kind === 'addendum')
      .map(({ text }) => `They added later: ${quote(text)}`)
  );
  composer.list(
    'Still waiting for your answer:',
    open.map(({ text }) => text)
  );
  composer.say(
    retestDate && !retestDone && `Your retest is set for ${formatDay(retestDate)}.`,
    'The whole letter is in your doctor messages.'
  );
}
