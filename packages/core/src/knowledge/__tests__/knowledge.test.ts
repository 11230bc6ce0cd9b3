import { describe, expect, it } from 'vitest';

import {
  ALL_ACTIONS,
  DOMAIN_MARKERS,
  DOMAINS,
  EVIDENCE,
  explainContext,
  explainHabits,
  findEvidence,
  findPatterns,
  PATTERN_RULES,
  recommend,
} from '..';
import { memberOf } from './fixtures';
import { MARKER_TEXTS, TOPICS } from '../../content';
import { UNSTATED_CONTEXT } from '../../results';

function adviceFor(options) {
  const member = memberOf(options);
  return recommend(member.tests[0], member);
}

describe('the library', () => {
  it.each(DOMAINS)('gives %s at least six actions with easier and harder steps', domain => {
    const actions = ALL_ACTIONS.filter(action => action.domains.includes(domain));
    expect(actions.length).toBeGreaterThanOrEqual(6);
    for (const { steps } of actions) {
      const days = steps.map(step => step.perWeek);
      expect(days).toEqual([...days].sort());
      expect(new Set(steps.map(step => JSON.stringify(step))).size).toBeGreaterThanOrEqual(3);
    }
  });

  it('puts each marker in one domain at most', () => {
    const markers = Object.values(DOMAIN_MARKERS).flat();
    expect(new Set(markers).size).toBe(markers.length);
  });

  it('gives an effect size only where the source confirms its figures', () => {
    const sized = ALL_ACTIONS.filter(action =>
      action.effects.some(effect => effect.amount ?? effect.percent)
    );
    expect(sized.filter(action => !EVIDENCE[action.evidenceId].finding)).toEqual([]);
  });

  it('resolves every reference in the content to a link', () => {
    const ids = [...Object.values(MARKER_TEXTS), ...TOPICS].flatMap(text => text.evidenceIds);
    expect(ids.filter(id => !findEvidence(id))).toEqual([]);
    for (const { url } of Object.values(EVIDENCE))
      expect(url).toMatch(/^https:\/\/(doi\.org\/10\.\d+\/\S+|www\.\S+)$/);
  });
});

describe('recommend', () => {
  it('names the values in the member’s units, with dose, frequency and a DOI', () => {
    const advice = adviceFor({ results: { LDL: 4.2 }, units: 'conventional' });
    const oats = advice.find(item => item.actionId === 'oats');
    expect(oats).toMatchObject({
      markerCode: 'LDL',
      text: 'Oats at breakfast: 75 g, every day.',
      sourceRef: '10.3945/ajcn.114.086108',
    });
    expect(oats.rationale).toContain('LDL cholesterol is 162 mg/dL (high)');
  });

  it('gives every flagged marker a turn, without repeats', () => {
    const advice = adviceFor({ results: { LDL: 4.2, CHOL: 6.5, VIT_D: 28, FERRITIN: 9, CRP: 6 } });
    expect(new Set(advice.map(item => item.actionId)).size).toBe(advice.length);
    expect(advice.flatMap(item => item.markers)).toEqual(
      expect.arrayContaining(['LDL', 'VIT_D', 'FERRITIN', 'CRP'])
    );
    expect(advice[0].actionId).toBe('ask_about_iron');
    expect(advice[0].text).not.toMatch(/\d+ mg/);
  });

  it.each([
    ['optimal results', { results: { LDL: 2, CRP: 0.4, FERRITIN: 90 } }],
    ['a critical value', { results: { GLUCOSE: 32, HBA1C: 37 } }],
    ['CRP that points to an infection', { results: { CRP: 45 } }],
  ])('advises no habit for %s', (_name, options) => {
    expect(adviceFor(options)).toEqual([]);
  });

  it('leaves out what the member already does', () => {
    const habits = [
      { kind: 'diet', name: 'Porridge', actionId: null, startsOn: '2026-01-01', endsOn: null },
    ];
    expect(adviceFor({ results: { LDL: 4.2 }, habits }).map(item => item.actionId)).not.toContain(
      'oats'
    );
  });
});

const PATTERNS = [
  ['iron_anaemia', { FERRITIN: 8, HGB: 105 }],
  ['iron_deficiency', { FERRITIN: 8, HGB: 130 }],
  ['masked_ferritin', { FERRITIN: 60, CRP: 8 }],
  ['iron_excess', { FERRITIN: 600, TSAT: 70 }],
  ['large_red_cells', { MCV: 106, VIT_B12: 110 }],
  ['homocysteine_vitamins', { HOMOCYSTEINE: 25, FOLATE: 4 }],
  ['vitamin_d_deficient', { VIT_D: 22 }],
  ['vitamin_d_excess', { VIT_D: 270 }],
  ['acute_inflammation', { CRP: 30 }],
  ['diabetes_range', { HBA1C: 50 }],
  ['prediabetes_range', { HBA1C: 39 }],
  ['very_high_ldl', { LDL: 5.4 }],
  ['lpa_with_ldl', { LPA: 180, LDL: 3.6 }],
  ['triglycerides_hdl', { TRIG: 2.6, HDL: 0.8 }],
  ['enzymes_after_lifting', { AST: 90, GGT: 15 }, { hardTraining: true }],
  ['liver_enzymes', { ALT: 90, GGT: 120 }],
  ['creatine_kidneys', { CREATININE: 105 }, { creatine: true }],
  ['reduced_filtration', { EGFR: 48 }],
  ['underactive_thyroid', { TSH: 12, FT4: 8 }],
  ['raised_tsh', { TSH: 6, FT4: 15 }],
  ['overactive_thyroid', { TSH: 0.05, FT4: 30 }],
  ['biotin_thyroid', { TSH: 0.05 }, { biotin: true }],
];

function patternsOf(results, context) {
  const member = memberOf({ results, context });
  return findPatterns(member.tests[0], member);
}

describe('findPatterns', () => {
  it('has a case here for every pattern', () => {
    expect(PATTERNS.map(([id]) => id)).toEqual(PATTERN_RULES.map(rule => rule.id));
  });

  it.each(PATTERNS)('finds %s and names its values', (id, results, context) => {
    expect(patternsOf(results, context).find(pattern => pattern.id === id).text).toContain(
      String(Object.values(results)[0])
    );
  });

  it('finds none in healthy results, or in glucose after a meal', () => {
    expect(
      patternsOf({ FERRITIN: 80, HGB: 135, TSH: 1.8, HBA1C: 38, GLUCOSE: 6.4 }, { fasted: false })
    ).toEqual([]);
  });

  it('puts a critical value first, with the fixed advice', () => {
    const [first, second] = patternsOf({ FERRITIN: 8, POTASSIUM: 6.8 });
    expect(first).toMatchObject({
      urgency: 'critical',
      markers: ['POTASSIUM'],
      advice: expect.stringContaining('today'),
    });
    expect(second.id).toBe('iron_deficiency');
  });
});

describe('influences', () => {
  const points = [
    ['2026-03-01', 4.2],
    ['2026-09-01', 2.9],
  ].map(([drawnAt, siValue]) => ({ drawnAt, siValue, comparator: null, calculated: false }));
  const happened = (startsOn, endsOn = null) =>
    explainHabits('LDL', points, [{ name: 'Haferflocken', actionId: null, startsOn, endsOn }], {
      sex: 'female',
      units: 'si',
    })[0].happened;

  it('compares the draws around a habit, and claims no cause', () => {
    expect(happened('2026-04-01')).toMatch(
      /4.2 mmol\/L on 1 Mar 2026.*2.9 mmol\/L.*probably real.*cannot show what caused/
    );
  });

  it('credits nothing begun after the draw, just before it, or ended long before it', () => {
    expect(happened('2026-09-02')).toContain('after your last draw');
    expect(happened('2026-08-28')).toContain('say nothing');
    expect(happened('2026-04-01', '2026-05-01')).toContain('say nothing');
  });

  it('explains a draw’s context only on the markers that it bears on', () => {
    const context = { ...UNSTATED_CONTEXT, hardTraining: true };
    expect(explainContext('AST', context)).toMatchObject([{ evidenceId: 'PETTERSSON2008' }]);
    expect(explainContext('LDL', context)).toEqual([]);
  });
});
