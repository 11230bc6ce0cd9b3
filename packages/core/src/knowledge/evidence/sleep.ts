import type { Publication } from './types';

export const SLEEP = {
  WATSON2015: {
    author: 'Watson',
    year: 2015,
    journal: 'Sleep',
    title:
      'Recommended Amount of Sleep for a Healthy Adult: A Joint Consensus Statement of the American Academy of Sleep Medicine and Sleep Research Society',
    subject: 'Sleep enough',
    doi: '10.5665/sleep.4716',
    finding: 'Consensus recommendation for adults',
  },
  GARDINER2023: {
    author: 'Gardiner',
    year: 2023,
    journal: 'Sleep Med Rev',
    title: 'The effect of caffeine on subsequent sleep: A systematic review and meta-analysis',
    subject: 'Stop caffeine early',
    doi: '10.1016/j.smrv.2023.101764',
    finding: 'Caffeine cost 45 min of sleep and 7% efficiency',
  },
  TRAUER2015: {
    author: 'Trauer',
    year: 2015,
    journal: 'Ann Intern Med',
    title:
      'Cognitive Behavioral Therapy for Chronic Insomnia: A Systematic Review and Meta-analysis',
    subject: 'CBT for insomnia',
    doi: '10.7326/M14-2841',
    finding:
      'Asleep 19 min sooner; 26 min less awake; efficiency +9.9%; total sleep not significantly longer',
  },
  WINDRED2024: {
    author: 'Windred',
    year: 2024,
    journal: 'Sleep',
    title:
      'Sleep regularity is a stronger predictor of mortality risk than sleep duration: a prospective cohort study',
    subject: 'Keep regular sleep times',
    doi: '10.1093/sleep/zsad253',
    finding: 'Death rate 20-48% lower',
  },
  HAGHAYEGH2019: {
    author: 'Haghayegh',
    year: 2019,
    journal: 'Sleep Med Rev',
    title:
      'Before-bedtime passive body heating by warm shower or bath to improve sleep: A systematic review and meta-analysis',
    subject: 'Warm bath or shower before bed',
    doi: '10.1016/j.smrv.2019.04.008',
  },
  PIETILA2018: {
    author: 'Pietila',
    year: 2018,
    journal: 'JMIR Ment Health',
    title:
      'Acute Effect of Alcohol Intake on Cardiovascular Autonomic Regulation During the First Hours of Sleep in a Large Real-World Sample of Finnish Employees: Observational Study',
    subject: 'Skip evening alcohol',
    doi: '10.2196/mental.9519',
    finding: 'HRV-based recovery 9.3, 24.0 or 39.2 points lower in the first 3 h of sleep',
  },
  TASALI2022: {
    author: 'Tasali',
    year: 2022,
    journal: 'JAMA Intern Med',
    title:
      'Effect of Sleep Extension on Objectively Assessed Energy Intake Among Adults With Overweight in Real-life Settings',
    subject: 'Extend short sleep',
    doi: '10.1001/jamainternmed.2021.8098',
    finding: 'Sleep +1.2 h; intake about -270 kcal/day',
  },
} satisfies Record<string, Publication>;
