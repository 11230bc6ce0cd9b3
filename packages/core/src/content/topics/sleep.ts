import type { Topic } from '../types';

export const SLEEP: Topic[] = [
  {
    id: 'sleep-length',
    title: 'How much sleep you need',
    keywords: 'sleep hours enough need duration night schlaf schlafen stunden',
    text: 'Adults should regularly sleep 7 hours or more. If you get less, start by allowing more time in bed: short sleepers who did so in a trial gained 1.2 hours a night.',
    evidenceIds: ['WATSON2015', 'TASALI2022'],
  },
  {
    id: 'sleep-better',
    title: 'Sleeping better',
    keywords:
      'sleep better improve quality tips routine bedtime regular hygiene bath besser schlafen schlafqualität',
    text: 'Keep the same times for bed and rising, at weekends too, and stop caffeine early in the day. Skip evening alcohol, and keep the room dark and cool. A warm bath or shower an hour or two before bed can help you to drop off.',
    evidenceIds: ['WINDRED2024', 'GARDINER2023', 'HAGHAYEGH2019'],
  },
  {
    id: 'insomnia',
    title: 'Insomnia',
    keywords:
      'insomnia cannot fall asleep awake waking melatonin snoring schlaflos einschlafen schlafstörung',
    text: 'For poor sleep that has lasted months, cognitive behavioural therapy for insomnia is the first treatment. In trials, people fell asleep 19 minutes sooner and lay awake 26 minutes less. A doctor can refer you, and should hear about loud snoring or pauses in breathing.',
    evidenceIds: ['TRAUER2015'],
  },
  {
    id: 'caffeine',
    title: 'Caffeine',
    keywords: 'caffeine coffee espresso energy drink afternoon koffein kaffee',
    text: 'Across 24 studies, caffeine cost about 45 minutes of sleep. To avoid that, have your last coffee about 9 hours before bed, and a strong pre-workout drink earlier still.',
    evidenceIds: ['GARDINER2023'],
  },
  {
    id: 'hrv',
    title: 'Heart rate variability',
    keywords: 'hrv heart rate variability recovery herzfrequenzvariabilität erholung',
    text: 'HRV is the variation in time between heartbeats, and tends to be higher when you are rested. It differs greatly between people and devices, so compare it only with your own baseline. Alcohol, illness, short sleep and hard training lower it.',
    evidenceIds: ['PIETILA2018'],
  },
  {
    id: 'resting-pulse',
    title: 'Resting heart rate',
    keywords: 'resting heart rate pulse bpm ruhepuls puls',
    text: 'Your resting pulse falls as you get fitter, and rises with illness, alcohol, heat and stress. A few days above your own norm are a cue to take it easy. See a doctor about a pulse that is irregular, or fast or slow with dizziness.',
    evidenceIds: ['PIETILA2018'],
  },
  {
    id: 'stress',
    title: 'Stress',
    keywords: 'stress stressed relax anxiety burnout meditation breathing entspannung',
    text: 'Lasting stress disturbs sleep, appetite and recovery, and no single blood test measures it. Regular movement, steady sleep times and time with other people help. If it weighs on you most days, a doctor can offer support.',
    evidenceIds: [],
  },
];
