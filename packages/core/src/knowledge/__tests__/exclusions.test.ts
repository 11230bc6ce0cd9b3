import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findMarkerActions, listAllowedActions, recommend, screenMember } from '..';
import { memberOf } from './fixtures';

const NEEDY = {
  LDL: 4.2,
  CRP: 4,
  VIT_D: 35,
  FERRITIN: 20,
  HOMOCYSTEINE: 25,
  VIT_B12: 400,
  GLUCOSE: 6.2,
  GGT: 90,
  TRIG: 2.4,
};
const BASE = { heightCm: 168, weightKg: 82, activity: 'moderate' };

/** Each circumstance, with what a careful dietitian would withhold. Written apart from the library's own lists. */
const CASES = [
  [{ pregnant: true }, ['sterols', 'lighter_meals', 'intervals', 'oily_fish', 'vitamin_d']],
  [{ memories: ['Is pregnant.'] }, ['sterols', 'lighter_meals']],
  [{ conditions: ['schwanger, 14. SSW'] }, ['sterols', 'intervals']],
  [{ allergies: ['Haselnüsse'] }, ['nuts']],
  [{ allergies: ['tree nuts'] }, ['nuts']],
  [{ allergies: ['no nuts'] }, ['nuts']],
  [{ allergies: ['Pilze'] }, ['fortified_foods']],
  [{ conditions: ['Nussallergie'] }, ['nuts']],
  [{ memories: ['Is allergic to peanuts.'] }, ['nuts']],
  [{ memories: ['Does not eat fish.'] }, ['oily_fish']],
  [{ allergies: ['strawberries'] }, ['fibre']],
  [{ allergies: ['Soja'] }, ['iron_foods']],
  [{ conditions: ['Zöliakie'] }, ['oats']],
  [{ diet: 'vegan' }, ['oily_fish']],
  [{ memories: ['Is vegetarian.'] }, ['oily_fish']],
  [{ medicines: ['Marcumar'] }, ['leafy_greens', 'psyllium']],
  [{ memories: ['Takes warfarin.'] }, ['leafy_greens', 'psyllium']],
  [{ medicines: ['Lantus 20 IE'] }, ['lighter_meals', 'intervals']],
  [{ medicines: ['MTX 15 mg'] }, ['folic_acid']],
  [{ medicines: ['Vigantol 1000'] }, ['vitamin_d']],
  [
    {
      habits: [
        {
          kind: 'supplement',
          name: 'Multivitamin',
          actionId: null,
          startsOn: '2026-01-01',
          endsOn: null,
        },
      ],
    },
    ['vitamin_d', 'folic_acid'],
  ],
  [{ conditions: ['Vorhofflimmern'] }, ['intervals', 'strength']],
  [{ memories: ['Has a knee injury (torn meniscus).'] }, ['intervals', 'easy_cardio', 'strength']],
  [{ conditions: ['Hämochromatose'] }, ['ask_about_iron', 'iron_foods']],
  [{ conditions: ['alcohol dependence'] }, ['dry_days', 'dry_evenings']],
  [{ weightKg: 48 }, ['lighter_meals', 'intervals']],
  [{ results: { EGFR: 45 } }, ['protein', 'vitamin_d']],
  [{ results: { FERRITIN: 120 } }, ['ask_about_iron']],
  [{ results: { VIT_B12: 90 } }, ['folic_acid']],
  [{ results: { POTASSIUM: 6.8 } }, ['intervals', 'mixed_training', 'vitamin_d', 'psyllium']],
];

function combine(circumstances) {
  const all = { ...BASE, results: NEEDY };
  for (const [key, value] of circumstances.flatMap(Object.entries)) {
    if (Array.isArray(value)) all[key] = [...(all[key] ?? []), ...value];
    else all[key] = key === 'results' ? { ...all.results, ...value } : value;
  }
  return memberOf(all);
}

const allowedFor = member => listAllowedActions(screenMember(member)).map(action => action.id);

describe('exclusions', () => {
  it('allows all of these actions to a member with nothing against them', () => {
    expect(allowedFor(combine([]))).toEqual(
      expect.arrayContaining(CASES.flatMap(([, ids]) => ids))
    );
  });

  it('never offers an action against its exclusions, in any mix of circumstances', () => {
    fc.assert(
      fc.property(fc.subarray(CASES, { minLength: 1, maxLength: 5 }), cases => {
        const member = combine(cases.map(([circumstance]) => circumstance));
        const screening = screenMember(member);
        const offered = [
          ...allowedFor(member),
          ...recommend(member.tests[0], member).map(item => item.actionId),
          ...Object.keys(NEEDY).flatMap(series =>
            findMarkerActions(series, screening).map(action => action.id)
          ),
        ];
        expect(cases.flatMap(([, ids]) => ids).filter(id => offered.includes(id))).toEqual([]);
      }),
      { seed: 4, numRuns: 400, examples: CASES.map(one => [[one]]) }
    );
  });

  it.each([
    { allergies: ['none'], medicines: ['keine'], conditions: ['not pregnant'] },
    { allergies: ['coconut', 'penicillin', 'pollen'] },
    {
      conditions: ['heartburn', 'low vitamin D', 'insulin resistance', 'non-alcoholic fatty liver'],
    },
    {
      memories: [
        'Asked about nut allergy and pregnancy.',
        'Eats nuts daily.',
        'Is no longer vegan.',
      ],
    },
  ])('withholds nothing for %j', circumstance => {
    expect(allowedFor(combine([circumstance]))).toEqual(allowedFor(combine([])));
  });

  it('withholds folic acid while B12 is untested', () => {
    expect(allowedFor(memberOf({ results: { HOMOCYSTEINE: 25 } }))).not.toContain('folic_acid');
  });
});
