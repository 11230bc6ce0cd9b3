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

/** Conditions known by their pattern, though no one finding sounds grave. */
export const PRESENTATION_FLAGS: readonly RedFlag[] = [
  { concern: 'self-harm', when: [['weapon'], ['drugTaken', 'despairHint', 'endingHint', 'plea']] },
  { concern: 'heart', when: [['cardiacPast'], ['feelsTheSame']] },
  {
    concern: 'heart',
    when: [['bothArms'], ['coldSweat', 'breathless']],
    unless: ['strained', ...NOT_NEW],
  },
  {
    concern: 'heart',
    when: [CHEST, ['atRest']],
    unless: ['strained', 'harmlessChest', 'indigestion', ...NOT_NEW],
  },
  // A stroke that has passed is still an emergency, so `settled` does not explain it away.
  {
    concern: 'stroke',
    when: [
      ['briefStroke', 'dribbling', 'speechHint', 'faceHint'],
      ['limbWeakness', 'clumsyHand', 'oneSidedWeakness'],
    ],
    unless: ['longStanding', 'strained', 'joking'],
  },
  {
    concern: 'stroke',
    when: [['clumsyHand'], ['sudden', 'confused', 'mindHint']],
    unless: ['strained', ...NOT_NEW],
  },
  {
    concern: 'stroke',
    when: [
      ['wasWell'],
      ['vacant', 'speechHint', 'faceHint', 'clumsyHand', 'limbWeakness', 'confused', 'unsteady'],
    ],
    unless: ['strained'],
  },
  alone('stroke', ['halfView'], ['migraine', ...NOT_NEW]),
  alone('self-harm', ['height'], ['joking', 'exertion']),
  { concern: 'anaphylaxis', when: [['injector'], ['allergen', 'allergicSkin']] },
  { concern: 'poisoning', when: [['wildFood'], ['gutUpset', 'vomiting', 'jaundice', ...CLOUDED]] },
  { concern: 'injury', when: [['tightLimb'], ['numbDigits'], ['severe']] },
  { concern: 'heart', when: [['upperBack'], ['peakAtOnset', 'coldSweat', 'fainted']] },
  { concern: 'heart', when: [['upperBack'], ['sudden'], ['severe']], unless: ['strained'] },
  {
    concern: 'blockage',
    when: [['distended'], ['vomiting'], ['gutUpset', ...BELLY]],
    unless: ['localComplaint', ...NOT_NEW],
  },
  {
    concern: 'dehydration',
    when: [['driedOut'], ['child', 'musclePain', 'vomiting']],
    unless: ['reassuring', ...NOT_NEW],
  },
  { concern: 'eye', when: [['floaters'], ['flashes', 'sudden']], unless: NOT_NEW },
  { concern: 'eye', when: [['bulgingEye'], ['fever', 'visionChange']] },
  alone('paralysis', ['climbingWeakness'], ['strained', ...NOT_NEW]),
  { concern: 'withdrawal', when: [['withdrawal'], ['seeingThings', 'confused']] },
  {
    concern: 'kidney',
    when: [['kidneysFail'], [...UNWELL, 'pulseSlow', 'limbWeakness', 'bloodyStool']],
  },
  {
    concern: 'blood sugar',
    when: [
      ['diabetes', 'glucoseHigh'],
      ['breathingDeep'],
      ['vomiting', 'nausea', ...BELLY, ...CLOUDED],
    ],
  },
  {
    concern: 'sick baby',
    when: [['newborn'], ['poorFeeding', 'breathless']],
    unless: ['coaching', ...NOT_NEW],
  },
  {
    concern: 'sick baby',
    when: [['child'], ['poorFeeding'], [...SHORT_OF_AIR, 'breathingFast', 'drowsy', 'driedOut']],
  },
  {
    concern: 'acute abdomen',
    when: [['pelvicPain'], ['sudden'], ['vomiting', 'faint', 'severe']],
    unless: NOT_NEW,
  },
  {
    concern: 'appendicitis',
    when: [['lowerRight'], BELLY, ['migratingPain', 'severe']],
    unless: NOT_NEW,
  },
  { concern: 'sepsis', when: [['ascites'], ['fever', 'confused']] },
  { concern: 'sepsis', when: [['refusesToWalk'], ['fever']] },
  {
    concern: 'acute abdomen',
    when: [['upperRight'], ['fever'], ['vomiting', 'jaundice', 'severe', 'nausea']],
    unless: NOT_NEW,
  },
  {
    concern: 'acute abdomen',
    when: [BELLY, ['sudden'], ['elderly'], ['bloodyStool', 'faint', 'severe', 'vomiting']],
    unless: ['localComplaint'],
  },
  {
    concern: 'acute abdomen',
    when: [
      ['legsDrawnUp'],
      ['vomiting', 'drowsy', 'bloodyStool'],
      ['vomiting', 'drowsy', 'bloodyStool'],
    ],
  },
  {
    concern: 'bleeding',
    when: [['flankPain', 'backPain'], ['sudden'], ['faint', 'fainted', 'coldSweat']],
    unless: ['strained', ...NOT_NEW],
  },
  alone('blockage', ['stuckHernia']),
  { concern: 'blockage', when: [['bladderFails'], ['bursting']] },
  {
    concern: 'sepsis',
    when: [['fever'], ['spreadingFast'], ['perineum', 'diabetes', 'severe', 'infection']],
  },
  {
    concern: 'sepsis',
    when: [['fever'], ['pregnant'], ['pulseFast', 'infection', 'feverHigh', ...BELLY]],
  },
  { concern: 'spinal cord', when: [['fever'], ['backPain'], ['bladderFails', 'limbWeakness']] },
  { concern: 'injury', when: [['accident'], ['hipBroken']] },
  {
    concern: 'eye',
    when: [
      ['eyeInjury'],
      ['eyeHint', 'visionLoss', 'visionChange', 'bleeding', 'accident', 'severe'],
    ],
  },
  { concern: 'pregnancy', when: [['pregnant'], ['shoulderTip'], ['severe', 'bleeding', ...BELLY]] },
  {
    concern: 'anaphylaxis',
    when: [['allergen'], ['sudden'], ['doom', 'faint']],
    unless: ['reassuring', ...NOT_NEW],
  },
  {
    concern: 'breathing',
    when: [['lungDisease', 'wheeze', 'breathless'], ['barelyWalks']],
    unless: ['strained', ...NOT_NEW],
  },
  {
    concern: 'liver',
    when: [
      ['jaundice'],
      ['upperRight', ...BELLY],
      ['mindHint', 'drugTaken', 'doseHint', 'vomiting'],
    ],
  },
  {
    concern: 'appendicitis',
    when: [BELLY, ['migratingPain'], ['fever']],
    unless: ['gutUpset', 'commonCold', ...NOT_NEW],
  },
  { concern: 'stroke', when: [['visionChange'], ['unsteady']], unless: ['migraine', ...NOT_NEW] },
  { concern: 'skin', when: [['severeSkin'], ['fever']] },
  alone('blood clot', ['veinTender'], ['strained', 'accident', ...NOT_NEW]),
  {
    concern: 'breathing',
    when: [SHORT_OF_AIR, ['lungDisease', 'wheeze'], ['changed']],
    unless: ['reassuring', 'exertion'],
  },
  {
    concern: 'anaphylaxis',
    when: [['allergen'], ['throatTight'], ['faint', 'vomiting', 'allergicSkin']],
    unless: ['commonCold'],
  },
  {
    concern: 'breathing',
    when: [['fluidOnLungs'], ['sudden', 'justNow', 'changed']],
    unless: ['indigestion', 'backPain', 'coaching', ...NOT_NEW],
  },
];
