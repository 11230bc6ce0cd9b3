import type { Publication } from './types';

export const METABOLISM = {
  ESTRUCH2018: {
    author: 'Estruch',
    year: 2018,
    journal: 'N Engl J Med',
    title:
      'Primary Prevention of Cardiovascular Disease with a Mediterranean Diet Supplemented with Extra-Virgin Olive Oil or Nuts',
    subject: 'Mediterranean diet with extra-virgin olive oil or nuts',
    doi: '10.1056/NEJMoa1800389',
    finding: 'Major cardiovascular events HR 0.69 (0.53-0.91) with oil, 0.72 (0.54-0.95) with nuts',
  },
  KNOWLER2002: {
    author: 'Knowler',
    year: 2002,
    journal: 'N Engl J Med',
    title: 'Reduction in the incidence of type 2 diabetes with lifestyle intervention or metformin',
    subject: 'Lose weight and be active (Diabetes Prevention Program)',
    doi: '10.1056/NEJMoa012512',
    finding: 'New diabetes 58% lower (48-66) over 2.8 years',
  },
  REYNOLDS2016: {
    author: 'Reynolds',
    year: 2016,
    journal: 'Diabetologia',
    title:
      'Advice to walk after meals is more effective for lowering postprandial glycaemia in type 2 diabetes mellitus than advice that does not specify timing: a randomised crossover study',
    subject: 'Walk after meals',
    doi: '10.1007/s00125-016-4085-2',
    finding:
      'Post-meal glucose area 12% lower (ratio 0.88, 0.78-0.99) than with one daily 30 min walk',
  },
  UMPIERRE2011: {
    author: 'Umpierre',
    year: 2011,
    journal: 'JAMA',
    title:
      'Physical activity advice only or structured exercise training and association with HbA1c levels in type 2 diabetes: a systematic review and meta-analysis',
    subject: 'Structured exercise',
    doi: '10.1001/jama.2011.576',
    finding: 'HbA1c -0.67 percentage points (0.49-0.84)',
  },
  MEHTA2018: {
    author: 'Mehta',
    year: 2018,
    journal: 'BMJ Open',
    title:
      'Short-term abstinence from alcohol and changes in cardiovascular risk factors, liver function tests and cancer-related growth factors: a prospective observational study',
    subject: 'Take a month off alcohol',
    doi: '10.1136/bmjopen-2017-020673',
    finding: 'HOMA-IR -25.9%; systolic pressure -6.6%; weight -1.5%',
  },
  ROERECKE2017: {
    author: 'Roerecke',
    year: 2017,
    journal: 'Lancet Public Health',
    title:
      'The effect of a reduction in alcohol consumption on blood pressure: a systematic review and meta-analysis',
    subject: 'Drink less alcohol',
    doi: '10.1016/S2468-2667(17)30003-8',
    finding: 'Blood pressure -5.5/-4.0 mmHg',
  },
  KOUTOUKIDIS2021: {
    author: 'Koutoukidis',
    year: 2021,
    journal: 'Metabolism',
    title:
      'The effect of the magnitude of weight loss on non-alcoholic fatty liver disease: a systematic review and meta-analysis',
    subject: 'Lose weight with fatty liver',
    doi: '10.1016/j.metabol.2020.154455',
    finding: 'ALT -0.83 U/L (0.53-1.14); AST -0.56 U/L',
  },
  SACKS2001: {
    author: 'Sacks',
    year: 2001,
    journal: 'N Engl J Med',
    title:
      'Effects on blood pressure of reduced dietary sodium and the Dietary Approaches to Stop Hypertension (DASH) diet',
    subject: 'DASH diet with less salt',
    doi: '10.1056/NEJM200101043440101',
    finding:
      'Systolic -2.1 mmHg from high to middle sodium; -11.5 mmHg for DASH plus low sodium in hypertension',
  },
  ADA2026: {
    author: 'American Diabetes Association',
    year: 2026,
    journal: 'Diabetes Care',
    title: '2. Diagnosis and Classification of Diabetes: Standards of Care in Diabetes-2026',
    subject: 'Diabetes thresholds',
    doi: '10.2337/dc26-S002',
    finding:
      'Diabetes range: glucose 7.0 or more, or HbA1c 48 (6.5%) or more; needs a second result',
  },
  KDIGO2024: {
    author: 'KDIGO',
    year: 2024,
    journal: 'Kidney Int',
    title:
      'KDIGO 2024 Clinical Practice Guideline for the Evaluation and Management of Chronic Kidney Disease',
    subject: 'Kidney function stages',
    doi: '10.1016/j.kint.2023.10.018',
    finding: 'Kidney disease needs 3 months of abnormality; G1-G2 alone is not disease',
  },
  NICE_THYROID2019: {
    author: 'National Institute for Health and Care Excellence',
    year: 2019,
    journal: 'NICE guideline NG145',
    title: 'Thyroid disease: assessment and management',
    subject: 'Reading TSH with free T4',
    url: 'https://www.nice.org.uk/guidance/ng145',
  },
} satisfies Record<string, Publication>;
