import type { Topic } from '../types';

export const TRAINING: Topic[] = [
  {
    id: 'activity',
    title: 'How much exercise you need',
    keywords: 'exercise how much activity cardio aerobic minutes week zone bewegung sport ausdauer',
    text: 'The WHO advises 150 to 300 minutes of moderate activity a week, or 75 to 150 of vigorous activity, plus strength work. Moderate means that you can talk but not sing. Any amount is better than none.',
    evidenceIds: ['BULL2020'],
  },
  {
    id: 'steps',
    title: 'Daily steps',
    keywords: 'steps walking walk 10000 day schritte gehen spazieren',
    text: 'In observational studies, the benefit levelled off at about 8,000 to 10,000 steps a day under the age of 60, and 6,000 to 8,000 from 60. The largest gain came from leaving the lowest counts behind.',
    evidenceIds: ['PALUCH2022'],
  },
  {
    id: 'strength',
    title: 'Strength training',
    keywords: 'strength training weights resistance lifting muscle krafttraining',
    text: 'From 30 to 60 minutes of strength work a week goes with a 10 to 17% lower risk of death and major disease in observational studies. Two short sessions covering legs, pushing and pulling are enough to begin.',
    evidenceIds: ['MOMMA2022'],
  },
  {
    id: 'intervals',
    title: 'Intervals and VO2max',
    keywords: 'interval hiit vo2max vo2 fitness endurance intervall',
    text: 'In a small trial, four intervals of 4 minutes near maximum heart rate raised VO2max more than steady running did. Build an easy base first, and see a doctor beforehand if you have had chest pain, faintness or palpitations.',
    evidenceIds: ['HELGERUD2007'],
  },
  {
    id: 'rest-days',
    title: 'Rest and overtraining',
    keywords: 'rest day overtraining sore soreness recover sick übertraining ruhetag muskelkater',
    text: 'You get fitter between sessions, not during them. Falling performance, poor sleep and a raised resting pulse suggest that you need easier days. Do not train with a fever.',
    evidenceIds: [],
  },
  {
    id: 'smoking',
    title: 'Smoking',
    keywords: 'smoking smoke cigarettes quit vape nicotine rauchen',
    text: "Smoking lowers HDL, raises white cells and CRP, and damages arteries directly. Stopping is the largest single gain for a smoker's health, and a doctor or pharmacist can offer treatment that makes it easier.",
    evidenceIds: [],
  },
];
