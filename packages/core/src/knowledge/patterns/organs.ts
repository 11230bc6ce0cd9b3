import type { Findings, PatternRule } from './types';

const fasted = (test: Findings): boolean => test.context.fasted !== false;
const inDiabetesRange = (test: Findings): boolean =>
  test.pastGuideline('HBA1C') || test.pastGuideline('GLUCOSE');
const raisedEnzymes = (test: Findings): boolean => test.high('ALT') || test.high('AST');
const oddThyroid = (test: Findings): boolean =>
  (['TSH', 'FT4', 'FT3'] as const).some(series => test.low(series) || test.high(series));

/** Just under 5.7% and 100 mg/dL once converted, so that both unit systems agree. */
const PREDIABETES = { hba1c: 38.7, glucose: 5.55 };

export const ORGAN_PATTERNS: PatternRule[] = [
  {
    id: 'diabetes_range',
    title: 'Blood sugar in the diabetes range',
    urgency: 'doctor',
    markers: ['HBA1C', 'GLUCOSE'],
    evidenceId: 'ADA2026',
    holds: inDiabetesRange,
    meaning: 'It takes a doctor and a second result to say whether this is diabetes.',
    advice: 'See a doctor within two weeks.',
  },
  {
    id: 'prediabetes_range',
    title: 'Blood sugar in the prediabetes range',
    urgency: 'retest',
    markers: ['HBA1C', 'GLUCOSE'],
    evidenceId: 'ADA2026',
    holds: test =>
      !inDiabetesRange(test) &&
      !test.context.pregnant &&
      (test.above('HBA1C', PREDIABETES.hba1c) ||
        (fasted(test) && test.above('GLUCOSE', PREDIABETES.glucose))),
    meaning: 'This is above normal and below diabetes. Habits can often bring it back.',
    advice: 'Tell your doctor, and retest in three months.',
  },
  {
    id: 'very_high_ldl',
    title: 'LDL high enough to be inherited',
    urgency: 'doctor',
    markers: ['LDL', 'APOB'],
    evidenceId: 'ESC2019',
    holds: test => test.pastGuideline('LDL'),
    meaning: 'Guidelines count this as high risk by itself, and habits alone are seldom enough.',
    advice: 'See a doctor, and mention any early heart disease in your family.',
  },
  {
    id: 'lpa_with_ldl',
    title: 'High lipoprotein(a) with raised LDL',
    urgency: 'doctor',
    markers: ['LPA', 'LPA_MASS', 'LDL'],
    evidenceId: 'KRONENBERG2022',
    holds: test => (test.high('LPA') || test.high('LPA_MASS')) && test.high('LDL'),
    meaning: 'Lipoprotein(a) is inherited and habits barely move it, so LDL matters all the more.',
    advice: 'Ask a doctor which LDL goal fits you. Close relatives may want a test too.',
  },
  {
    id: 'triglycerides_hdl',
    title: 'High triglycerides with low HDL',
    urgency: 'note',
    markers: ['TRIG', 'HDL', 'GLUCOSE'],
    evidenceId: 'ESC2019',
    holds: test => fasted(test) && test.high('TRIG') && test.low('HDL'),
    meaning: 'The two often go with insulin resistance, and LDL alone then understates heart risk.',
    advice: 'Look at non-HDL cholesterol or ApoB, and have your blood pressure measured.',
  },
  {
    id: 'enzymes_after_lifting',
    title: 'Liver enzymes may come from muscle',
    urgency: 'retest',
    markers: ['AST', 'ALT', 'CK', 'GGT'],
    evidenceId: 'PETTERSSON2008',
    holds: test =>
      raisedEnzymes(test) &&
      (test.context.hardTraining || test.high('CK')) &&
      !test.high('GGT') &&
      !test.high('BILI_TOTAL'),
    meaning: 'Hard training can raise AST and ALT for a week or more.',
    advice:
      'Repeat after at least seven days of rest, and see a doctor if they stay high. Dark urine or severe muscle pain needs care today.',
  },
  {
    id: 'liver_enzymes',
    title: 'Several liver tests raised',
    urgency: 'doctor',
    markers: ['ALT', 'AST', 'GGT', 'BILI_TOTAL'],
    evidenceId: 'KOUTOUKIDIS2021',
    holds: test => raisedEnzymes(test) && (test.high('GGT') || test.high('BILI_TOTAL')),
    meaning:
      'This points to the liver more than to muscle. Liver fat, alcohol and medicines are common reasons.',
    advice: 'See a doctor, and bring a list of your medicines and supplements.',
  },
  {
    id: 'creatine_kidneys',
    title: 'Creatine may skew your kidney result',
    urgency: 'retest',
    markers: ['CREATININE', 'EGFR', 'CYSTATIN_C'],
    evidenceId: 'NAEINI2025',
    holds: test => test.context.creatine && (test.high('CREATININE') || test.low('EGFR')),
    meaning: 'Creatine can raise creatinine without harming the kidneys.',
    advice: 'Ask a doctor about cystatin C, which can tell the two apart.',
  },
  {
    id: 'reduced_filtration',
    title: 'Reduced kidney filtration',
    urgency: 'doctor',
    markers: ['EGFR', 'CREATININE', 'POTASSIUM'],
    evidenceId: 'KDIGO2024',
    holds: test => test.below('EGFR', 60),
    meaning: 'It counts as kidney disease only if it lasts three months.',
    advice: 'See a doctor for a repeat and a urine test.',
  },
  {
    id: 'underactive_thyroid',
    title: 'High TSH with low free T4',
    urgency: 'doctor',
    markers: ['TSH', 'FT4'],
    evidenceId: 'NICE_THYROID2019',
    holds: test => test.high('TSH') && test.low('FT4'),
    meaning: 'Together these fit an underactive thyroid, which usually responds well to treatment.',
    advice: 'See a doctor within two weeks, and at once if you are pregnant.',
  },
  {
    id: 'raised_tsh',
    title: 'Raised TSH',
    urgency: 'doctor',
    markers: ['TSH', 'FT4'],
    evidenceId: 'NICE_THYROID2019',
    holds: test => test.high('TSH') && !test.low('FT4'),
    meaning:
      'The thyroid is being pushed to work harder. That can pass, or be an early sign that it is slowing.',
    advice:
      'Ask a doctor about repeating TSH together with free T4, and at once if you are pregnant.',
  },
  {
    id: 'overactive_thyroid',
    title: 'Low TSH with high thyroid hormone',
    urgency: 'doctor',
    markers: ['TSH', 'FT4', 'FT3'],
    evidenceId: 'NICE_THYROID2019',
    holds: test => test.low('TSH') && (test.high('FT4') || test.high('FT3')),
    meaning: 'Together these fit an overactive thyroid, or too high a dose of thyroid medicine.',
    advice: 'See a doctor this week, and today if your heart races.',
  },
  {
    id: 'biotin_thyroid',
    title: 'Biotin may skew your thyroid results',
    urgency: 'retest',
    markers: ['TSH', 'FT4', 'FT3'],
    evidenceId: 'LI2017',
    holds: test => test.context.biotin && oddThyroid(test),
    meaning: 'Biotin can make thyroid tests read falsely high or low.',
    advice: 'Tell your doctor, and ask the laboratory how long to pause it before a repeat.',
  },
];
