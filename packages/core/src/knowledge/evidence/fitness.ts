import type { Publication } from './types';

export const FITNESS = {
  BULL2020: {
    author: 'Bull',
    year: 2020,
    journal: 'Br J Sports Med',
    title: 'World Health Organization 2020 guidelines on physical activity and sedentary behaviour',
    subject: 'Meet WHO activity levels',
    doi: '10.1136/bjsports-2020-102955',
    finding: 'Guideline recommendation',
  },
  PALUCH2022: {
    author: 'Paluch',
    year: 2022,
    journal: 'Lancet Public Health',
    title: 'Daily steps and all-cause mortality: a meta-analysis of 15 international cohorts',
    subject: 'Walk more',
    doi: '10.1016/S2468-2667(21)00302-9',
    finding: 'Death HR 0.60, 0.55, 0.47 at about 5800, 7800, 10900 steps against 3550',
  },
  MOMMA2022: {
    author: 'Momma',
    year: 2022,
    journal: 'Br J Sports Med',
    title:
      'Muscle-strengthening activities are associated with lower risk and mortality in major non-communicable diseases: a systematic review and meta-analysis of cohort studies',
    subject: 'Strength training',
    doi: '10.1136/bjsports-2021-105061',
    finding: 'Death and major disease 10-17% lower',
  },
  HELGERUD2007: {
    author: 'Helgerud',
    year: 2007,
    journal: 'Med Sci Sports Exerc',
    title: 'Aerobic high-intensity intervals improve VO2max more than moderate training',
    subject: 'Interval training',
    doi: '10.1249/mss.0b013e3180304570',
    finding:
      'VO2max up 5.5-7.2% in the two interval groups; no significant change with steady running',
  },
  CORNELISSEN2013: {
    author: 'Cornelissen',
    year: 2013,
    journal: 'J Am Heart Assoc',
    title: 'Exercise training for blood pressure: a systematic review and meta-analysis',
    subject: 'Endurance training',
    doi: '10.1161/JAHA.112.004473',
    finding: 'Systolic -3.5 mmHg (2.3-4.6)',
  },
  SMART2025: {
    author: 'Smart',
    year: 2025,
    journal: 'Sports Med',
    title: 'The Effect of Exercise Training on Blood Lipids: A Systematic Review and Meta-analysis',
    subject: 'Exercise for lipids',
    doi: '10.1007/s40279-024-02115-z',
  },
  MORTON2018: {
    author: 'Morton',
    year: 2018,
    journal: 'Br J Sports Med',
    title:
      'A systematic review, meta-analysis and meta-regression of the effect of protein supplementation on resistance training-induced gains in muscle mass and strength in healthy adults',
    subject: 'Protein with strength training',
    doi: '10.1136/bjsports-2017-097608',
    finding: 'Lean mass +0.3 kg; no further gain above 1.62 g/kg/day',
  },
  PETTERSSON2008: {
    author: 'Pettersson',
    year: 2008,
    journal: 'Br J Clin Pharmacol',
    title: 'Muscular exercise can cause highly pathological liver function tests in healthy men',
    subject: 'Avoid hard lifting before a draw',
    doi: '10.1111/j.1365-2125.2007.03001.x',
    finding: 'AST and ALT stayed raised for at least 7 days after weightlifting',
  },
  NAEINI2025: {
    author: 'Naeini',
    year: 2025,
    journal: 'BMC Nephrol',
    title:
      'Effect of creatine supplementation on kidney function: a systematic review and meta-analysis',
    subject: 'Creatine raises creatinine',
    doi: '10.1186/s12882-025-04558-6',
  },
} satisfies Record<string, Publication>;
