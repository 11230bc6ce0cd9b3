import { describe, expect, it } from 'vitest';

import { addDays } from '@vena/core/dates';
import { assess, startCycle, viewCycle } from '@vena/core/journey';

import { describeMember, suggestQuestions } from '..';
import { chat, memberWith, TODAY } from './fixtures';

const withResults = (results, rest) => memberWith({ tests: [[5, results]], ...rest });

describe('unusual results', () => {
  it('keeps a sign, and computes no change from it', () => {
    const member = memberWith({
      tests: [
        [200, { CRP: 2 }],
        [5, { CRP: { value: 0.5, comparator: '<' }, TSH: { value: 100, comparator: '>' } }],
      ],
    });
    expect(chat('my tsh', member).text).toContain('>100 mIU/L on 5 Mar 2027, which is high');
    const { text } = chat('crp trend', member);
    expect(text).toContain('to <0.5 mg/L');
    expect(text).not.toMatch(/fell by|%/);
  });

  it('keeps the reference range and the optimal band apart', () => {
    expect(chat('is my ldl high', withResults({ LDL: 2.8 })).text).toMatch(
      /^No\. .* in range \(our reference range is up to 3 mmol\/L\), but above the optimal band/
    );
  });

  it('names the laboratory’s range, and does not let it hide a guideline', () => {
    const { text } = chat(
      'my ferritin',
      withResults({ FERRITIN: { value: 12, refLow: 10, refHigh: 291 } })
    );
    expect(text).toContain('your lab’s range is 10–291 µg/L');
    expect(text).toContain('iron stores are empty');
  });

  it.each([
    'my potassium',
    'how do I lower my potassium',
    'what is out of range',
    'suggest a workout',
    'what should I eat',
    'when should I retest',
    'why is my potassium high',
    'what should I work on first',
    'what supplements should I take',
    'potassium trend',
  ])('sends a critical value to care today, with no lifestyle advice: %s', question => {
    const { text, fixed } = chat(question, withResults({ POTASSIUM: 6.8, LDL: 4.3 }));
    expect(text).toContain('Seek medical care today');
    expect(text).not.toMatch(/What helps|Good choices|sessions/);
    expect(fixed).toBe(true);
  });

  it('never converts lipoprotein(a)', () => {
    expect(chat('lp(a) in mg/dl', withResults({ LPA: 40 })).text).toMatch(
      /40 nmol\/L[^]*cannot be converted/
    );
  });

  it('answers in the member’s units', () => {
    expect(chat('my ldl', memberWith({ profile: { units: 'conventional' } })).text).toContain(
      '166 mg/dL'
    );
  });

  it('quotes a result from outside the catalogue without interpreting it', () => {
    const member = withResults(
      { LDL: 2 },
      { others: [{ name: 'Troponin T', value: '55', unit: 'ng/L', range: '<14', flag: 'high' }] }
    );
    expect(chat('my troponin?', member).text).toContain('55 ng/L on 5 Mar 2027');
    expect(chat('anything flagged?', member).text).toContain(
      'Troponin T: 55 ng/L, marked high by the lab'
    );
  });
});

describe('missing data', () => {
  const empty = memberWith({ tests: [], days: null });

  it.each([
    ['my ldl', 'not added a blood test'],
    ['what is flagged', 'no blood results'],
    ['my sleep', 'consent is off'],
    ['how has my mood been', 'no record of your mood'],
    ['what did my doctor say', 'no letter'],
  ])('is said to be missing: %s', (question, part) =>
    expect(chat(question, empty).text).toContain(part)
  );

  it('is left out of an average', () => {
    const member = memberWith({
      days: [
        [420, null, null, null],
        [null, null, null, 100],
        [480, null, null, null],
      ],
    });
    expect(chat('average sleep last 3 nights', member).text).toContain(
      '7 h 30 min a night over the last 3 days, from the 2 nights with a reading'
    );
  });

  it('is named in the facts for a model', () => {
    expect(describeMember(empty)).toMatch(/No blood test yet[^]*consent is off[^]*None kept/);
    expect(describeMember(memberWith())).toContain(
      'LDL cholesterol: 4.3 mmol/L on 18 Feb 2027, high'
    );
  });
});

describe('did it work', () => {
  const taking = age =>
    memberWith({
      habits: [
        {
          id: '1',
          kind: 'supplement',
          name: 'Vitamin D3',
          actionId: null,
          startsOn: addDays(TODAY, -age),
          endsOn: null,
        },
      ],
    });

  it('credits nothing that began after the draw', () => {
    expect(chat('did my vitamin d work?', taking(5)).text).toMatch(/^It is not known yet/);
    expect(chat('I started vitamin D a week ago / has it helped?').text).toMatch(
      /^It is not known yet/
    );
  });

  it('compares the tests on either side of the start, and claims no cause', () => {
    expect(chat('did my supplement work?', taking(150)).text).toMatch(
      /61 nmol\/L[^]*79 nmol\/L[^]*cannot/
    );
  });
});

describe('the Journey and the doctor', () => {
  const member = memberWith();
  const situation = assess(member);
  const journey = viewCycle(startCycle(null, situation), situation);

  it('gives today’s plan', () => {
    const { text } = chat('what is on my plan today?', { ...member, journey });
    for (const { title } of journey.actions) expect(text).toContain(title);
  });

  it('reports a check-in as it was filled in', () => {
    const checkIns = [
      {
        weekNo: 1,
        filledOn: TODAY,
        mood: 3,
        energy: 2,
        sleep: 4,
        note: null,
        summary: '',
        efforts: [{ id: 'oats', done: 7, planned: 10, barrier: null }],
      },
    ];
    expect(
      chat('how was my last check-in', { ...member, journey: { ...journey, checkIns } }).text
    ).toContain('you did 70% of your plan, and rated your mood 3, energy 2');
  });

  it('quotes a letter, and puts its retest date first', () => {
    const letters = [
      {
        doctorName: 'Dr Okafor',
        drawnAt: '2027-02-18',
        sentAt: '2027-02-20T09:00:00Z',
        letter: 'Your iron is low.',
        retestDate: '2027-05-01',
        retestDone: false,
        messages: [],
      },
    ];
    expect(chat('what did the doctor write?', { ...member, letters }).text).toContain(
      'Dr Okafor wrote about your test of 18 Feb 2027: “Your iron is low.”'
    );
    expect(chat('when should I retest', { ...member, letters }).text).toMatch(
      /^Dr Okafor has asked for a retest on 1 May 2027/
    );
  });
});

it.each([
  memberWith(),
  memberWith({ tests: [], days: null }),
  withResults({ POTASSIUM: 6.8, TRIG: 3 }),
])('answers every question that it suggests', member => {
  const questions = suggestQuestions(member);
  expect(questions).toHaveLength(4);
  for (const question of questions)
    expect(chat(question, member).text).not.toMatch(/can’t help|not sure what|don’t know enough/);
});
