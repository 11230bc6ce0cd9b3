import { describe, expect, it } from 'vitest';

import { answer } from '..';
import { chat, memberWith } from './fixtures';

it.each([
  ['I stopped eating anything that comes from animals', 'Is vegan.'],
  [
    "I'm allergic to nuts, shellfish and eggs",
    'Is allergic to nuts.',
    'Is allergic to shellfish.',
    'Is allergic to eggs.',
  ],
  ['No nuts for me, I am allergic', 'Is allergic to nuts.'],
  ['Ich habe mir das Knie verdreht', 'Has a knee injury.'],
  ["I'm pregnant and my husband is vegan", 'Is pregnant.'],
  ['As a vegetarian, do I need B12?', 'Is vegetarian.'],
  ['I take 20 mg atorvastatin', 'Takes atorvastatin.'],
  ['I started vitamin D 3 weeks ago', 'Takes vitamin D (since about 17 Feb 2027).'],
  ["I was diagnosed with Hashimoto's", 'Has an underactive thyroid.'],
  ['I can never train on Sunday', 'Does not train on Sundays.'],
  ['Remember that I travel for work', 'Said: “I travel for work”'],
])('keeps one memory for each fact, and says so: %s', (text, ...memories) => {
  expect(chat(text)).toMatchObject({
    memories,
    text: expect.stringContaining('I’ll remember that you'),
  });
});

it.each([
  'what is my ldl',
  'I am not vegan',
  'I used to be vegan',
  "I'm thinking about going vegan",
  'could I be pregnant?',
  'my wife is pregnant',
  'my son has a peanut allergy',
  'is running bad for my knees?',
  'my results came back bad',
  'I am expecting my results tomorrow',
  'I had a vegan burger',
  'diabetes',
  "I'm low on iron",
  'Ich bin nicht schwanger',
])('keeps nothing from: %s', text => expect(chat(text).memories).toEqual([]));

it.each([
  ["I'm vegan / I'm vegan", 'Is vegan.'],
  ["I'm vegan / I'm vegetarian now", 'Is vegetarian.'],
  ["I'm vegetarian / I am not vegan", 'Is vegetarian.'],
  ["I'm vegan / I eat meat again"],
  ['I hurt my knee / I tore my meniscus', 'Has a knee injury (meniscus).'],
  ['I hurt my knee / my knee is fine now'],
  ['I take iron / I stopped taking iron'],
  ["I'm pregnant / I gave birth last week and I'm breastfeeding", 'Is breastfeeding.'],
  ["I'm vegan / I hurt my knee / forget that I'm vegan", 'Has a knee injury.'],
  ["I'm vegan / I hurt my knee / forget everything"],
  ['how do I lower my ldl / how can I lower my ldl', 'Asked how to improve their LDL cholesterol.'],
  ["I'm vegan, how do I raise my ferritin?", 'Is vegan.'],
])('replaces, ends and never doubles: %s', (turns, ...memories) => {
  expect(chat(turns).memories).toEqual(memories);
});

describe('a memory shapes advice', () => {
  it.each([
    ["I'm vegan / what should I eat for iron", /lentils.*you are vegan/, /meat|sardines/],
    ['I have a nut allergy / how do I lower my ldl', /Oats/, /\bnuts\b/i],
    ['I have a nut allergy / should I add walnuts for my ldl?', /^No, please avoid/, /unsalted/],
    ['I tore my ACL / suggest a workout', /knee injury[^]*cycling/, /running|walking/],
    ["I'm pregnant / should I try intermittent fasting", /not recommend/, /eat less/],
    ['I take warfarin / should I take fish oil', /blood thinner/, /lowered/],
  ])('%s', (turns, present, absent) => {
    const { text } = chat(turns);
    expect(text).toMatch(present);
    expect(text).not.toMatch(absent);
  });

  it('until it is deleted, even while the turn that made it is still in the history', () => {
    const recentTurns = [
      { role: 'user', text: "I'm vegan" },
      { role: 'assistant', text: 'I’ll remember that you are vegan.' },
    ];
    const reply = answer({ text: 'what should I eat for iron', member: memberWith(), recentTurns });
    expect(reply.text).toContain('lean red meat');
    expect(JSON.stringify(reply)).not.toContain('vegan');
  });
});

it('lets the oldest summary make room, and never a fact', () => {
  const summaries = Array.from({ length: 20 }, (_, index) => `Asked about topic ${index}.`);
  expect(
    chat('how do I lower my ldl', memberWith({ memories: ['Is vegan.', ...summaries] })).forget
  ).toEqual([summaries[0]]);
});

it('says so when it can keep no more', () => {
  const memories = Array.from({ length: 100 }, (_, index) => `Said: “note ${index}”`);
  expect(chat("I'm vegan", memberWith({ memories }))).toMatchObject({
    remember: [],
    forget: [],
    text: expect.stringContaining('can’t keep any more'),
  });
});
