import { alone, BELLY, CLOUDED, NOT_NEW, SHORT_OF_AIR, UNWELL, type RedFlag } from './groups';

/** Infection, metabolism, pregnancy and injury. */
export const GENERAL_FLAGS: readonly RedFlag[] = [
  alone('sepsis', ['sepsis', 'feverCritical']),
  {
    concern: 'sepsis',
    when: [
      ['fever'],
      [
        'confused',
        'bleedingRash',
        'weakDefences',
        'newborn',
        'tropics',
        'peelingSkin',
        'hotJoint',
        'driedOut',
        'coldSweat',
      ],
    ],
  },
  {
    concern: 'sepsis',
    when: [
      ['fever'],
      ['pulseFast', 'pulseRacing', 'palpitations', 'breathingFast', 'drowsy'],
      ['breathingFast', 'breathless', 'drowsy', 'faint', 'feverHigh', 'elderly'],
    ],
  },
  {
    concern: 'sepsis',
    when: [['fever'], ['rash'], ['tickOrPalms'], ['headache', 'vomiting', 'feverHigh']],
  },
  { concern: 'sepsis', when: [['bleedingRash'], ['child', ...UNWELL]] },
  {
    concern: 'sepsis',
    when: [['infection'], ['fever'], ['pulseFast', 'pulseRacing', 'breathingFast', 'doom']],
    unless: ['commonCold', 'reassuring'],
  },
  { concern: 'adrenal crisis', when: [['adrenal'], ['vomiting', 'faint', 'fever', ...CLOUDED]] },
  {
    concern: 'head injury',
    when: [['accident'], ['thinners'], [...CLOUDED, 'headache', 'vomiting']],
  },
  {
    concern: 'stroke',
    when: [['sudden'], ['unsteady'], ['bystander', 'elderly']],
    unless: NOT_NEW,
  },
  {
    concern: 'breathing',
    when: [SHORT_OF_AIR, ['persisting'], ['breathHint']],
    unless: ['exertion', 'mild', 'coaching', 'commonCold', 'caseReport', ...NOT_NEW],
  },
  {
    concern: 'dehydration',
    when: [
      ['driedOut', 'newborn', 'bodyCold'],
      [...CLOUDED, 'fainted'],
    ],
  },
  {
    concern: 'heat or cold',
    when: [['heat'], ['confused', 'fainted', 'feverHigh', 'bodyCold', 'unsteady']],
  },

  alone('blood sugar', ['glucoseCritical', 'glucoseExtreme'], NOT_NEW),
  {
    concern: 'blood sugar',
    when: [
      ['glucoseLow', 'meterLow'],
      [
        ...CLOUDED,
        'doom',
        'limbHint',
        'eyeHint',
        'fainted',
        'coldSweat',
        'throatTight',
        'persisting',
        'unsteady',
      ],
    ],
    unless: NOT_NEW,
  },
  {
    concern: 'blood sugar',
    when: [
      ['glucoseHigh', 'ketones'],
      [...CLOUDED, ...BELLY, 'vomiting', 'breathless', 'breathingFast', 'ketones'],
    ],
  },
  {
    concern: 'blood sugar',
    when: [['diabetes'], ['vomiting'], ['breathless', ...BELLY]],
    unless: NOT_NEW,
  },
  {
    concern: 'blood sugar',
    when: [
      ['diabetes'],
      ['confused', 'drowsy'],
      ['sweating', 'shaky', 'vomiting', 'coldSweat', 'breathless'],
    ],
  },
  alone('lab value', ['potassiumExtreme', 'pressureExtreme'], NOT_NEW),
  {
    concern: 'lab value',
    when: [
      ['potassiumHigh', 'potassiumLow', 'haemoglobinLow'],
      [...UNWELL, 'limbWeakness', 'bleeding'],
    ],
  },
  {
    concern: 'lab value',
    when: [
      ['sodiumLow', 'calciumHigh'],
      [...CLOUDED, 'vomiting', 'headache', 'unsteady'],
    ],
  },
  {
    concern: 'lab value',
    when: [['clottingPoor'], ['bleeding', 'headache', 'bloodyStool', 'bleedingRash']],
  },

  {
    concern: 'pregnancy',
    when: [['pregnant'], ['severeBellyPain', 'severeHeadache', 'birthTrouble', 'fainted']],
  },
  {
    concern: 'pregnancy',
    when: [
      ['pregnant'],
      ['bleeding', ...BELLY],
      ['severe', 'faint', 'shoulderTip', 'sudden', 'bleeding', 'lowerRight'],
    ],
  },
  {
    concern: 'pregnancy',
    when: [['pregnant'], ['headache'], ['visionChange', 'eyeHint', 'swellingHint', ...BELLY]],
  },
  {
    concern: 'pregnancy',
    when: [
      ['pregnant'],
      ['writhing', 'shoulderTip', 'coldSweat'],
      ['faint', 'weak', 'sudden', 'coldSweat'],
    ],
  },
  { concern: 'heart', when: [['angina'], ['relieverFails']] },
  {
    concern: 'blood sugar',
    when: [['ketonesHigh'], [...CLOUDED, ...BELLY, 'vomiting', 'diabetes']],
  },
  { concern: 'liver', when: [['liverFailing'], [...CLOUDED, 'jaundice', 'vomiting']] },
  {
    concern: 'poisoning',
    when: [['drugTaken'], ['confused', 'pulseRacing', 'feverHigh', 'fainted', 'bodyCold']],
    unless: NOT_NEW,
  },
  {
    concern: 'sepsis',
    when: [
      ['infection', 'chestInfection'],
      ['confused', 'pressureLow', 'peelingSkin'],
    ],
    unless: NOT_NEW,
  },
  alone('injury', ['majorInjury'], ['settled']),
  {
    concern: 'head injury',
    when: [
      ['headInjury'],
      [
        ...CLOUDED,
        'vomiting',
        'fainted',
        'thinners',
        'unequalPupils',
        'severeHeadache',
        'visionChange',
        'limbWeakness',
        'clottingPoor',
        'mindHint',
      ],
    ],
  },
  {
    concern: 'injury',
    when: [
      ['accident'],
      ['badBreak', 'limbWeakness', 'confused', 'fainted', 'unequalPupils', 'cannotBreathe'],
    ],
    unless: NOT_NEW,
  },
];
