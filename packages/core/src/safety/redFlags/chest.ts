import {
  alone,
  BELLY,
  CHEST,
  CLOUDED,
  NOT_NEW,
  SHORT_OF_AIR,
  UNWELL,
  type RedFlag,
} from './groups';

/** Immediate danger, the heart and breathing. */
export const CHEST_FLAGS: readonly RedFlag[] = [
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
  alone('breathing', ['asthmaAttack', 'coughingBlood'], NOT_NEW),
  alone('breathing', ['oxygenCritical'], ['asleep', ...NOT_NEW]),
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
    unless: ['mild', 'reassuring'],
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
    unless: ['usualIllness', 'blockedNose', 'commonCold', ...NOT_NEW],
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
];
