import { lowers, raises, type ActionFacts, type Step } from './types';

function visit(
  dose: string
): Pick<ActionFacts, 'kind' | 'domains' | 'minutes'> & { steps: [Step] } {
  return { kind: 'medical', domains: [], minutes: 0, steps: [{ dose, perWeek: 0 }] };
}

/** Iron and every medicine go through a doctor, so these name no dose of either. */
export const MEDICAL = {
  ask_about_iron: {
    ...visit('One appointment, in the next few weeks'),
    title: 'Ask a doctor about iron',
    words: /\biron\b(?!.rich)|\beisen|ferr(o|ous)/,
    how: 'A doctor looks for the cause and sets any dose. Do not start iron tablets on your own.',
    expected:
      'In menstruating women with low ferritin, 12 weeks of prescribed iron eased fatigue more than placebo and raised ferritin by 11.4 µg/L.',
    evidenceId: 'VAUCHER2012',
    effects: [raises('FERRITIN', { amount: 11.4 })],
    excludedBy: ['iron_not_low', 'iron_overload'],
  },
  ask_about_anaemia: {
    ...visit('One appointment, within two weeks'),
    title: 'See a doctor about your haemoglobin',
    how: 'Go sooner if you are breathless or dizzy, or have noticed bleeding.',
    expected: 'Anaemia has many causes, and the treatment depends on which it is.',
    evidenceId: 'WHO_HB2024',
    effects: [raises('HGB')],
    excludedBy: [],
  },
  ask_about_b12: {
    ...visit('One appointment, within two weeks'),
    title: 'See a doctor about your B12',
    how: 'Go promptly if you have numbness, tingling or memory trouble.',
    expected: 'A doctor can confirm a lack, and tell whether your body absorbs B12 from tablets.',
    evidenceId: 'DEVALIA2014',
    effects: [raises('VIT_B12'), raises('HOLO_TC')],
    excludedBy: [],
  },
  ask_about_lipids: {
    ...visit('One appointment, in the next few weeks'),
    title: 'Go over your heart risk with a doctor',
    how: 'Bring your blood pressure and your family history. The right goal depends on your overall risk.',
    expected: 'A doctor can tell whether habits are enough, or whether a medicine is worth it.',
    evidenceId: 'ESC2019',
    effects: [
      lowers('LDL'),
      lowers('TRIG'),
      lowers('APOB'),
      lowers('NON_HDL'),
      lowers('LPA'),
      lowers('LPA_MASS'),
    ],
    excludedBy: [],
  },
  ask_about_glucose: {
    ...visit('One appointment, within two weeks'),
    title: 'Have a doctor check your blood sugar',
    how: 'Go sooner if you are very thirsty, pass a lot of urine or are losing weight.',
    expected: 'It takes a second result to confirm or rule out diabetes or prediabetes.',
    evidenceId: 'ADA2026',
    effects: [lowers('HBA1C'), lowers('GLUCOSE')],
    excludedBy: [],
  },
  ask_about_kidneys: {
    ...visit('One appointment, within two weeks'),
    title: 'Have a doctor check your kidneys',
    how: 'Ask about a repeat and a urine test, and bring a list of your medicines and supplements.',
    expected: 'One result is not kidney disease: that takes three months of abnormal results.',
    evidenceId: 'KDIGO2024',
    effects: [raises('EGFR'), lowers('CREATININE'), lowers('CYSTATIN_C')],
    excludedBy: [],
  },
} satisfies Record<string, ActionFacts>;
