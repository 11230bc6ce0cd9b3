import { alone, BELLY, CLOUDED, NOT_NEW, SHOCK, type RedFlag } from './groups';

/** The brain, bleeding and the belly. */
export const BODY_FLAGS: readonly RedFlag[] = [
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
  {
    concern: 'tetanus',
    when: [['lockjaw'], ['spasms', 'fever', 'drooling', 'stiffNeck']],
    unless: NOT_NEW,
  },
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
  {
    concern: 'testicle',
    when: [['testiclePain'], ['persisting', 'sudden', 'severe', 'vomiting', 'nausea']],
  },
  alone('priapism', ['priapism']),
  { concern: 'liver', when: [['jaundice'], [...CLOUDED, 'bleeding', 'feverHigh']] },
  { concern: 'liver', when: [['jaundice'], ['fever'], BELLY] },
];
