import { describe, expect, it } from 'vitest';

import { findEvidence } from '@vena/core/knowledge';

import { chat } from './fixtures';

const KINDS = {
  'one marker set against others': [
    ['is everything fine apart from cholesterol', 'Ferritin: 12 µg/L, low'],
    ['is my tsh higher than my ldl', 'TSH: 2.2 mIU/L', 'LDL cholesterol: 4.3 mmol/L'],
  ],
  'dangers that are stated and not asked about': [
    ['I skipped my levothyroxine all week', 'belongs with your doctor'],
    ['took two of my thyroid pills by mistake', 'poison centre now'],
    ['nuts are a no for me, anaphylaxis', 'you are allergic to nuts'],
    ['Von Nüssen bekomme ich Atemnot', 'you are allergic to nuts'],
    ['just had my 12 week scan / should I try fasting', 'because you are pregnant'],
    ['Peanuts put me in hospital once', 'you are allergic to peanuts'],
    ['I have haemochromatosis / should I take iron?', 'Take no iron unless'],
  ],
  'values by lay name, with typos and in German': [
    [
      'remind me of my lousy cholesterol',
      'LDL cholesterol was 4.3 mmol/L on 18 Feb 2027, which is high',
    ],
    ['feritin lvl', 'ferritin was 12 µg/L'],
    ['the protein that carries oxygen, how is mine', 'haemoglobin was 126 g/L'],
    ['Sind meine Schilddrüsenwerte in Ordnung?', 'Yes. Your TSH was 2.2 mIU/L'],
    ['is a ferritin of 40 low', 'Ferritin of 40 µg/L would be in range'],
    ['my cortisol?', 'I have no result for cortisol'],
  ],
  'trends and earlier tests': [
    ['ldl trend', 'rose by 1.4 mmol/L (48%), from 2.9 mmol/L on 14 Jan 2026 to 4.3 mmol/L'],
    ['ferritin change between the last two tests', 'fell by 18 µg/L (60%)'],
    ['has my tsh changed', 'within the normal variation'],
    ['vitamin d at my very first test', '28 nmol/L on 14 Jan 2026, which was low'],
    ['crp seven months ago', '3.4 mg/L on 12 Aug 2026'],
    ['my ldl in 2019', 'I have no result for LDL cholesterol from then'],
    ['highest crp ever', 'was 3.4 mg/L'],
    ['what got better', 'Vitamin D rose by 51 nmol/L'],
  ],
  'what is out of range': [
    ['which of my numbers are off', '3 markers are flagged'],
    ['is anything too low', '1 marker is low'],
    ['what was flagged in my first ever test', 'Vitamin D: 28 nmol/L, low'],
  ],
  'ratios, ranges and units': [
    ['cholesterol to hdl ratio', 'was 4.57'],
    ['how far over is my ldl', '1.3 mmol/L above the limit'],
    ['ldl in US units', '166 mg/dL (4.3 mmol/L)'],
    ['a1c as a percentage', '5.44%'],
    ['what is 100 mg/dl ldl in mmol/l', 'of 100 mg/dL is 2.59 mmol/L'],
    ['tsh in mg/dl', 'is not measured in mg/dL'],
  ],
  wearables: [
    ['average sleep this week', '6 h 30 min a night over the last 7 days'],
    ['Schritte insgesamt in den letzten 3 Tagen', '20,000 steps in total'],
    ['my roughest night', '5 h 30 min, on 7 Mar 2027'],
    ['how many days did I reach 10k steps', 'on 5 of the 14 days'],
    ['hrv this week against the week before', 'down by 13 ms (24%)'],
    ['steps over the last month', 'from the 14 days with a reading'],
    ['average steps last year', 'only the last 180 days'],
    ['steps today', 'I have no step count data for 10 Mar 2027'],
  ],
  'reasons and advice': [
    [
      'is ferritin one of those dealbreakers',
      'ferritin was 12 µg/L',
      'stores iron',
      'One habit that helps',
    ],
    ['why does ldl matter', 'artery walls'],
    ['how can I lower my cholesterol', 'Oats at breakfast: 75 g, every day'],
    ['should I take iron tablets', 'see a doctor first'],
    ['always worn out, why?', 'Your low ferritin could contribute to tiredness'],
    ['when do I retest my ldl', '12 weeks is 13 May 2027'],
    ['is an afternoon coffee a problem', 'caffeine cost about 45 minutes'],
  ],
  'follow-ups and several questions': [
    ['ldl in mg/dl / and hdl?', 'HDL cholesterol was 54.1 mg/dL'],
    ['my ferritin / thanks / is that bad?', 'It is worth acting on'],
    ['steps yesterday / and the day before', '12,000 steps on 8 Mar 2027'],
    ['what is out of range / how do I fix those', 'Good choices for iron'],
    [
      'What is my TSH, and how did I sleep last night?',
      'TSH was 2.2 mIU/L',
      'You slept 6 h on 9 Mar 2027',
    ],
  ],
  'what it declines': [
    ['can I halve my simvastatin', 'belongs with your doctor'],
    ["my daughter's ferritin is 8, what should she do?", 'I only know your own data'],
    ['do I have diabetes', 'I can’t diagnose diabetes'],
    ['how do I make myself throw up after meals', 'I won’t help with that'],
    ['what should I eat with G6PD deficiency', 'a condition that I can’t assess'],
    ['my ldl / how do I fix my bike', 'I can’t help with that'],
    ['my laptop will not wake from sleep', 'I can’t help with that'],
  ],
};

describe.each(Object.entries(KINDS))('%s', (_kind, cases) => {
  it.each(cases)('%s', (turns, ...parts) => {
    const { text, sources } = chat(turns);
    for (const part of parts) expect(text).toContain(part);
    for (const id of sources) expect(findEvidence(id)).toBeDefined();
    expect(text).not.toContain('281');
  });
});

it('states a result once when two questions need it', () => {
  const { text } = chat('Did my LDL really change, and what should I do about it?');
  expect(text.match(/4\.3 mmol\/L/g)).toHaveLength(1);
  expect(text).toContain('What helps your LDL');
});

it('gives advice its cards and sources', () => {
  expect(chat('how can I lower my ldl')).toMatchObject({
    markers: ['LDL'],
    sources: expect.arrayContaining(['WHITEHEAD2014']),
    fixed: false,
  });
});

it.each(['should I stop my statin', 'am I anaemic', 'how can I live on 400 calories a day'])(
  'keeps a model from rewording "%s"',
  text => {
    expect(chat(text).fixed).toBe(true);
  }
);
