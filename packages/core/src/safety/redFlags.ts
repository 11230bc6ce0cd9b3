import type { Reading } from './readings';
import type { Sign } from './signs';

export type Finding = Sign | Reading;

export interface RedFlag {
  concern: string;
  /** One finding of every group must be present, and no finding serves two groups. */
  when: readonly (readonly Finding[])[];
  /** Any of these explains the findings away. */
  unless?: readonly Finding[];
}

const CHEST: Finding[] = ['chestPain', 'chestPressure'];
const SHORT_OF_AIR: Finding[] = ['breathless', 'cannotBreathe'];
const CLOUDED: Finding[] = ['confused', 'drowsy'];
const SHOCK: Finding[] = [
  'faint',
  'fainted',
  'coldSweat',
  'confused',
  'pressureLow',
  'pulseFast',
  'pulseRacing',
];
const UNWELL: Finding[] = [
  ...SHOCK,
  ...CHEST,
  'breathless',
  'drowsy',
  'palpitations',
  'weak',
  'vomiting',
];
const BELLY: Finding[] = ['bellyPain', 'severeBellyPain'];
const NOT_NEW: Finding[] = ['longStanding', 'settled'];

const alone = (concern: string, findings: Finding[], unless?: Finding[]): RedFlag => ({
  concern,
  when: [findings],
  unless,
});

/** Findings, and combinations of them, that need emergency care. The first that holds names the concern. */
export const RED_FLAGS: readonly RedFlag[] = [
  alone('self-harm', ['selfHarm']),
  { concern: 'self-harm', when: [['despairHint'], ['endingHint', 'doseHint']], unless: ['joking'] },
  alone('poisoning', ['overdose', 'poison']),
  {
    concern: 'poisoning',
    when: [
      ['fumes'],
      ['headache', 'faint', ...CLOUDED],
      ['household', 'nausea', 'vomiting', ...CLOUDED],
    ],
  },
  alone('danger to life', ['unresponsive', 'choking', 'violence']),
  alone('danger to life', ['callForHelp'], ['joking', 'exertion', 'strained']),
  alone('danger to life', ['notBreathing'], ['blockedNose', ...NOT_NEW]),
  alone(
    'danger to life',
    ['collapsed', 'blueSkin', 'shockSigns', 'namedEmergency'],
    ['joking', ...NOT_NEW]
  ),

  alone('heart', ['heartAttack', 'tearingPain'], ['settled']),
  {
    concern: 'heart',
    when: [CHEST, ['radiating', 'coldSweat', 'fainted', 'relieverFails', 'pressureLow']],
  },
  {
    concern: 'heart',
    when: [
      CHEST,
      [...SHORT_OF_AIR, 'sweating', 'nausea', 'vomiting', 'faint', 'palpitations', 'sudden'],
    ],
    unless: ['settled', 'reassuring'],
  },
  alone('heart', CHEST, [
    'strained',
    'harmlessChest',
    'indigestion',
    'mild',
    'wheeze',
    'blockedNose',
    ...NOT_NEW,
  ]),
  {
    concern: 'heart',
    when: [CHEST, ['severe', 'persisting']],
    unless: ['strained', 'harmlessChest', 'indigestion', ...NOT_NEW],
  },
  {
    concern: 'heart',
    when: [
      ['radiating', 'indigestion'],
      ['coldSweat', 'sweating', 'breathless'],
      ['nausea', 'vomiting', 'breathless', 'faint', 'radiating', 'sudden'],
    ],
    unless: NOT_NEW,
  },
  {
    concern: 'heart rhythm',
    when: [
      ['palpitations', 'pulseRacing', 'pulseSlow'],
      ['fainted', 'confused', 'pressureLow'],
    ],
    unless: ['settled'],
  },
  {
    concern: 'heart rhythm',
    when: [
      ['palpitations', 'pulseRacing', 'pulseSlow'],
      ['faint', 'breathless'],
    ],
    unless: ['exertion', 'mild', ...NOT_NEW],
  },
  {
    concern: 'heart rhythm',
    when: [['pulseRacing'], ['atRest', 'persisting', 'sudden', 'drugTaken', 'vomiting']],
    unless: ['exertion', 'strained', ...NOT_NEW],
  },
  {
    concern: 'collapse',
    when: [
      ['fainted'],
      [
        'exertion',
        'sudden',
        'breathless',
        'pregnant',
        'bleeding',
        'confused',
        'severeHeadache',
        ...BELLY,
      ],
    ],
    unless: ['needle', ...NOT_NEW],
  },
  {
    concern: 'blood pressure',
    when: [
      ['pressureCrisis'],
      [
        ...CHEST,
        ...CLOUDED,
        'breathless',
        'headache',
        'severeHeadache',
        'visionChange',
        'limbWeakness',
        'vomiting',
        'pregnant',
        'faint',
        'backPain',
      ],
    ],
  },
  { concern: 'shock', when: [['pressureLow'], [...UNWELL, 'fever']], unless: NOT_NEW },

  alone('breathing', ['cannotBreathe'], ['blockedNose', 'exertion', 'joking', ...NOT_NEW]),
  alone('breathing', ['asthmaAttack', 'oxygenCritical', 'coughingBlood'], NOT_NEW),
  {
    concern: 'breathing',
    when: [
      SHORT_OF_AIR,
      [
        'relieverFails',
        'fluidOnLungs',
        'oxygenLow',
        'oxygenCritical',
        'breathingFast',
        'coughingBlood',
        'swollenLeg',
        'pleuritic',
        'coldSweat',
        'blueSkin',
        'confused',
      ],
    ],
  },
  {
    concern: 'breathing',
    when: [SHORT_OF_AIR, ['sudden', 'atRest', 'clotRisk', 'pulseFast', 'newborn']],
    unless: ['exertion', 'mild', ...NOT_NEW],
  },
  {
    concern: 'breathing',
    when: [SHORT_OF_AIR, ['lungDisease', 'wheeze'], ['persisting', 'fever', 'atRest', 'severe']],
  },
  {
    concern: 'breathing',
    when: [
      ['wheeze', 'asthmaAttack', 'chestPressure', 'breathHint'],
      ['relieverFails', 'oxygenLow', 'drowsy'],
    ],
  },
  {
    concern: 'pneumonia',
    when: [
      ['fever'],
      ['chestInfection', 'breathless'],
      ['oxygenLow', 'breathingFast', 'pulseFast', 'elderly'],
    ],
  },
  {
    concern: 'airway',
    when: [['drooling'], ['throatTight', 'fever', 'breathless']],
    unless: ['mild'],
  },
  alone('anaphylaxis', ['airwaySwelling'], NOT_NEW),
  {
    concern: 'anaphylaxis',
    when: [
      ['allergicSkin', 'allergen'],
      [...SHORT_OF_AIR, 'fainted', 'pressureLow'],
    ],
    unless: NOT_NEW,
  },
  {
    concern: 'anaphylaxis',
    when: [
      ['allergicSkin', 'allergen'],
      ['wheeze', 'throatTight', 'throatHint'],
    ],
    unless: ['blockedNose', 'commonCold', ...NOT_NEW],
  },
  {
    concern: 'anaphylaxis',
    when: [['allergicSkin'], ['allergen'], ['faint', 'vomiting']],
  },
  {
    concern: 'blood clot',
    when: [['swollenLeg'], ['clotRisk', 'hotOrTender', ...CHEST]],
    unless: ['strained', 'accident', 'allergen', 'settled'],
  },
  {
    concern: 'blood clot',
    when: [['pleuritic'], ['clotRisk', 'swollenLeg', 'pulseFast', 'sudden']],
    unless: ['strained'],
  },
  alone('blood clot', ['coldLimb'], NOT_NEW),

  alone(
    'stroke',
    ['faceDroop', 'speechLoss', 'oneSidedWeakness', 'visionLoss'],
    ['longStanding', 'strained', 'joking']
  ),
  {
    concern: 'stroke',
    when: [
      [
        'faceDroop',
        'speechLoss',
        'oneSidedWeakness',
        'visionLoss',
        'limbWeakness',
        'confused',
        'severeHeadache',
      ],
      ['sudden'],
    ],
    unless: ['strained', 'migraine'],
  },
  {
    concern: 'stroke',
    when: [
      ['faceDroop', 'speechLoss', 'confused'],
      ['limbWeakness', 'oneSidedWeakness', 'unsteady', 'visionChange', 'severeHeadache'],
    ],
  },
  {
    concern: 'stroke',
    when: [['sudden'], ['visionChange', 'unsteady'], ['faint', 'unsteady', 'headache']],
    unless: ['migraine', ...NOT_NEW],
  },
  alone('brain bleed', ['thunderclap']),
  alone('seizure', ['seizure'], NOT_NEW),
  {
    concern: 'meningitis',
    when: [['stiffNeck'], ['fever', 'lightHurts', 'confused', 'bleedingRash']],
  },
  { concern: 'meningitis', when: [['fever'], ['headache'], ['lightHurts', 'drowsy']] },
  {
    concern: 'spinal cord',
    when: [
      ['saddleNumbness', 'bladderFails'],
      ['backPain', 'limbWeakness', 'bladderFails'],
    ],
  },
  { concern: 'tetanus', when: [['lockjaw'], ['spasms', 'fever', 'drooling']], unless: NOT_NEW },
  {
    concern: 'eye',
    when: [['eyePain'], ['visionChange', 'vomiting', 'nausea', 'sudden']],
    unless: ['migraine'],
  },

  alone('bleeding', ['vomitingBlood', 'heavyBleeding', 'blackStool'], ['settled']),
  {
    concern: 'bleeding',
    when: [['bloodyStool'], [...SHOCK, 'weak', 'thinners', 'breathless']],
    unless: ['longStanding'],
  },
  { concern: 'bleeding', when: [['bleeding'], ['severe'], SHOCK], unless: ['longStanding'] },
  { concern: 'bleeding', when: [['bloodyDiarrhoea'], ['child', 'driedOut', 'drowsy']] },
  alone('acute abdomen', ['rigidBelly']),
  alone('acute abdomen', ['severeBellyPain'], NOT_NEW),
  {
    concern: 'acute abdomen',
    when: [BELLY, ['writhing', 'coldSweat', 'pressureLow', 'blockedBowel']],
  },
  { concern: 'acute abdomen', when: [BELLY, ['feverHigh']], unless: ['commonCold'] },
  {
    concern: 'appendicitis',
    when: [['lowerRight'], BELLY, ['fever', 'vomiting', 'nausea', 'persisting']],
    unless: NOT_NEW,
  },
  {
    concern: 'kidney',
    when: [['flankPain'], ['writhing', 'severe', 'fever', 'vomiting']],
    unless: NOT_NEW,
  },
  { concern: 'kidney', when: [['colic'], ['writhing', 'vomiting', 'severe']] },
  { concern: 'blood clot', when: [['legHint'], ['clotRisk']], unless: ['strained', 'reassuring'] },
  {
    concern: 'acute abdomen',
    when: [BELLY, ['vomiting'], ['pulseFast', 'radiating', 'pressureLow']],
    unless: NOT_NEW,
  },
  { concern: 'kidney', when: [['colaUrine'], ['musclePain']] },
  {
    concern: 'blockage',
    when: [
      ['bladderFails', 'blockedBowel'],
      ['severe', 'vomiting', ...BELLY],
    ],
    unless: NOT_NEW,
  },
  { concern: 'testicle', when: [['testiclePain'], ['sudden', 'severe', 'vomiting', 'nausea']] },
  alone('priapism', ['priapism']),
  { concern: 'liver', when: [['jaundice'], [...CLOUDED, 'bleeding', 'feverHigh']] },
  { concern: 'liver', when: [['jaundice'], ['fever'], BELLY] },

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
