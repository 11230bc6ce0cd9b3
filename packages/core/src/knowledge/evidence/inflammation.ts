import type { Publication } from './types';

export const INFLAMMATION = {
  PEARSON2003: {
    author: 'Pearson',
    year: 2003,
    journal: 'Circulation',
    title:
      'Markers of inflammation and cardiovascular disease: application to clinical and public health practice',
    subject: 'hs-CRP bands',
    doi: '10.1161/01.CIR.0000052939.59093.45',
    finding: 'Above 10: repeat in 2 weeks and look for infection. Average two tests',
  },
  SELVIN2007: {
    author: 'Selvin',
    year: 2007,
    journal: 'Arch Intern Med',
    title: 'The effect of weight loss on C-reactive protein: a systematic review',
    subject: 'Lose weight',
    doi: '10.1001/archinte.167.1.31',
    finding: 'CRP -0.13 mg/L over all interventions; about -0.06 with lifestyle alone',
  },
  FEDEWA2017: {
    author: 'Fedewa',
    year: 2017,
    journal: 'Br J Sports Med',
    title: 'Effect of exercise training on C reactive protein: systematic review and meta-analysis',
    subject: 'Train regularly',
    doi: '10.1136/bjsports-2016-095999',
  },
  JIAO2015: {
    author: 'Jiao',
    year: 2015,
    journal: 'Int J Food Sci Nutr',
    title:
      'Effect of dietary fiber on circulating C-reactive protein in overweight and obese adults: a meta-analysis of randomized controlled trials',
    subject: 'Eat more fibre',
    doi: '10.3109/09637486.2014.959898',
    finding: 'CRP -0.37 mg/L (-0.74 to 0)',
  },
  PAPADAKI2020: {
    author: 'Papadaki',
    year: 2020,
    journal: 'Nutrients',
    subject: 'Mediterranean diet',
    doi: '10.3390/nu12113342',
    finding:
      'CRP -0.77 mg/L; LDL -8.2 mg/dL; triglycerides -12.3 mg/dL; glucose -3.0 mg/dL; ALT -5.7 U/L',
  },
  LI2014: {
    author: 'Li',
    year: 2014,
    journal: 'PLoS One',
    title:
      'Effect of marine-derived n-3 polyunsaturated fatty acids on C-reactive protein, interleukin 6 and tumor necrosis factor alpha: a meta-analysis',
    subject: 'Marine omega-3',
    doi: '10.1371/journal.pone.0088103',
  },
  IRWIN2016: {
    author: 'Irwin',
    year: 2016,
    journal: 'Biol Psychiatry',
    title:
      'Sleep Disturbance, Sleep Duration, and Inflammation: A Systematic Review and Meta-Analysis of Cohort Studies and Experimental Sleep Deprivation',
    subject: 'Address disturbed sleep',
    doi: '10.1016/j.biopsych.2015.05.014',
  },
} satisfies Record<string, Publication>;
